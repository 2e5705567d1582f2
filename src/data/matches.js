import { useQueryClient } from "@tanstack/react-query";
import { collection, limit, orderBy, query, Timestamp, where } from "firebase/firestore";

import { useSession } from "../context/session.js";
import { useCallable } from "./core/actions.js";
import { useLiveDocument, useLiveRows } from "./core/liveQueries.js";
import { readRows, usePagedQuery, useServerQuery } from "./core/serverQueries.js";

export const MATCH_HISTORY_QUERY_KEY = ["matchHistory"];

const RECENT_MATCH_COUNT = 3;
// A player's changes to the terms reach the server in the order in which they were made.
const TERMS_MUTATION_OPTIONS = { scope: { id: "matchTerms" } };

function getMatchQueryKey(matchId) {
    return ["match", matchId];
}

/** Ended matches that had an opponent. A code that nobody used is not part of the history. */
function buildHistoryQuery(firestore, userId) {
    return query(
        collection(firestore, "matches"),
        where("playerIds", "array-contains", userId),
        where("hasGuest", "==", true),
        where("endedAt", ">", Timestamp.fromMillis(0)),
    );
}

/** The match as the server has it. `useMatch` adds the scorekeeper's unsent operations. */
export function useServerMatch(matchId) {
    return useLiveDocument({
        queryKey: getMatchQueryKey(matchId),
        path: `matches/${matchId}`,
        enabled: Boolean(matchId),
    });
}

/** Returns a function that hands a history row to `useServerMatch`, so that its detail also opens offline. */
export function useCacheMatch() {
    const queryClient = useQueryClient();
    return (match) => queryClient.setQueryData(getMatchQueryKey(match.id), match);
}

/** Waiting matches, from a challenge or as a rematch, that the user can join without a code. */
export function useMatchInvitations() {
    const { userId } = useSession();
    return useLiveRows({
        queryKey: ["matchInvitations"],
        buildQuery: (firestore) =>
            query(
                collection(firestore, "matches"),
                where("invitedUserId", "==", userId),
                where("status", "==", "waiting"),
            ),
    });
}

export function useRecentMatches() {
    const { userId } = useSession();
    return useServerQuery({
        queryKey: [...MATCH_HISTORY_QUERY_KEY, "recent"],
        read: ({ firestore }) =>
            readRows(
                query(
                    buildHistoryQuery(firestore, userId),
                    orderBy("endedAt", "desc"),
                    limit(RECENT_MATCH_COUNT),
                ),
            ),
        persist: true,
    });
}

export function useMatchHistory() {
    const { userId } = useSession();
    return usePagedQuery({
        queryKey: [...MATCH_HISTORY_QUERY_KEY, "all"],
        buildQuery: (firestore) => buildHistoryQuery(firestore, userId),
        orderField: "endedAt",
        persist: true,
    });
}

/** Takes at most one of `tournamentId`, `challengeId` and `previousMatchId`, and gives `{ matchId }`. */
export function useHostMatch(options) {
    return useCallable("createMatch", options);
}

/** Takes `{ code }`, or `{ matchId }` for an invited player, and gives `{ matchId }`. */
export function useJoinMatch(options) {
    return useCallable("joinMatch", options);
}

export function useConfirmStake(options) {
    return useCallable("confirmStakes", { ...TERMS_MUTATION_OPTIONS, ...options });
}

export function useRetractStake(options) {
    return useCallable("retractStake", { ...TERMS_MUTATION_OPTIONS, ...options });
}

export function useSetTargetPoints(options) {
    return useCallable("setTargetPoints", { ...TERMS_MUTATION_OPTIONS, ...options });
}

export function useStartMatch(options) {
    return useCallable("startMatch", { ...TERMS_MUTATION_OPTIONS, ...options });
}

export function useLeaveMatch(options) {
    return useCallable("leaveMatch", options);
}

export function useExpireMatch() {
    return useCallable("expireMatch");
}
