import { z } from "zod/v3";

import { createPublicTextSchema } from "../moderation/abusiveWords.js";

export const COMMENT_MAX_LENGTH = 300;

/** The collection of each type of document that has comments. */
export const COMMENT_PARENT_COLLECTIONS = { challenge: "challenges", post: "posts" };

export const commentParentTypeSchema = z.enum(Object.keys(COMMENT_PARENT_COLLECTIONS));

export const commentFormSchema = z.object({
    text: createPublicTextSchema({ minLength: 1, maxLength: COMMENT_MAX_LENGTH, multiline: true }),
});

/** Builds the document of a new comment, without its creation time. */
export function buildComment({ authorId, parentType, parentId, text }) {
    return { authorId, parentType, parentId, text, hidden: false };
}
