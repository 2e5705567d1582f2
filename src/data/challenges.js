import { ACTIVE_CHALLENGE_STATUSES, buildChallenge, isChallengeActive } from "@spinward/domain";
import { and, collection, limit, or, orderBy, query, Timestamp, where } from "firebase/firestore";
import { useEffect, useEffectEvent, useMemo } from "react";

import { useSession } from "../context/session.js";
import { useUnblockedRows } from "./blockedUsers.js";
import { useAction, useCallable } from "./core/actions.js";
import { useListedDocument } from "./core/listedDocuments.js";
import { useLiveRows } from "./core/liveQueries.js";
import { deleteOwnedDocument, updateOwnedDocument } from "./core/ownedWrites.js";
import { usePagedQuery } from "./core/serverQueries.js";
import { useProfilePrefetch } from "./profiles.js";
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
    useProfilePrefetch(listQuery.rows.map(({ authorId }) => authorId));
    const rows = useMemo(
        () =>
            listQuery.rows.filter(
                (challenge) => filter.isMine || (!challenge.hidden && isChallengeActive(challenge, now)),
            ),
        [listQuery.rows, filter.isMine, now],
    );
    return useUnblockedRows({ ...listQuery, rows });
}

export function useChallenge(challengeId) {
    return useListedDocument({
        listsKey: CHALLENGE_LISTS_QUERY_KEY,
        collectionPath: "challenges",
        documentId: challengeId,
    });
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
