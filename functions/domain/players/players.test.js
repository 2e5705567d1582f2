import fc from "fast-check";

import { DAY_MS } from "../common/durations.js";
import { getNextCoinClaimTime } from "./coinClaim.js";
import { assignSharedRanks } from "./leaderboards.js";
import { getMostUsedFinishType, getTitleProgress } from "./statistics.js";

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

function rankScores(scores) {
    const rows = scores.map((score) => ({ score }));
    return assignSharedRanks(rows, ["score"]).map((row) => row.rank);
}

describe("assignSharedRanks", () => {
    test("equal values share a rank and the next rank is skipped", () => {
        expect(rankScores([50, 40, 40, 10])).toEqual([1, 2, 2, 4]);
    });

    test("a second field breaks a tie", () => {
        const rows = [
            { tokens: 150, wins: 4 },
            { tokens: 150, wins: 3 },
        ];

        expect(assignSharedRanks(rows, ["tokens", "wins"]).map((row) => row.rank)).toEqual([1, 2]);
    });

    test("every rank equals one plus the count of better rows, as the own-rank query computes it", () => {
        const property = fc.property(fc.array(fc.nat(6), { maxLength: 40 }), (scores) => {
            const sortedScores = [...scores].sort((first, second) => second - first);
            const expectedRanks = sortedScores.map(
                (score) => 1 + scores.filter((other) => other > score).length,
            );

            expect(rankScores(sortedScores)).toEqual(expectedRanks);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });
});

describe("getMostUsedFinishType", () => {
    test("is null without finishes", () => {
        expect(getMostUsedFinishType({ spin: 0, over: 0, burst: 0, extreme: 0 })).toBeNull();
    });

    test("is the most frequent type, whatever its points", () => {
        expect(getMostUsedFinishType({ spin: 5, over: 1, burst: 0, extreme: 4 })).toBe("spin");
    });

    test("prefers the higher-scoring type in a tie", () => {
        expect(getMostUsedFinishType({ spin: 3, over: 0, burst: 0, extreme: 3 })).toBe("extreme");
    });
});

describe("getTitleProgress", () => {
    test("measures the balance between the held title and the next", () => {
        expect(getTitleProgress({ titleLevel: 3, starCoins: 660 })).toMatchObject({
            nextTitle: { name: "champion" },
            missingCoins: 340,
            fraction: 0.32,
        });
    });

    test("keeps the held title when the balance falls below its threshold", () => {
        expect(getTitleProgress({ titleLevel: 3, starCoins: 40 })).toMatchObject({
            nextTitle: { name: "champion" },
            missingCoins: 960,
            fraction: 0,
        });
    });

    test("is complete at the highest title", () => {
        expect(getTitleProgress({ titleLevel: 5, starCoins: 0 })).toEqual({
            nextTitle: null,
            missingCoins: 0,
            fraction: 1,
        });
    });
});

test("the next coin claim is 24 hours after the last", () => {
    expect(getNextCoinClaimTime(5000)).toBe(5000 + DAY_MS);
});
