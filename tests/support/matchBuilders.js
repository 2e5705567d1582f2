import { randomUUID } from "node:crypto";
import { addMatchGuest, beginMatch, buildWaitingMatch } from "@spinward/domain";

export const MATCH_START_TIME = Date.UTC(2027, 0, 1);

/** Builds a match between the users "host" and "guest", in which both have confirmed a stake of 20. */
export function buildStakingMatch(fields) {
    const now = MATCH_START_TIME;
    const waitingMatch = buildWaitingMatch({ id: "match", code: "K7MX4PD", hostId: "host", now });
    return {
        ...addMatchGuest(waitingMatch, { userId: "guest", balance: 100, now }),
        hostStake: 20,
        guestStake: 20,
        hostConfirmed: true,
        guestConfirmed: true,
        ...fields,
    };
}

export function buildLiveMatch(fields) {
    const { match } = beginMatch(buildStakingMatch(), { stake: 20, targetPoints: 4, now: MATCH_START_TIME });
    return { ...match, ...fields };
}

export function buildRecordOperation(seq, scorerSideUserId, type) {
    return { operationId: randomUUID(), seq, operationType: "record", scorerSideUserId, type };
}

export function buildUndoOperation(seq, eventSeq) {
    return { operationId: randomUUID(), seq, operationType: "undo", eventSeq };
}

/** Builds the operations 1, 2, 3… for a list of `[scorerSideUserId, type]`. */
export function buildRecordOperations(finishes) {
    return finishes.map(([userId, type], index) => buildRecordOperation(index + 1, userId, type));
}
