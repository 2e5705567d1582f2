import { applyScoreOperations, isMatchActive, isOperationApplied } from "@spinward/domain";

/**
 * The persisted state of the score queue.
 *
 * - `serverMatch`: the last known server state of the player's latest live match.
 * - `operations`: what the scorekeeper entered and the server has not acknowledged, in `seq` order.
 * - `discarded`: `{ count, reason }` of operations that the server can never accept, until the player dismisses it.
 */
export const EMPTY_QUEUE_STATE = { serverMatch: null, operations: [], discarded: null };

/** The match as the scorekeeper sees it: the server's state plus the unacknowledged operations. */
export function projectMatch({ serverMatch, operations }) {
    return serverMatch && applyScoreOperations(serverMatch, operations).match;
}

export function discardOperations(state, reason) {
    return { ...state, operations: [], discarded: { count: state.operations.length, reason } };
}

// A callable's response and a snapshot can arrive in either order.
function isOlderState(match, knownMatch) {
    return (
        match.lastAppliedSeq < knownMatch.lastAppliedSeq ||
        (isMatchActive(match) && !isMatchActive(knownMatch))
    );
}

/** Takes in a server state: drops the operations that it contains, and discards those that it rules out. */
export function reconcileQueue(state, match) {
    if (match.id !== state.serverMatch?.id) {
        return match.status === "live" ? { ...EMPTY_QUEUE_STATE, serverMatch: match } : state;
    }
    if (isOlderState(match, state.serverMatch)) {
        return state;
    }
    const operations = state.operations.filter((operation) => !isOperationApplied(match, operation));
    const reconciledState = { ...state, serverMatch: match, operations };
    const { rejectionReason } = applyScoreOperations(match, operations);
    return rejectionReason ? discardOperations(reconciledState, rejectionReason) : reconciledState;
}
