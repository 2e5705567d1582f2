import { buildChallenge, buildComment, COMMENT_PARENT_COLLECTIONS } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

/** Writes a challenge as its author would, and returns its ID. Times are epoch milliseconds; further fields override. */
export async function createChallenge({
    id,
    authorId,
    city = "TW-TPE",
    venue = "Daan Park, north pavilion",
    note = "",
    scheduledAt = null,
    createdAt = Date.now(),
    ...overrides
}) {
    const challenges = getFirestore().collection("challenges");
    const reference = id ? challenges.doc(id) : challenges.doc();
    await reference.set({
        ...buildChallenge({
            authorId,
            mode: scheduledAt ? "scheduled" : "instant",
            city,
            venue,
            note,
            scheduledAt: scheduledAt && Timestamp.fromMillis(scheduledAt),
        }),
        createdAt: Timestamp.fromMillis(createdAt),
        ...overrides,
    });
    return reference.id;
}

/** Writes a comment as its author would, and returns its ID. The comment trigger counts it and notifies. */
export async function createComment({
    id,
    authorId,
    parentType = "challenge",
    parentId,
    text = "See you there",
    createdAt = Date.now(),
    ...overrides
}) {
    const comments = getFirestore().collection(
        `${COMMENT_PARENT_COLLECTIONS[parentType]}/${parentId}/comments`,
    );
    const reference = id ? comments.doc(id) : comments.doc();
    await reference.set({
        ...buildComment({ authorId, parentType, parentId, text }),
        createdAt: Timestamp.fromMillis(createdAt),
        ...overrides,
    });
    return reference.id;
}
