import { getWriteRestriction } from "./writeLimits.js";

const NOW = 1_000_000;

test.each([
    ["an unrestricted account", { suspendedAt: null, writeBlockedUntil: null }, null],
    ["an elapsed block", { suspendedAt: null, writeBlockedUntil: NOW }, null],
    [
        "a block, in whole minutes",
        { suspendedAt: null, writeBlockedUntil: NOW + 61_000 },
        { reason: "rate-limited", minutes: 2 },
    ],
    ["a suspension", { suspendedAt: 1, writeBlockedUntil: NOW + 1 }, { reason: "account-suspended" }],
])("getWriteRestriction describes %s", (_description, account, expectedRestriction) => {
    expect(getWriteRestriction(account, NOW)).toEqual(expectedRestriction);
});
