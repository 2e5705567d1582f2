import { collection, orderBy, query, serverTimestamp } from "firebase/firestore";
import { useEffect, useEffectEvent, useMemo } from "react";

import { useSession } from "../context/session.js";
import { useAction } from "./core/actions.js";
import { useLiveRows } from "./core/liveQueries.js";
import { createOwnedDocument, deleteOwnedDocument } from "./core/ownedWrites.js";

function getBlocksPath(userId) {
    return `users/${userId}/blockedUsers`;
}

/** The players whom the user has blocked, as `{ id, createdAt }`. Persisted, so that blocks also apply offline. */
export function useBlockedUsers() {
    const { userId } = useSession();
    return useLiveRows({
        queryKey: ["blockedUsers"],
        buildQuery: (firestore) =>
            query(collection(firestore, getBlocksPath(userId)), orderBy("createdAt", "desc")),
        persist: true,
    });
}

export function useBlockedUserIds() {
    const { data: blockedUsers } = useBlockedUsers();
    return useMemo(() => new Set(blockedUsers?.map(({ id }) => id)), [blockedUsers]);
}

/** Returns a paged query without the rows of blocked authors. It reads on while no row is left to show. */
export function useUnblockedRows(pagedQuery) {
    const blockedUserIds = useBlockedUserIds();
    const rows = useMemo(
        () => pagedQuery.rows.filter(({ authorId }) => !blockedUserIds.has(authorId)),
        [pagedQuery.rows, blockedUserIds],
    );
    const needsNextPage =
        rows.length === 0 && pagedQuery.hasNextPage && !pagedQuery.isFetchingNextPage && !pagedQuery.error;
    const fetchNextPage = useEffectEvent(() => pagedQuery.fetchNextPage());

    useEffect(() => {
        if (needsNextPage) {
            fetchNextPage();
        }
    }, [needsNextPage, pagedQuery.updatedAt]);

    return { ...pagedQuery, rows };
}

export function useBlockUser(options) {
    return useAction(
        (blockedUserId, { firebase, userId }) =>
            createOwnedDocument(firebase, `${getBlocksPath(userId)}/${blockedUserId}`, {
                createdAt: serverTimestamp(),
            }),
        options,
    );
}

export function useUnblockUser(options) {
    return useAction(
        (blockedUserId, { firebase, userId }) =>
            deleteOwnedDocument(firebase, `${getBlocksPath(userId)}/${blockedUserId}`),
        options,
    );
}
