import { assignSharedRanks, LEADERBOARDS, MINUTE_MS } from "@spinward/domain";
import { useQueryClient } from "@tanstack/react-query";
import { collection, getCountFromServer, query, where } from "firebase/firestore";
import { useEffect, useMemo } from "react";

import { useSession } from "../context/session.js";
import { usePagedQuery, useServerQuery } from "./core/serverQueries.js";

const LEADERBOARD_QUERY_KEY = ["leaderboard"];
const LEADERBOARD_STALE_TIME_MS = MINUTE_MS;
// Five pages of 20 are the top 100.
const MAX_PAGE_COUNT = 5;

/** Returns the list query of a key of LEADERBOARDS: profiles with `rank` and the ranked `value`. */
export function useLeaderboard(boardName) {
    const { field, direction } = LEADERBOARDS[boardName];
    // A tombstone has none of the ranked fields, so the order leaves deleted players out.
    const { rows: profiles, ...queryState } = usePagedQuery({
        queryKey: [...LEADERBOARD_QUERY_KEY, boardName],
        buildQuery: (firestore) => collection(firestore, "users"),
        orderField: field,
        direction,
        maxPageCount: MAX_PAGE_COUNT,
        staleTime: LEADERBOARD_STALE_TIME_MS,
        persist: true,
    });
    const rows = useMemo(
        () => assignSharedRanks(profiles, [field]).map((row) => ({ ...row, value: row[field] })),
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

/** Marks the leaderboards as stale when the user's own row changes, as after a match or a rename. */
export function useLeaderboardInvalidation() {
    const { profile } = useSession();
    const queryClient = useQueryClient();
    const rankedValues = Object.values(LEADERBOARDS).map(({ field }) => profile[field]);
    const ownRowKey = [profile.nickname, ...rankedValues].join();
    useEffect(
        () => () => {
            queryClient.invalidateQueries({ queryKey: LEADERBOARD_QUERY_KEY });
        },
        [queryClient, ownRowKey],
    );
}
