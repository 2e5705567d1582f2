import { HOUR_MS } from "../common/durations.js";

export const INSTANT_CHALLENGE_LIFETIME_MS = 3 * HOUR_MS;
export const SCHEDULED_CHALLENGE_GRACE_MS = 2 * HOUR_MS;

/** The stored statuses of a challenge that has not ended. */
export const ACTIVE_CHALLENGE_STATUSES = ["open", "accepted"];

/** Returns when a challenge expires, in epoch milliseconds. */
export function getChallengeExpiryTime({ mode, scheduledAt, createdAt }) {
    return mode === "scheduled"
        ? scheduledAt + SCHEDULED_CHALLENGE_GRACE_MS
        : createdAt + INSTANT_CHALLENGE_LIFETIME_MS;
}

/** Returns the status at the time `now`. The stored status stays active until the next clean-up. */
export function getChallengeStatus(challenge, now) {
    const hasExpired =
        ACTIVE_CHALLENGE_STATUSES.includes(challenge.status) && now >= getChallengeExpiryTime(challenge);
    return hasExpired ? "expired" : challenge.status;
}

export function isChallengeActive(challenge, now) {
    return ACTIVE_CHALLENGE_STATUSES.includes(getChallengeStatus(challenge, now));
}

/** Returns the reason code for which a user cannot accept a challenge at the time `now`, or null. */
export function getAcceptRefusal(challenge, userId, now) {
    if (challenge === null || challenge.hidden) {
        return "challenge-removed";
    }
    if (challenge.authorId === userId) {
        return "challenge-own";
    }
    const status = getChallengeStatus(challenge, now);
    return status === "open" ? null : `challenge-${status}`;
}
