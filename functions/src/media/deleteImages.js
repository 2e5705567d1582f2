import { UNUSED_IMAGE_RETENTION_MS } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { getReportsCollection } from "../moderation/references.js";
import { getImageCollection, getImageReference } from "./imageRecords.js";

const CLEANUP_BATCH_SIZE = 500;

async function isImageInUse(transaction, url) {
    const firestore = getFirestore();
    const queries = [
        firestore.collection("posts").where("imageUrls", "array-contains", url),
        firestore.collection("tournaments").where("posterUrl", "==", url),
    ];
    const snapshots = await Promise.all(queries.map((query) => transaction.get(query.select().limit(1))));
    return snapshots.some((snapshot) => !snapshot.empty);
}

async function isImageReported(transaction, url) {
    const openReports = getReportsCollection()
        .where("imageUrls", "array-contains", url)
        .where("status", "==", "open");
    return !(await transaction.get(openReports.select().limit(1))).empty;
}

// The record outlives the file, so a failed deletion is found and repeated.
async function deleteImage(mediaStorage, record) {
    await mediaStorage.deleteFile(record.get("fileKey"));
    await record.ref.delete();
}

/** Deletes an image unless a post, a tournament or an open report shows it. An unknown URL is ignored. */
export async function deleteImageIfUnused(mediaStorage, url) {
    const unusedRecord = await getFirestore().runTransaction(async (transaction) => {
        const record = await transaction.get(getImageReference(url));
        if (record.get("url") !== url) {
            return null;
        }
        const [isInUse, isReported] = await Promise.all([
            isImageInUse(transaction, url),
            isImageReported(transaction, url),
        ]);
        if (isInUse) {
            transaction.update(record.ref, { usageCheckAt: null });
            return null;
        }
        // The moderator must still see a photo that its author removed after the report.
        if (isReported) {
            transaction.update(record.ref, {
                usageCheckAt: Timestamp.fromMillis(Date.now() + UNUSED_IMAGE_RETENTION_MS),
            });
            return null;
        }
        transaction.update(record.ref, { status: "deleting", usageCheckAt: Timestamp.now() });
        return record;
    });
    if (unusedRecord) {
        await deleteImage(mediaStorage, unusedRecord);
    }
}

/** Deletes the uploads that were never used, and those whose deletion was interrupted. */
export async function deleteAbandonedImages(now, { mediaStorage }) {
    const records = await getImageCollection()
        .where("usageCheckAt", "<=", Timestamp.fromMillis(now))
        .limit(CLEANUP_BATCH_SIZE)
        .get();
    for (const record of records.docs) {
        await deleteImageIfUnused(mediaStorage, record.get("url"));
    }
}

export async function deleteUserImages(userId, { mediaStorage }) {
    const records = await getImageCollection().where("ownerId", "==", userId).get();
    for (const record of records.docs) {
        await deleteImage(mediaStorage, record);
    }
}
