import {
    buildLiveMatch,
    buildRecordOperation,
    buildRecordOperations,
    buildUndoOperation,
    MATCH_START_TIME,
} from "../../../tests/support/matchBuilders.js";
import { LIVE_MATCH_TIMEOUT_MS, MAX_SCORE_OPERATION_COUNT } from "./limits.js";
import { applyScoreOperations, getScoreTimeline, receiveScoreOperations } from "./scoring.js";
import { getPlayerPoints } from "./selectors.js";

const WINNING_OPERATIONS = buildRecordOperations([
    ["host", "extreme"],
    ["host", "burst"],
]);

test.each([
    ["spin", 1],
    ["over", 2],
    ["burst", 2],
    ["extreme", 3],
])("a %s finish scores %i", (type, expectedPoints) => {
    const { match } = applyScoreOperations(buildLiveMatch(), [buildRecordOperation(1, "guest", type)]);

    expect(getPlayerPoints(match, "guest")).toBe(expectedPoints);
});

test("passing the target wins the match", () => {
    const { match } = applyScoreOperations(buildLiveMatch(), WINNING_OPERATIONS);

    expect(match).toMatchObject({ status: "finished", winnerId: "host" });
});

test("a repeated operation is acknowledged on a finished match", () => {
    const { match } = applyScoreOperations(buildLiveMatch(), WINNING_OPERATIONS);

    expect(applyScoreOperations(match, WINNING_OPERATIONS)).toEqual({ match, rejectionReason: null });
});

test.each([
    ["a finish", buildRecordOperation(3, "guest", "spin")],
    ["an undo", buildUndoOperation(3, 2)],
])("%s after the deciding finish is rejected, and the win stands", (description, operation) => {
    const result = applyScoreOperations(buildLiveMatch(), [...WINNING_OPERATIONS, operation]);

    expect(result).toMatchObject({ rejectionReason: "match-finished", match: { lastAppliedSeq: 2 } });
});

test.each([
    ["a gap", buildRecordOperation(4, "host", "spin"), "sequence-conflict"],
    ["another ID for a used seq", buildRecordOperation(2, "host", "spin"), "sequence-conflict"],
    ["an undo of an earlier event", buildUndoOperation(3, 1), "sequence-conflict"],
    ["a scorer outside the match", buildRecordOperation(3, "stranger", "spin"), "invalid-request"],
    [
        "a seq above the limit",
        buildRecordOperation(MAX_SCORE_OPERATION_COUNT + 1, "host", "spin"),
        "too-many-score-operations",
    ],
])("%s is rejected", (description, operation, expectedReason) => {
    const operations = buildRecordOperations([
        ["host", "spin"],
        ["guest", "spin"],
    ]);

    const { rejectionReason } = applyScoreOperations(buildLiveMatch(), [...operations, operation]);

    expect(rejectionReason).toBe(expectedReason);
});

test("only a new operation restarts the 30 minutes", () => {
    const request = { userId: "host", operations: [buildRecordOperation(1, "host", "spin")] };
    const { match } = receiveScoreOperations(buildLiveMatch(), { ...request, now: MATCH_START_TIME + 5 });

    const repeated = receiveScoreOperations(match, { ...request, now: MATCH_START_TIME + 9 });

    expect(repeated.match.expiresAt).toBe(MATCH_START_TIME + 5 + LIVE_MATCH_TIMEOUT_MS);
});

test("the timeline keeps an undone finish and leaves it out of the running score", () => {
    const { match } = applyScoreOperations(buildLiveMatch(), [
        buildRecordOperation(1, "host", "spin"),
        buildRecordOperation(2, "host", "burst"),
        buildUndoOperation(3, 2),
        buildRecordOperation(4, "guest", "over"),
    ]);

    expect(getScoreTimeline(match)).toMatchObject([
        { seq: 1, isUndone: false, hostPoints: 1, guestPoints: 0 },
        { seq: 2, isUndone: true, hostPoints: 1, guestPoints: 0 },
        { seq: 4, isUndone: false, hostPoints: 1, guestPoints: 2 },
    ]);
});
