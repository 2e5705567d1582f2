import { DAY_MS } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import { getAccountReference, getProfileReference } from "../core/references.js";
import { getBlockReference } from "../moderation/references.js";

const RETENTION_MS = 90 * DAY_MS;

export function getNotificationsCollection(userId) {
    return getProfileReference(userId).collection("notifications");
}

/** Returns false when the notification exists already or the recipient's account does not. */
function createNotification(userId, id, fields) {
    const reference = getNotificationsCollection(userId).doc(id);
    return getFirestore().runTransaction(async (transaction) => {
        const [account, notification] = await transaction.getAll(getAccountReference(userId), reference);
        if (!account.exists || notification.exists) {
            return false;
        }
        const createdAt = Timestamp.now();
        const deleteAt = Timestamp.fromMillis(createdAt.toMillis() + RETENTION_MS);
        transaction.create(reference, { ...fields, read: false, createdAt, deleteAt });
        return true;
    });
}

/**
 * Adds an entry to a user's notifications and hands it to the push service. `id` identifies the event, so
 * a repeated call does nothing. Nobody is told of their own action or a blocked player's.
 * Call it after the transaction that caused it; a push failure is only logged.
 */
export async function sendNotification(
    { pushService },
    { id, userId, type, actorId = null, targetType, targetId },
) {
    const fields = { type, actorId, targetType, targetId };
    if (actorId === userId || (actorId && (await getBlockReference(userId, actorId).get()).exists)) {
        return;
    }
    if (!(await createNotification(userId, id, fields))) {
        return;
    }
    try {
        await pushService.send(userId, { id, ...fields });
    } catch (error) {
        logger.warn("Push delivery failed", { userId, notificationId: id, message: error.message });
    }
}
