import { imageUrlSchema, REGION, removeImageRequestSchema, uploadImageRequestSchema } from "@spinward/domain";
import { onDocumentWritten } from "firebase-functions/firestore";

import { defineCallable } from "../core/defineCallable.js";
import { deleteAbandonedImages, deleteImageIfUnused, deleteUserImages } from "./deleteImages.js";
import { assertOwnImageUrl } from "./imageRecords.js";
import { storeImage } from "./storeImage.js";

/** Reads a field that holds one image URL, a list of them, or null. */
function getImageUrls(snapshot, fieldName) {
    return [snapshot.get(fieldName)].flat().filter((url) => imageUrlSchema.safeParse(url).success);
}

/** Defines the trigger that deletes the images which an edit or a deletion removed from a document. */
function defineImageRemovalTrigger({ mediaStorage, secrets }, { document, fieldName }) {
    const options = { document, region: REGION, retry: true, secrets: secrets.media };
    return onDocumentWritten(options, async ({ data: { before, after } }) => {
        const keptUrls = getImageUrls(after, fieldName);
        const removedUrls = new Set(getImageUrls(before, fieldName).filter((url) => !keptUrls.includes(url)));
        await Promise.all([...removedUrls].map((url) => deleteImageIfUnused(mediaStorage, url)));
    });
}

function createMediaFunctions(services) {
    const { mediaStorage, secrets } = services;
    return {
        uploadImage: defineCallable(
            // Each request holds its file in memory several times over.
            { schema: uploadImageRequestSchema, secrets: secrets.media, memory: "512MiB", concurrency: 16 },
            async ({ data: { requestId, base64 }, userId, now }) => {
                const bytes = Buffer.from(base64, "base64");
                return { url: await storeImage(mediaStorage, { userId, requestId, bytes, now }) };
            },
        ),
        removeImage: defineCallable(
            { schema: removeImageRequestSchema, secrets: secrets.media },
            ({ data: { url }, account }) => {
                assertOwnImageUrl(account, url);
                return deleteImageIfUnused(mediaStorage, url);
            },
        ),
        deleteRemovedPostImages: defineImageRemovalTrigger(services, {
            document: "posts/{postId}",
            fieldName: "imageUrls",
        }),
        deleteRemovedPoster: defineImageRemovalTrigger(services, {
            document: "tournaments/{tournamentId}",
            fieldName: "posterUrl",
        }),
    };
}

export const mediaArea = {
    createFunctions: createMediaFunctions,
    runCleanup: deleteAbandonedImages,
    eraseUserData: deleteUserImages,
};
