import { DIRECT_WRITE_LIMITS } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { getAccountReference } from "../core/references.js";

/**
 * Records a new challenge or comment, and sets its author's `writeBlockedUntil` at the limit. Each event has
 * its own record, so a repeated event counts once and deleting the content does not lower the count.
 */
export async function recordDirectWrite({ kind, eventId, content: { authorId: userId, createdAt } }) {
    const { maxCount, windowMs } = DIRECT_WRITE_LIMITS[kind];
    const firestore = getFirestore();
    const records = firestore.collection("rateLimits");
    const windowEnd = Timestamp.fromMillis(createdAt + windowMs);
    await records.doc(`${userId}_${kind}_${eventId}`).set({ userId, kind, deleteAt: windowEnd });

    const aggregate = await records
        .where("userId", "==", userId)
        .where("kind", "==", kind)
        .where("deleteAt", ">", Timestamp.now())
        .count()
        .get();
    if (aggregate.data().count < maxCount) {
        return;
    }
    await firestore.runTransaction(async (transaction) => {
        const account = await transaction.get(getAccountReference(userId));
        if (account.exists && (account.get("writeBlockedUntil")?.toMillis() ?? 0) < windowEnd.toMillis()) {
            transaction.update(account.ref, { writeBlockedUntil: windowEnd });
        }
    });
}
