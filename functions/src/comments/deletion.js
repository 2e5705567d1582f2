import { getFirestore } from "firebase-admin/firestore";

import { deleteQueryResults } from "../core/deleteQueryResults.js";

const BATCH_SIZE = 200;

export function deleteComments(parentReference) {
    return deleteQueryResults(parentReference.collection("comments"));
}

/** Deletes one batch of comments and lowers their parents' counts. Returns the size of the batch. */
async function deleteCommentBatch(transaction, query) {
    const { docs: comments } = await transaction.get(query.limit(BATCH_SIZE));
    if (comments.length === 0) {
        return 0;
    }
    const visibleCountsByParent = new Map();
    for (const comment of comments) {
        const { path } = comment.ref.parent.parent;
        visibleCountsByParent.set(
            path,
            (visibleCountsByParent.get(path) ?? 0) + (comment.get("hidden") ? 0 : 1),
        );
    }
    const parents = await transaction.getAll(
        ...[...visibleCountsByParent.keys()].map((path) => getFirestore().doc(path)),
    );
    comments.forEach((comment) => transaction.delete(comment.ref));
    for (const parent of parents.filter(({ exists }) => exists)) {
        const commentCount = parent.get("commentCount") - visibleCountsByParent.get(parent.ref.path);
        transaction.update(parent.ref, { commentCount: Math.max(0, commentCount) });
    }
    return comments.length;
}

/** Updates the counts itself, so that thousands of triggers do not contend for the same parents. */
export async function eraseUserComments(userId) {
    const firestore = getFirestore();
    const query = firestore.collectionGroup("comments").where("authorId", "==", userId);
    let deletedCount;
    do {
        deletedCount = await firestore.runTransaction((transaction) =>
            deleteCommentBatch(transaction, query),
        );
    } while (deletedCount === BATCH_SIZE);
}
