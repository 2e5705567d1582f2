import { z } from "zod/v3";

import { citySchema } from "../common/cities.js";
import { identifierSchema } from "../common/identifiers.js";
import { imageUrlSchema } from "../media/images.js";
import { createPublicTextSchema } from "../moderation/abusiveWords.js";

export const POST_CATEGORIES = ["experience", "trade", "mods", "showcase", "official"];
export const MAX_POST_TITLE_LENGTH = 50;
export const MAX_POST_BODY_LENGTH = 2000;
export const MAX_POST_IMAGE_COUNT = 9;

/** Returns the categories in which an account with these roles can post. */
export function getAllowedPostCategories(roles) {
    return POST_CATEGORIES.filter((category) => category !== "official" || roles.includes("official"));
}

export function canMarkPostSold({ category }) {
    return category === "trade";
}

/** The fields of the composer, without its images. */
export const postFormSchema = z.object({
    category: z.enum(POST_CATEGORIES, { message: "category-required" }),
    city: citySchema,
    title: createPublicTextSchema({ minLength: 1, maxLength: MAX_POST_TITLE_LENGTH }),
    body: createPublicTextSchema({ maxLength: MAX_POST_BODY_LENGTH, multiline: true }),
});

export const publishPostRequestSchema = postFormSchema.extend({
    requestId: identifierSchema,
    imageUrls: z.array(imageUrlSchema).max(MAX_POST_IMAGE_COUNT, `too-many-images:${MAX_POST_IMAGE_COUNT}`),
});
