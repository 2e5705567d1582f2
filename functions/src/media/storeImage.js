import { createHash } from "node:crypto";

import { DAY_MS, UNUSED_IMAGE_RETENTION_MS } from "@spinward/domain";
import { Timestamp } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import { getAccountReference } from "../core/references.js";
import { createRefusal } from "../core/refusals.js";
import { getImageCollection } from "./imageRecords.js";
import { sanitizeJpeg } from "./sanitizeJpeg.js";

const MAX_DAILY_IMAGE_COUNT = 200;
const IMAGE_ID_LENGTH = 32;

// A retry gets the same ID, and other content never does, so the file behind a URL cannot change.
function deriveImageId({ userId, requestId, bytes }) {
    const hash = createHash("sha256").update(`${userId}/${requestId}/`).update(bytes);
    return hash.digest("hex").slice(0, IMAGE_ID_LENGTH);
}

// A count query instead of a rate-limit document, on which parallel uploads would contend.
async function assertWithinDailyQuota(userId, now) {
    const recentImages = await getImageCollection()
        .where("ownerId", "==", userId)
        .where("createdAt", ">", Timestamp.fromMillis(now - DAY_MS))
        .count()
        .get();
    if (recentImages.data().count >= MAX_DAILY_IMAGE_COUNT) {
        throw createRefusal("image-quota", `The caller stored ${MAX_DAILY_IMAGE_COUNT} images in 24 hours.`);
    }
}

/** Checks a JPEG, stores it in the user's directory and returns its public URL. */
export async function storeImage(mediaStorage, { userId, requestId, bytes, now }) {
    if (!mediaStorage.isAvailable()) {
        throw createRefusal("media-unavailable", "The media server is not configured.");
    }
    const sanitizedBytes = sanitizeJpeg(bytes);
    await assertWithinDailyQuota(userId, now);

    const reference = getImageCollection().doc(deriveImageId({ userId, requestId, bytes }));
    const fileKey = `${userId}/${reference.id}.jpg`;
    const url = mediaStorage.getPublicUrl(fileKey);
    // The record precedes the file, so the clean-up finds the file of an interrupted upload.
    await reference.set({
        ownerId: userId,
        url,
        fileKey,
        status: "uploading",
        createdAt: Timestamp.fromMillis(now),
        usageCheckAt: Timestamp.fromMillis(now + UNUSED_IMAGE_RETENTION_MS),
    });
    try {
        await mediaStorage.putFile(fileKey, sanitizedBytes);
    } catch (error) {
        logger.error("Storing an image failed", error);
        throw createRefusal("upload-failed", "The media server did not accept the file.");
    }
    await Promise.all([
        reference.update({ status: "stored" }),
        getAccountReference(userId).update({ mediaUrlPrefix: mediaStorage.getPublicUrl(`${userId}/`) }),
    ]);
    return url;
}
