import { MINUTE_MS, parseSnapshot } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { createRefusal } from "./refusals.js";

function getRateLimitReference(userId, name) {
    return getFirestore().doc(`rateLimits/${userId}_${name}`);
}

/**
 * Counts one action in the user's fixed window, or refuses it when the window is full.
 *
 * @param {object} limit `{ name, maxCount, windowMs, reason?, restartsWindow? }`. With `restartsWindow`, the
 *   window runs from the latest counted action. The refusal carries `minutes` until the window ends.
 * @returns {Promise<{ remainingCount: number, windowEndsAt: number }>}
 */
export function consumeRateLimit(
    userId,
    { name, maxCount, windowMs, reason = "rate-limited", restartsWindow = false },
    now,
) {
    const reference = getRateLimitReference(userId, name);
    return getFirestore().runTransaction(async (transaction) => {
        const stored = parseSnapshot(await transaction.get(reference));
        const isWindowOpen = stored !== null && stored.deleteAt > now;
        const count = isWindowOpen ? stored.count + 1 : 1;
        if (count > maxCount) {
            const minutes = Math.ceil((stored.deleteAt - now) / MINUTE_MS);
            throw createRefusal(reason, `Rate limit "${name}" allows ${maxCount} actions.`, { minutes });
        }
        const windowEndsAt = isWindowOpen && !restartsWindow ? stored.deleteAt : now + windowMs;
        transaction.set(reference, { userId, count, deleteAt: Timestamp.fromMillis(windowEndsAt) });
        return { remainingCount: maxCount - count, windowEndsAt };
    });
}

export function resetRateLimit(userId, { name }) {
    return getRateLimitReference(userId, name).delete();
}
