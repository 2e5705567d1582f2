import { z } from "zod/v3";

import { DAY_MS } from "../common/durations.js";
import { identifierSchema } from "../common/identifiers.js";

export const MAX_IMAGE_DIMENSION = 1600;
export const MAX_IMAGE_BYTES = 2_000_000;

/** How long the server keeps an upload that no post or tournament uses. */
export const UNUSED_IMAGE_RETENTION_MS = DAY_MS;

const MAX_URL_LENGTH = 500;
const IMAGE_FILE_NAME = /\/([\w-]+)\.jpg$/;

/** Returns the size that fits MAX_IMAGE_DIMENSION at the same aspect ratio. It never enlarges. */
export function fitImageSize({ width, height }) {
    const scale = Math.min(1, MAX_IMAGE_DIMENSION / Math.max(width, height));
    return {
        width: Math.max(1, Math.round(width * scale)),
        height: Math.max(1, Math.round(height * scale)),
    };
}

/** Returns the number of bytes that padded base64 text encodes. */
export function countBase64Bytes(base64) {
    const paddingLength = base64.slice(-2).replace(/[^=]/g, "").length;
    return (base64.length / 4) * 3 - paddingLength;
}

/** Returns the ID of the image that a URL accepted by imageUrlSchema names. */
export function getImageId(url) {
    return IMAGE_FILE_NAME.exec(url)[1];
}

export const imageUrlSchema = z
    .string()
    .max(MAX_URL_LENGTH, "image-not-owned")
    .pipe(z.string().regex(IMAGE_FILE_NAME, "image-not-owned"));

export const uploadImageRequestSchema = z.object({
    requestId: identifierSchema,
    base64: z
        .string({ message: "image-unreadable" })
        .refine((base64) => countBase64Bytes(base64) <= MAX_IMAGE_BYTES, "image-too-large"),
});

export const removeImageRequestSchema = z.object({ url: imageUrlSchema });
