import { useQueryClient } from "@tanstack/react-query";
import { collection, query, where } from "firebase/firestore";
import { useMemo } from "react";

import { useSession } from "../context/session.js";
import { useUnblockedRows } from "./blockedUsers.js";
import { useAction } from "./core/actions.js";
import { replaceListedRow, useListedDocument } from "./core/listedDocuments.js";
import { deleteOwnedDocument, updateOwnedDocument } from "./core/ownedWrites.js";
import { usePagedQuery } from "./core/serverQueries.js";
import { clearPostDraft } from "./postDraft.js";
import { editPost, publishPost } from "./postWrites.js";
import { useProfilePrefetch } from "./profiles.js";

const POST_LISTS_KEY = ["posts"];

/** Builds a query with one equality filter for each value of `filters` that is not null. */
function buildPostQuery(firestore, filters) {
    const constraints = Object.entries(filters)
        .filter(([, value]) => value !== null)
        .map(([fieldName, value]) => where(fieldName, "==", value));
    return query(collection(firestore, "posts"), ...constraints);
}

/** The public posts, without those of blocked players. A null `city` or `category` means all. */
export function usePostFeed({ city, category }) {
    const feed = usePagedQuery({
        queryKey: [...POST_LISTS_KEY, "feed", city, category],
        buildQuery: (firestore) => buildPostQuery(firestore, { hidden: false, city, category }),
        persist: true,
    });
    useProfilePrefetch(feed.rows.map(({ authorId }) => authorId));
    // An open post that a moderator hides is copied into the cached pages.
    const rows = useMemo(() => feed.rows.filter((post) => !post.hidden), [feed.rows]);
    return useUnblockedRows({ ...feed, rows });
}

/** The user's own posts, hidden ones included. */
export function useMyPosts() {
    const { userId } = useSession();
    return usePagedQuery({
        queryKey: [...POST_LISTS_KEY, "author", userId],
        buildQuery: (firestore) => buildPostQuery(firestore, { authorId: userId }),
        persist: true,
    });
}

export function usePost(postId) {
    return useListedDocument({ listsKey: POST_LISTS_KEY, collectionPath: "posts", documentId: postId });
}

/** Publishes `{ draftId, content }` and returns `{ postId }`. */
export function usePublishPost() {
    return useAction(
        async ({ draftId, content }, { firebase, userId }) => {
            const postId = await publishPost(firebase, draftId, content);
            await clearPostDraft(userId);
            return { postId };
        },
        { invalidates: [POST_LISTS_KEY] },
    );
}

export function useEditPost(post) {
    return useAction((content, { firebase }) => editPost(firebase, post, content), {
        invalidates: [POST_LISTS_KEY],
    });
}

export function useSetPostSold(postId, options) {
    return useAction(
        (sold, { firebase }) => updateOwnedDocument(firebase, `posts/${postId}`, { sold }),
        options,
    );
}

export function useDeletePost(postId, { onSuccess, ...options }) {
    const queryClient = useQueryClient();
    return useAction((_, { firebase }) => deleteOwnedDocument(firebase, `posts/${postId}`), {
        ...options,
        onSuccess() {
            replaceListedRow(queryClient, POST_LISTS_KEY, postId, null);
            onSuccess();
        },
    });
}
