import { createHash } from "node:crypto";

import { COMMENT_PARENT_COLLECTIONS } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { getReportsCollection } from "./references.js";

/**
 * Everything that can be reported. A target is `{ targetType, targetId, parentType?, parentId? }`.
 * A type without a `hidden` field has `getRedactedFields`, which replaces what its author wrote.
 */
export const TARGET_TYPES = {
    challenge: { collection: "challenges", authorField: "authorId", textFields: ["venue", "note"] },
    post: { collection: "posts", authorField: "authorId", textFields: ["title", "body"] },
    comment: { collection: "comments", authorField: "authorId", textFields: ["text"] },
    user: {
        collection: "users",
        authorField: "id",
        textFields: ["nickname"],
        getRedactedFields: ({ id }) => ({ nickname: `#${id.slice(-6)}` }),
    },
    tournament: {
        collection: "tournaments",
        authorField: "organiserId",
        textFields: ["name", "description", "prizes"],
        getRedactedFields: () => ({ name: "—", description: "", prizes: "", posterUrl: null }),
    },
    bracket: {
        collection: "brackets",
        authorField: "ownerId",
        textFields: ["title", "playerNames"],
        getRedactedFields: ({ playerNames }) => ({
            title: "—",
            playerNames: playerNames.map((_name, index) => `#${index + 1}`),
        }),
    },
};

export function getTargetReference({ targetType, targetId, parentType, parentId }) {
    const parentPath =
        targetType === "comment" ? `${COMMENT_PARENT_COLLECTIONS[parentType]}/${parentId}/` : "";
    return getFirestore().doc(`${parentPath}${TARGET_TYPES[targetType].collection}/${targetId}`);
}

/** All reports on one target share one document. */
export function getReportReference(target) {
    return getReportsCollection().doc(
        createHash("sha256").update(getTargetReference(target).path).digest("hex"),
    );
}

export function getTargetText(targetType, content) {
    return TARGET_TYPES[targetType].textFields
        .flatMap((field) => content[field])
        .filter(Boolean)
        .join("\n");
}

/** Builds a report's copy of its target, which stays as evidence when the author edits or deletes it. */
export function buildEvidence({ targetType, targetId, parentType = null, parentId = null }, content) {
    return {
        targetType,
        targetId,
        parentType,
        parentId,
        authorId: content[TARGET_TYPES[targetType].authorField],
        text: getTargetText(targetType, content),
        imageUrls: content.imageUrls ?? [content.posterUrl].filter(Boolean),
    };
}

/** Builds the notification that tells an author of a change: "Hidden", "Restored" or "Redacted". */
export function buildAuthorNotification({ targetType, targetId, parentType, parentId, authorId }, change) {
    return targetType === "comment"
        ? { userId: authorId, type: `comment${change}`, targetType: parentType, targetId: parentId }
        : { userId: authorId, type: `content${change}`, targetType, targetId };
}
