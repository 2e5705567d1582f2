import { buildLiveMatch, buildStakingMatch, MATCH_START_TIME } from "../../../tests/support/matchBuilders.js";
import { expireOverdueMatch, isLeavingConcession } from "./ending.js";
import { HEARTBEAT_TIMEOUT_MS, LIVE_MATCH_TIMEOUT_MS } from "./limits.js";

const now = MATCH_START_TIME + 2 * HEARTBEAT_TIMEOUT_MS;

test.each([
    ["the guest while staking", buildStakingMatch(), "guest", null, false],
    ["the guest before the first point", buildLiveMatch(), "guest", now, false],
    ["the guest while the heartbeat is stale", buildLiveMatch(), "guest", MATCH_START_TIME, true],
    ["the guest when no heartbeat ever arrived", buildLiveMatch(), "guest", null, true],
    ["the host while the heartbeat is stale", buildLiveMatch(), "host", MATCH_START_TIME, false],
    ["the host after an undo to 0–0", buildLiveMatch({ lastAppliedSeq: 2 }), "host", now, true],
])("whether leaving concedes for %s", (description, match, userId, heartbeatAt, expected) => {
    expect(isLeavingConcession(match, { userId, heartbeatAt, now })).toBe(expected);
});

test.each([
    [LIVE_MATCH_TIMEOUT_MS - 1, "live"],
    [LIVE_MATCH_TIMEOUT_MS, "abandoned"],
])("after %i ms without an operation a match is %s", (elapsedMs, expectedStatus) => {
    expect(expireOverdueMatch(buildLiveMatch(), MATCH_START_TIME + elapsedMs).status).toBe(expectedStatus);
});
