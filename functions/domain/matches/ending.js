import { DAY_MS } from "../common/index.js";
import { getOpponentId, isHeartbeatStale, isMatchActive, isMatchOverdue } from "./selectors.js";
import { acceptTransition, rejectTransition } from "./transitions.js";

/** How long an unused code keeps answering "code expired" before it and its match are deleted. */
export const MATCH_CODE_RETENTION_MS = 30 * DAY_MS;

const TIMEOUT_END_REASONS = { waiting: "code-expired", staking: "staking-timeout", live: "live-timeout" };

export function abandonMatch(match, { endReason, leaverId = null, now }) {
    return {
        ...match,
        status: "abandoned",
        endReason,
        leaverId,
        endedAt: now,
        expiresAt: null,
        deleteAt: match.hasGuest ? null : now + MATCH_CODE_RETENTION_MS,
    };
}

/** Returns the match abandoned if its time has run out, and unchanged otherwise. */
export function expireOverdueMatch(match, now) {
    return isMatchOverdue(match, now)
        ? abandonMatch(match, { endReason: TIMEOUT_END_REASONS[match.status], now: match.expiresAt })
        : match;
}

/**
 * Leaving concedes once any point was recorded, even if it was undone. For the guest it also concedes while
 * the host's heartbeat is stale, because the host's phone may hold points that the server has not received.
 */
export function isLeavingConcession(match, { userId, heartbeatAt, now }) {
    if (match.status !== "live") {
        return false;
    }
    return (
        match.lastAppliedSeq > 0 || (userId === match.guestId && isHeartbeatStale(match, heartbeatAt, now))
    );
}

/** Ends the match for a player who leaves it. A concession takes effect only with `acceptsConcession`. */
export function leaveActiveMatch(match, { userId, acceptsConcession, heartbeatAt, now }) {
    if (!isMatchActive(match)) {
        return acceptTransition(match);
    }
    if (!isLeavingConcession(match, { userId, heartbeatAt, now })) {
        return acceptTransition(abandonMatch(match, { endReason: "left", leaverId: userId, now }));
    }
    if (!acceptsConcession) {
        return rejectTransition(match, "concession-required");
    }
    return acceptTransition(match, {
        status: "finished",
        winnerId: getOpponentId(match, userId),
        endReason: "conceded",
        leaverId: userId,
        endedAt: now,
        expiresAt: null,
    });
}
