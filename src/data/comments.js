import { buildComment, COMMENT_PARENT_COLLECTIONS } from "@spinward/domain";
import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { useMemo, useState } from "react";

import { useBlockedUserIds } from "./blockedUsers.js";
import { useAction } from "./core/actions.js";
import { useLiveRows } from "./core/liveQueries.js";
import { deleteOwnedDocument } from "./core/ownedWrites.js";
import { PAGE_SIZE } from "./core/serverQueries.js";
import { useCreateContent } from "./useCreateContent.js";

function getCommentsPath({ parentType, parentId }) {
    return `${COMMENT_PARENT_COLLECTIONS[parentType]}/${parentId}/comments`;
}

/**
 * Listens to the latest comments of `{ parentType, parentId }`, oldest first and without blocked authors.
 * `loadEarlier` widens the listener by a page, so a deletion also disappears from the earlier pages.
 */
export function useComments(parent) {
    const blockedUserIds = useBlockedUserIds();
    const [{ rowLimit, previousRows }, setRange] = useState({ rowLimit: PAGE_SIZE });
    const path = getCommentsPath(parent);
    // One further row tells whether earlier comments exist.
    const { data, error, refetch } = useLiveRows({
        queryKey: ["comments", path, rowLimit],
        buildQuery: (firestore) =>
            query(
                collection(firestore, path),
                where("hidden", "==", false),
                orderBy("createdAt", "desc"),
                limit(rowLimit + 1),
            ),
        persist: rowLimit === PAGE_SIZE,
    });
    const latestRows = data === undefined ? previousRows : data;
    const rows = useMemo(
        () =>
            (latestRows ?? [])
                .slice(0, rowLimit)
                .filter(({ authorId }) => !blockedUserIds.has(authorId))
                .reverse(),
        [latestRows, rowLimit, blockedUserIds],
    );
    const isLoadingEarlier = data === undefined && previousRows !== undefined && !error;
    return {
        rows,
        isPending: latestRows === undefined && !error,
        error: latestRows === undefined ? error : null,
        refetch,
        hasEarlier: isLoadingEarlier || data?.length > rowLimit,
        isLoadingEarlier,
        loadEarlier: () => setRange({ rowLimit: rowLimit + PAGE_SIZE, previousRows: latestRows }),
    };
}

export function usePostComment(parent) {
    return useCreateContent({
        collectionPath: getCommentsPath(parent),
        buildDocument: ({ text }, authorId) => buildComment({ ...parent, authorId, text }),
    });
}

export function useDeleteComment(options) {
    return useAction(
        (comment, { firebase }) => deleteOwnedDocument(firebase, `${getCommentsPath(comment)}/${comment.id}`),
        options,
    );
}
