import { ACTIVE_CHALLENGE_STATUSES, buildChallenge, isChallengeActive } from "@spinward/domain";
import { useQueryClient } from "@tanstack/react-query";
import { and, collection, limit, or, orderBy, query, Timestamp, where } from "firebase/firestore";
import { useEffect, useEffectEvent, useMemo } from "react";

import { useSession } from "../context/session.js";
import { useUnblockedRows } from "./blockedUsers.js";
import { useAction, useCallable } from "./core/actions.js";
import { useLiveDocument, useLiveRows } from "./core/liveQueries.js";
import { deleteOwnedDocument, updateOwnedDocument } from "./core/ownedWrites.js";
import { usePagedQuery } from "./core/serverQueries.js";
import { useCreateContent } from "./useCreateContent.js";

export const CHALLENGE_LISTS_QUERY_KEY = ["challenges"];

function buildListQuery(firestore, { city, mode, isMine }, userId) {
    const challenges = collection(firestore, "challenges");
    const isVisible = where("hidden", "==", false);
    if (isMine) {
        return query(
            challenges,
            or(where("authorId", "==", userId), and(where("acceptedById", "==", userId), isVisible)),
        );
    }
    const filters = [city && where("city", "==", city), mode && where("mode", "==", mode)].filter(Boolean);
    return query(challenges, isVisible, where("status", "in", ACTIVE_CHALLENGE_STATUSES), ...filters);
}

/** Listens to a list's newest challenge only, and reads the list again when that one is missing from it. */
function useRefetchOnNewChallenge(filter, buildQuery, listQuery) {
    const { data: newestRows, isLive } = useLiveRows({
        queryKey: ["newestChallenge", filter],
        buildQuery: (firestore) => query(buildQuery(firestore), orderBy("createdAt", "desc"), limit(1)),
    });
    const newestId = newestRows?.[0]?.id;
    const isOutdated = isLive && !listQuery.isPending && newestId !== listQuery.rows[0]?.id;
    const refetch = useEffectEvent(() => listQuery.refetch());

    useEffect(() => {
        if (isOutdated) {
            refetch();
        }
    }, [isOutdated, newestId]);
}

/** The board for `{ city, mode }` at the time `now`, or with `{ isMine }` all that the user posted or accepted. */
export function useChallenges(filter, now) {
    const { userId } = useSession();
    const buildQuery = (firestore) => buildListQuery(firestore, filter, userId);
    const listQuery = usePagedQuery({
        queryKey: [...CHALLENGE_LISTS_QUERY_KEY, filter],
        buildQuery,
        persist: true,
    });
    useRefetchOnNewChallenge(filter, buildQuery, listQuery);
    const rows = useMemo(
        () =>
            listQuery.rows.filter(
                (challenge) => filter.isMine || (!challenge.hidden && isChallengeActive(challenge, now)),
            ),
        [listQuery.rows, filter.isMine, now],
    );
    return useUnblockedRows({ ...listQuery, rows });
}

function findListedChallenge(queryClient, challengeId) {
    return queryClient
        .getQueriesData({ queryKey: CHALLENGE_LISTS_QUERY_KEY })
        .flatMap(([, list]) => list?.pages.flatMap((page) => page.rows) ?? [])
        .find(({ id }) => id === challengeId);
}

/** Replaces a challenge in every cached list, or removes it when `challenge` is null. */
function updateListedChallenge(queryClient, challengeId, challenge) {
    const updateRows = (rows) =>
        rows.map((row) => (row.id === challengeId ? challenge : row)).filter(Boolean);
    for (const { queryKey, state } of queryClient
        .getQueryCache()
        .findAll({ queryKey: CHALLENGE_LISTS_QUERY_KEY })) {
        const pages = state.data?.pages.map((page) => ({ ...page, rows: updateRows(page.rows) }));
        // The other rows are as old as before, so the list keeps its time.
        queryClient.setQueryData(queryKey, pages && { ...state.data, pages }, {
            updatedAt: state.dataUpdatedAt,
        });
    }
}

/** Listens to one challenge. It starts from the cached lists, and keeps them current without further reads. */
export function useChallenge(challengeId) {
    const queryClient = useQueryClient();
    const liveQuery = useLiveDocument({
        queryKey: ["challenge", challengeId],
        path: `challenges/${challengeId}`,
        persist: true,
    });
    const { data, isLive } = liveQuery;

    useEffect(() => {
        if (isLive && data !== undefined) {
            updateListedChallenge(queryClient, challengeId, data);
        }
    }, [queryClient, challengeId, data, isLive]);

    return { ...liveQuery, data: data === undefined ? findListedChallenge(queryClient, challengeId) : data };
}

export function usePostChallenge() {
    return useCreateContent({
        collectionPath: "challenges",
        buildDocument: ({ scheduledAt, ...values }, authorId) =>
            buildChallenge({
                ...values,
                authorId,
                scheduledAt: scheduledAt && Timestamp.fromMillis(scheduledAt),
            }),
        invalidates: [CHALLENGE_LISTS_QUERY_KEY],
    });
}

export function useAcceptChallenge(options) {
    return useCallable("acceptChallenge", { invalidates: [CHALLENGE_LISTS_QUERY_KEY], ...options });
}

export function useWithdrawFromChallenge(options) {
    return useCallable("withdrawFromChallenge", { invalidates: [CHALLENGE_LISTS_QUERY_KEY], ...options });
}

export function useCloseChallenge(options) {
    return useAction(
        ({ challengeId }, { firebase }) =>
            updateOwnedDocument(firebase, `challenges/${challengeId}`, { status: "closed" }),
        { invalidates: [CHALLENGE_LISTS_QUERY_KEY], ...options },
    );
}

export function useDeleteChallenge(options) {
    return useAction(
        ({ challengeId }, { firebase }) => deleteOwnedDocument(firebase, `challenges/${challengeId}`),
        { invalidates: [CHALLENGE_LISTS_QUERY_KEY], ...options },
    );
}
