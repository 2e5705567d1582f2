import { buildStakingMatch, MATCH_START_TIME } from "../../../tests/support/matchBuilders.js";
import { STAKING_TIMEOUT_MS } from "./limits.js";
import { beginMatch, changeMatchTarget, confirmPlayerStake, retractPlayerStake } from "./lobby.js";
import { createStakeFormSchema } from "./schemas.js";

const now = MATCH_START_TIME + 1000;

test("a changed target clears both confirmations", () => {
    const { match } = changeMatchTarget(buildStakingMatch(), { targetPoints: 7, now });

    expect(match).toMatchObject({ targetPoints: 7, hostConfirmed: false, guestConfirmed: false });
});

test("choosing the current target keeps the confirmations", () => {
    const { match } = changeMatchTarget(buildStakingMatch(), { targetPoints: 4, now });

    expect(match).toMatchObject({ hostConfirmed: true, guestConfirmed: true });
});

test("a retracted stake clears only that player's confirmation", () => {
    const { match } = retractPlayerStake(buildStakingMatch(), { userId: "guest", now });

    expect(match).toMatchObject({ hostConfirmed: true, guestConfirmed: false });
});

test("a confirmation restarts the staking timeout", () => {
    const request = { userId: "host", stake: 5, targetPoints: 4, balance: 5, now };

    expect(confirmPlayerStake(buildStakingMatch(), request).match.expiresAt).toBe(now + STAKING_TIMEOUT_MS);
});

test("a confirmation for another target is rejected", () => {
    const request = { userId: "host", stake: 5, targetPoints: 3, balance: 100, now };

    expect(confirmPlayerStake(buildStakingMatch(), request).rejectionReason).toBe("terms-changed");
});

test.each([
    [{ guestConfirmed: false }, "stakes-unconfirmed"],
    [{ guestStake: 30 }, "stakes-unequal"],
    [{ hostStake: 30, guestStake: 30 }, "terms-changed"],
    [{ targetPoints: 5 }, "terms-changed"],
    [{ status: "abandoned" }, "match-abandoned"],
])("starting at stake 20 and target 4 with %j gives %s", (fields, expectedReason) => {
    const result = beginMatch(buildStakingMatch(fields), { stake: 20, targetPoints: 4, now });

    expect(result.rejectionReason).toBe(expectedReason);
});

test.each([
    [0, "number-too-small:1"],
    [101, "stake-above-balance"],
    [1.5, "integer-required"],
    [NaN, "integer-required"],
])("with a balance of 100, the stake %d gives %s", (stake, expectedReason) => {
    expect(createStakeFormSchema(100).safeParse({ stake }).error.issues[0].message).toBe(expectedReason);
});
