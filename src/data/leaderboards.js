import { assignSharedRanks, LEADERBOARD_SIZE, LEADERBOARDS, MINUTE_MS } from "@spinward/domain";
import { collection, getCountFromServer, limit, orderBy, query, where } from "firebase/firestore";
import { useMemo } from "react";

import { useSession } from "../context/session.js";
import { readRows, useServerQuery } from "./core/serverQueries.js";

const LEADERBOARD_STALE_TIME_MS = MINUTE_MS;

/** Returns the list query of a key of LEADERBOARDS: profiles with `rank` and the ranked `value`. */
export function useLeaderboard(boardName) {
    const { field, direction } = LEADERBOARDS[boardName];
    // A tombstone has none of the ranked fields, so the order leaves deleted players out.
    const { data: profiles, ...queryState } = useServerQuery({
        queryKey: ["leaderboard", boardName],
        read: ({ firestore }) =>
            readRows(
                query(collection(firestore, "users"), orderBy(field, direction), limit(LEADERBOARD_SIZE)),
            ),
        staleTime: LEADERBOARD_STALE_TIME_MS,
        persist: true,
    });
    const rows = useMemo(
        () =>
            assignSharedRanks(
                (profiles ?? []).map((profile) => ({ ...profile, value: profile[field] })),
                ["value"],
            ),
        [profiles, field],
    );
    return { ...queryState, rows };
}

/** Returns the query of the user's rank on a leaderboard: one plus the count of players ahead. */
export function useOwnRank(boardName) {
    const { profile } = useSession();
    const { field, aheadOperator } = LEADERBOARDS[boardName];
    const ownValue = profile[field];
    return useServerQuery({
        queryKey: ["ownRank", boardName, ownValue],
        async read({ firestore }) {
            const playersAhead = query(collection(firestore, "users"), where(field, aheadOperator, ownValue));
            return 1 + (await getCountFromServer(playersAhead)).data().count;
        },
        staleTime: LEADERBOARD_STALE_TIME_MS,
        persist: true,
    });
}
