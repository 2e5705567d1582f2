import {
    DEFAULT_TARGET_POINTS,
    LIVE_MATCH_TIMEOUT_MS,
    MATCH_CODE_LIFETIME_MS,
    STAKING_TIMEOUT_MS,
} from "./limits.js";
import { getMatchSide } from "./selectors.js";
import { acceptTransition, rejectForStatus, rejectTransition } from "./transitions.js";

/** Builds a match that waits for its guest. `terms` overrides defaults, such as `tournamentId`. */
export function buildWaitingMatch({ id, code, hostId, now, ...terms }) {
    return {
        id,
        code,
        hostId,
        guestId: null,
        hasGuest: false,
        playerIds: [hostId],
        invitedUserId: null,
        challengeId: null,
        tournamentId: null,
        tournamentName: null,
        previousMatchId: null,
        rematchId: null,
        hostStake: null,
        guestStake: null,
        hostConfirmed: false,
        guestConfirmed: false,
        targetPoints: DEFAULT_TARGET_POINTS,
        status: "waiting",
        lastAppliedSeq: 0,
        operations: [],
        events: [],
        winnerId: null,
        endReason: null,
        leaverId: null,
        settlement: null,
        createdAt: now,
        expiresAt: now + MATCH_CODE_LIFETIME_MS,
        startedAt: null,
        endedAt: null,
        deleteAt: null,
        ...terms,
    };
}

/** Returns the reason why the user cannot become the guest, or null. */
export function getJoinRejectionReason(match, userId, now) {
    if (userId === match.hostId) {
        return "own-match-code";
    }
    if (now >= match.createdAt + MATCH_CODE_LIFETIME_MS || match.endReason === "code-expired") {
        return "code-expired";
    }
    if (match.hasGuest) {
        return "code-used";
    }
    return match.status === "waiting" ? null : "match-cancelled";
}

/** Accepting a rematch confirms its stake, provided that `balance` covers it. */
export function addMatchGuest(match, { userId, balance, now }) {
    const isInvited = userId === match.invitedUserId;
    const acceptsStake = isInvited && match.hostConfirmed && match.hostStake <= balance;
    return {
        ...match,
        // The invited user can read the match, so another guest ends the invitation.
        invitedUserId: isInvited ? userId : null,
        guestId: userId,
        hasGuest: true,
        playerIds: [match.hostId, userId],
        guestStake: acceptsStake ? match.hostStake : null,
        guestConfirmed: acceptsStake,
        status: "staking",
        expiresAt: now + STAKING_TIMEOUT_MS,
    };
}

function changeTerms(match, changes, now) {
    return match.status === "staking"
        ? acceptTransition(match, { ...changes, expiresAt: now + STAKING_TIMEOUT_MS })
        : rejectForStatus(match);
}

/** `targetPoints` is the target that the player saw, so a confirmation never covers other terms. */
export function confirmPlayerStake(match, { userId, stake, targetPoints, balance, now }) {
    if (match.status !== "staking") {
        return rejectForStatus(match);
    }
    if (targetPoints !== match.targetPoints) {
        return rejectTransition(match, "terms-changed");
    }
    if (stake > balance) {
        return rejectTransition(match, "stake-above-balance");
    }
    const side = getMatchSide(match, userId);
    return changeTerms(match, { [`${side}Stake`]: stake, [`${side}Confirmed`]: true }, now);
}

export function retractPlayerStake(match, { userId, now }) {
    return changeTerms(match, { [`${getMatchSide(match, userId)}Confirmed`]: false }, now);
}

export function changeMatchTarget(match, { targetPoints, now }) {
    const changes = { targetPoints, hostConfirmed: false, guestConfirmed: false };
    return changeTerms(match, targetPoints === match.targetPoints ? {} : changes, now);
}

/** Returns the reason why a match in the staking status cannot start yet, or null. */
export function getStartRejectionReason(match) {
    if (!match.hostConfirmed || !match.guestConfirmed) {
        return "stakes-unconfirmed";
    }
    return match.hostStake === match.guestStake ? null : "stakes-unequal";
}

/** `stake` and `targetPoints` are the terms that the player saw. Starting a live match again changes nothing. */
export function beginMatch(match, { stake, targetPoints, now }) {
    if (match.status !== "staking" && match.status !== "live") {
        return rejectForStatus(match);
    }
    const hasSameTerms = stake === match.hostStake && targetPoints === match.targetPoints;
    const rejectionReason = getStartRejectionReason(match) ?? (hasSameTerms ? null : "terms-changed");
    if (rejectionReason) {
        return rejectTransition(match, rejectionReason);
    }
    const changes = { status: "live", startedAt: now, expiresAt: now + LIVE_MATCH_TIMEOUT_MS };
    return acceptTransition(match, match.status === "live" ? {} : changes);
}
