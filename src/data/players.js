import { DAY_MS } from "@spinward/domain";
import { and, collection, getCountFromServer, or, orderBy, query, where } from "firebase/firestore";

import { useSession } from "../context/session.js";
import { useCallable } from "./core/actions.js";
import { readRows, useServerQuery } from "./core/serverQueries.js";

/** Returns the list query of the `titles` collection, lowest level first. */
export function useTitles() {
    const { data: titles, ...queryState } = useServerQuery({
        queryKey: ["titles"],
        read: ({ firestore }) => readRows(query(collection(firestore, "titles"), orderBy("level"))),
        staleTime: DAY_MS,
        persist: true,
    });
    return { ...queryState, rows: titles ?? [] };
}

async function countMatchesWon(firestore, { userId, opponentId, winnerId }) {
    // The rules allow a query over matches only when it requires the user in playerIds.
    const filter = and(
        where("playerIds", "array-contains", userId),
        or(where("hostId", "==", opponentId), where("guestId", "==", opponentId)),
        where("tournamentId", "==", null),
        where("winnerId", "==", winnerId),
    );
    return (await getCountFromServer(query(collection(firestore, "matches"), filter))).data().count;
}

/** Returns the query of the user's `{ wins, losses }` against `opponentId`, outside tournaments. */
export function useHeadToHead(opponentId) {
    const { userId } = useSession();
    return useServerQuery({
        queryKey: ["headToHead", opponentId],
        async read({ firestore }) {
            const [wins, losses] = await Promise.all(
                [userId, opponentId].map((winnerId) =>
                    countMatchesWon(firestore, { userId, opponentId, winnerId }),
                ),
            );
            return { wins, losses };
        },
        staleTime: 0,
        persist: true,
    });
}

export function useClaimStarCoins(options) {
    return useCallable("claimStarCoins", options);
}

export function useRedeemInviteCode(options) {
    return useCallable("redeemInviteCode", options);
}
