import { canMarkPostSold } from "@spinward/domain";
import { serverTimestamp } from "firebase/firestore";

import { callFunction } from "./core/callFunction.js";
import { updateOwnedDocument } from "./core/ownedWrites.js";
import { runRequest } from "./core/requestErrors.js";
import { readDocument } from "./core/serverQueries.js";

function hasContent(post, content) {
    return Object.entries(content).every(([name, value]) => String(post[name]) === String(value));
}

/** Replaces a post's `category`, `city`, `title`, `body` and `imageUrls` with those in `content`. */
export function editPost(firebase, post, content) {
    return updateOwnedDocument(firebase, `posts/${post.id}`, {
        ...content,
        sold: post.sold && canMarkPostSold(content),
        editedAt: serverTimestamp(),
    });
}

/**
 * Publishes `content` and returns the post's ID. If an attempt whose response was lost has published
 * `requestId` already, that post receives `content` as a free edit.
 */
export async function publishPost(firebase, requestId, content) {
    const { postId, isRepeated } = await callFunction(firebase, "publishPost", { ...content, requestId });
    if (!isRepeated) {
        return postId;
    }

    const post = await runRequest(() => readDocument(firebase.firestore, `posts/${postId}`));
    if (!post) {
        // The author deleted the post, so this is a new purchase. Its request ID is the same on every retry.
        return publishPost(firebase, postId, content);
    }
    if (!hasContent(post, content)) {
        await editPost(firebase, post, content);
    }
    return postId;
}
