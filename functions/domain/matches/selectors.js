import { HEARTBEAT_TIMEOUT_MS } from "./limits.js";

export const ACTIVE_MATCH_STATUSES = ["waiting", "staking", "live"];

export function isMatchActive(match) {
    return ACTIVE_MATCH_STATUSES.includes(match.status);
}

export function isMatchOverdue(match, now) {
    return isMatchActive(match) && match.expiresAt <= now;
}

/** Returns "host" or "guest", the prefix of the player's fields in the match. */
export function getMatchSide(match, userId) {
    return userId === match.hostId ? "host" : "guest";
}

export function getOpponentId(match, userId) {
    return userId === match.hostId ? match.guestId : match.hostId;
}

export function getPlayerStake(match, userId) {
    const side = getMatchSide(match, userId);
    return { stake: match[`${side}Stake`], isConfirmed: match[`${side}Confirmed`] };
}

export function getPlayerPoints({ events }, userId) {
    return events
        .filter((event) => event.scorerSideUserId === userId)
        .reduce((total, event) => total + event.points, 0);
}

/** Returns the signed change of the player's balance, or 0 for a match that was not settled. */
export function getBalanceChange(match, userId) {
    const outcome = match.settlement?.[userId];
    return outcome ? outcome.balanceAfter - outcome.balanceBefore : 0;
}

/** `heartbeatAt` is null until the host's first heartbeat. */
export function isHeartbeatStale(match, heartbeatAt, now) {
    return now - (heartbeatAt ?? match.startedAt) > HEARTBEAT_TIMEOUT_MS;
}
