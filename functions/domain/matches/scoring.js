import { FINISH_POINTS } from "../common/index.js";
import { LIVE_MATCH_TIMEOUT_MS, MAX_SCORE_OPERATION_COUNT } from "./limits.js";
import { getPlayerPoints } from "./selectors.js";
import { acceptTransition, rejectForStatus, rejectTransition } from "./transitions.js";

export function isOperationApplied(match, { seq, operationId }) {
    return match.operations[seq - 1]?.operationId === operationId;
}

function recordFinish(match, { seq, scorerSideUserId, type }) {
    const events = [...match.events, { seq, scorerSideUserId, type, points: FINISH_POINTS[type] }];
    return getPlayerPoints({ events }, scorerSideUserId) >= match.targetPoints
        ? { events, status: "finished", winnerId: scorerSideUserId, endReason: "target-reached" }
        : { events };
}

function applyScoreOperation(match, operation) {
    if (isOperationApplied(match, operation)) {
        return acceptTransition(match);
    }
    if (operation.seq <= match.lastAppliedSeq) {
        return rejectTransition(match, "sequence-conflict");
    }
    if (match.status !== "live") {
        return rejectForStatus(match);
    }
    if (operation.seq > MAX_SCORE_OPERATION_COUNT) {
        return rejectTransition(match, "too-many-score-operations");
    }
    const isUndo = operation.operationType === "undo";
    const undoesOtherEvent = isUndo && operation.eventSeq !== match.events.at(-1)?.seq;
    if (operation.seq !== match.lastAppliedSeq + 1 || undoesOtherEvent) {
        return rejectTransition(match, "sequence-conflict");
    }
    if (!isUndo && !match.playerIds.includes(operation.scorerSideUserId)) {
        return rejectTransition(match, "invalid-request");
    }
    return acceptTransition(match, {
        lastAppliedSeq: operation.seq,
        operations: [...match.operations, operation],
        ...(isUndo ? { events: match.events.slice(0, -1) } : recordFinish(match, operation)),
    });
}

/**
 * The score reducer of both the phone and the server. It skips operations that are already applied and stops
 * at the first rejected one, so the returned match holds everything before that operation.
 */
export function applyScoreOperations(match, operations) {
    return operations.reduce(
        (result, operation) =>
            result.rejectionReason ? result : applyScoreOperation(result.match, operation),
        acceptTransition(match),
    );
}

/** The server's transition: the reducer, restricted to the host, plus the times that only the server sets. */
export function receiveScoreOperations(match, { userId, operations, now }) {
    if (userId !== match.hostId) {
        return rejectTransition(match, "not-scorekeeper");
    }
    const result = applyScoreOperations(match, operations);
    if (result.match.lastAppliedSeq === match.lastAppliedSeq) {
        return result;
    }
    const times =
        result.match.status === "live"
            ? { expiresAt: now + LIVE_MATCH_TIMEOUT_MS }
            : { expiresAt: null, endedAt: now };
    return { ...result, match: { ...result.match, ...times } };
}

/**
 * Lists every recorded finish in order, with `isUndone`, and with the `hostPoints` and `guestPoints` that the
 * finishes still standing add up to at that position.
 */
export function getScoreTimeline(match) {
    return match.operations
        .filter(({ operationType }) => operationType === "record")
        .map(({ seq, scorerSideUserId, type }) => {
            const events = match.events.filter((event) => event.seq <= seq);
            return {
                seq,
                scorerSideUserId,
                type,
                points: FINISH_POINTS[type],
                isUndone: events.at(-1)?.seq !== seq,
                hostPoints: getPlayerPoints({ events }, match.hostId),
                guestPoints: getPlayerPoints({ events }, match.guestId),
            };
        });
}
