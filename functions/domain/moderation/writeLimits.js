import { MINUTE_MS } from "../common/durations.js";

/** Reaching `maxCount` direct writes of one kind within `windowMs` blocks direct writes for one window. */
export const DIRECT_WRITE_LIMITS = {
    challenge: { maxCount: 10, windowMs: 10 * MINUTE_MS },
    comment: { maxCount: 30, windowMs: 5 * MINUTE_MS },
};

/** Returns why an account cannot post challenges or comments at the time `now`, or null when it can. */
export function getWriteRestriction({ suspendedAt, writeBlockedUntil }, now) {
    if (suspendedAt) {
        return { reason: "account-suspended" };
    }
    if (writeBlockedUntil > now) {
        return { reason: "rate-limited", minutes: Math.ceil((writeBlockedUntil - now) / MINUTE_MS) };
    }
    return null;
}
