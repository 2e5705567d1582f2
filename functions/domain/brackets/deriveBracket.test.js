import fc from "fast-check";

import { buildResult, createPlayerNames, playBracket } from "../../../dev/seed/bracketResults.js";
import { deriveBracket } from "./deriveBracket.js";

const ALL_PLAYER_COUNTS = Array.from({ length: 253 }, (_, index) => index + 4);

function findMatch(playerNames, results, slot) {
    return deriveBracket(playerNames, results).matches.find((match) => match.slot === slot);
}

/** Builds a log from `[slot, winner]` pairs. */
function enterResults(playerNames, outcomes) {
    return outcomes.reduce(
        (results, [slot, winner]) => [...results, buildResult(findMatch(playerNames, results, slot), winner)],
        [],
    );
}

function getFinishedSlots(playerNames, results) {
    const { matches } = deriveBracket(playerNames, results);
    return matches.filter(({ status }) => status === "finished").map(({ slot }) => slot);
}

function playRandomBracket(playerNames, seed) {
    const winners = fc.sample(fc.constantFrom("a", "b"), {
        seed,
        numRuns: 2 * playerNames.length,
        unbiased: true,
    });
    return playBracket(playerNames, () => winners.pop());
}

/** Finds dependents without the match graph: a later result depends on one that a tainted player entered. */
function findDependentSlots(results, changedIndex) {
    const taintedSeeds = new Set([results[changedIndex].aSeed, results[changedIndex].bSeed]);
    const dependentSlots = new Set();
    for (const { slot, aSeed, bSeed } of results.slice(changedIndex + 1)) {
        if (taintedSeeds.has(aSeed) || taintedSeeds.has(bSeed)) {
            dependentSlots.add(slot);
            taintedSeeds.add(aSeed).add(bSeed);
        }
    }
    return dependentSlots;
}

describe("every size from 4 to 256, with random winners", () => {
    const events = ALL_PLAYER_COUNTS.map((playerCount) => {
        const playerNames = createPlayerNames(playerCount);
        return { playerCount, playerNames, results: playRandomBracket(playerNames, playerCount) };
    });

    test("plays 2n-2 matches, or 2n-1 with the reset game", () => {
        for (const { playerCount, playerNames, results } of events) {
            const hasReset = results.find(({ slot }) => slot === "GF1").winner === "b";

            expect(getFinishedSlots(playerNames, results)).toHaveLength(2 * playerCount - (hasReset ? 1 : 2));
        }
    });

    test("everyone but the champion loses exactly twice", () => {
        for (const { playerNames, results } of events) {
            const lossCounts = playerNames.map(() => 0);
            results.forEach(
                ({ winner, aSeed, bSeed }) => (lossCounts[(winner === "a" ? bSeed : aSeed) - 1] += 1),
            );

            const [champion] = deriveBracket(playerNames, results).placements;
            const [championLossCount] = lossCounts.splice(champion.seed - 1, 1);

            expect(championLossCount).toBeLessThan(2);
            expect(new Set(lossCounts)).toEqual(new Set([2]));
        }
    });

    test("each player is placed once, one rank below the number of players ahead", () => {
        for (const { playerCount, playerNames, results } of events) {
            const { placements } = deriveBracket(playerNames, results);
            const ranks = placements.map(({ rank }) => rank);

            expect(new Set(placements.map(({ seed }) => seed)).size).toBe(playerCount);
            expect(ranks).toEqual(ranks.map((rank) => ranks.indexOf(rank) + 1));
        }
    });

    test("changing or clearing a winner clears exactly its dependents", () => {
        for (const { playerCount, playerNames, results } of events) {
            const indexes = fc.nat(results.length - 1);
            const property = fc.property(indexes, fc.boolean(), (changedIndex, isCleared) => {
                const changed = results[changedIndex];
                const correction = isCleared
                    ? { ...changed, aScore: null, bScore: null, winner: null }
                    : buildResult(changed, changed.winner === "a" ? "b" : "a");
                const dependentSlots = findDependentSlots(results, changedIndex);

                const finishedSlots = getFinishedSlots(playerNames, [...results, correction]);

                const expectedSlots = results
                    .map(({ slot }) => slot)
                    .filter((slot) => !dependentSlots.has(slot) && !(isCleared && slot === changed.slot));
                expect(finishedSlots.sort().join()).toBe(expectedSlots.sort().join());
            });
            fc.assert(property, { seed: playerCount, numRuns: 4 });
        }
    });
});

describe("seeding", () => {
    test("8 players meet as 1-8, 4-5, 2-7, 3-6", () => {
        const firstRound = deriveBracket(createPlayerNames(8), []).matches.slice(0, 4);

        expect(firstRound.map(({ aSeed, bSeed }) => `${aSeed}-${bSeed}`)).toEqual([
            "1-8",
            "4-5",
            "2-7",
            "3-6",
        ]);
    });

    test("5 players pad to 8, and the byes advance the top 3 seeds", () => {
        const { matches } = deriveBracket(createPlayerNames(5), []);

        const firstRound = matches.filter(({ slot }) => slot.startsWith("W1-"));
        expect(firstRound.map(({ status }) => status)).toEqual(["bye", "ready", "bye", "bye"]);
        expect(matches.filter(({ slot }) => slot.startsWith("W2-"))).toMatchObject([
            { status: "pending", aSeed: 1, bSeed: null },
            { status: "ready", aSeed: 2, bSeed: 3 },
        ]);
    });

    test.each([3, 257])("%i players are refused", (playerCount) => {
        expect(() => deriveBracket(createPlayerNames(playerCount), [])).toThrow(RangeError);
    });

    test.each([
        [8, 3],
        [16, 4],
        [32, 5],
        [64, 7],
        [128, 8],
        [256, 9],
    ])("%i players have no rematch before L%i", (playerCount, earliestRound) => {
        const rematchRounds = Array.from({ length: 20 }, (_, seed) => {
            const results = playRandomBracket(createPlayerNames(playerCount), seed);
            const pairs = results.map(({ aSeed, bSeed }) => [aSeed, bSeed].sort().join());
            return results
                .filter(({ slot }, index) => slot.startsWith("L") && pairs.indexOf(pairs[index]) < index)
                .map(({ slot }) => Number.parseInt(slot.slice(1), 10));
        }).flat();

        expect(Math.min(...rematchRounds)).toBeGreaterThanOrEqual(earliestRound);
    });
});

describe("byes in the losers bracket", () => {
    test("with 7 players, the loser of 4 against 5 passes the bye in L1 and waits in L2", () => {
        const playerNames = createPlayerNames(7);

        const results = enterResults(playerNames, [["W1-2", "a"]]);

        expect(findMatch(playerNames, results, "L1-1")).toMatchObject({
            status: "bye",
            bSeed: 5,
            winner: "b",
        });
        expect(findMatch(playerNames, results, "L2-1")).toMatchObject({ status: "pending", bSeed: 5 });
    });

    test("with 5 players and no results, L2-1 is pending", () => {
        expect(findMatch(createPlayerNames(5), [], "L2-1").status).toBe("pending");
    });
});

describe("grand final", () => {
    const playerNames = createPlayerNames(4);
    const earlierOutcomes = ["W1-1", "W1-2", "W2-1", "L1-1", "L2-1"].map((slot) => [slot, "a"]);

    test("the winners' finalist wins the bracket with GF1", () => {
        const results = enterResults(playerNames, [...earlierOutcomes, ["GF1", "a"]]);

        expect(findMatch(playerNames, results, "GF2")).toBeUndefined();
        expect(deriveBracket(playerNames, results).placements[0]).toEqual({ seed: 1, rank: 1 });
    });

    test("the losers' finalist forces GF2, and ranks 1 and 2 stay open", () => {
        const results = enterResults(playerNames, [...earlierOutcomes, ["GF1", "b"]]);

        expect(findMatch(playerNames, results, "GF2")).toMatchObject({ status: "ready", aSeed: 1, bSeed: 2 });
        expect(deriveBracket(playerNames, results).placements.map(({ rank }) => rank)).toEqual([3, 4]);
    });

    test("a result for GF2 is ignored when no reset is needed", () => {
        const results = enterResults(playerNames, [...earlierOutcomes, ["GF1", "a"]]);
        const resetResult = buildResult({ slot: "GF2", aSeed: 2, bSeed: 1 }, "a");

        expect(deriveBracket(playerNames, [...results, resetResult])).toEqual(
            deriveBracket(playerNames, results),
        );
    });
});

describe("the result log", () => {
    const playerNames = createPlayerNames(16);
    const results = playBracket(playerNames);

    test("placements are shared by round of elimination", () => {
        const ranks = deriveBracket(playerNames, results).placements.map(({ rank }) => rank);

        expect(ranks).toEqual([1, 2, 3, 4, 5, 5, 7, 7, 9, 9, 9, 9, 13, 13, 13, 13]);
    });

    test("changing the winner of W1-1 in a finished bracket clears results down to the grand final", () => {
        const finishedSlots = getFinishedSlots(playerNames, [...results, buildResult(results[0], "b")]);

        expect(finishedSlots.join(" ")).toBe(
            "W1-1 W1-2 W1-3 W1-4 W1-5 W1-6 W1-7 W1-8 W2-2 W2-3 W2-4 W3-2 L1-2 L1-3 L1-4 L2-2 L2-3",
        );
    });

    test("correcting only a score clears nothing", () => {
        const correctedLog = [...results, buildResult(results[0], "a", 3)];

        expect(findMatch(playerNames, correctedLog, "W1-1").bScore).toBe(3);
        expect(getFinishedSlots(playerNames, correctedLog)).toHaveLength(30);
    });

    test("restoring a winner does not restore cleared results", () => {
        const log = [...results, buildResult(results[0], "b"), results[0]];

        expect(findMatch(playerNames, log, "W2-1")).toMatchObject({ status: "ready", winner: null });
    });

    test("a walkover advances its winner without a score", () => {
        const log = [{ ...results[0], aScore: null, bScore: null, winner: "b" }];

        expect(findMatch(playerNames, log, "W1-1")).toMatchObject({ status: "finished", aScore: null });
        expect(findMatch(playerNames, log, "W2-1").aSeed).toBe(16);
    });

    test.each([
        ["an unknown slot", { slot: "W9-1" }],
        ["other seeds", { bSeed: 15 }],
        ["swapped seeds", { aSeed: 16, bSeed: 1 }],
        ["an undecided match", { slot: "W2-1", aSeed: null, bSeed: null }],
    ])("a result for %s is ignored", (_, fields) => {
        expect(getFinishedSlots(playerNames, [{ ...results[0], ...fields }])).toEqual([]);
    });

    test("a rename keeps the result", () => {
        const renamedPlayers = ["Mei", ...playerNames.slice(1)];

        expect(findMatch(renamedPlayers, [results[0]], "W1-1")).toMatchObject({ aName: "Mei", winner: "a" });
    });

    test("two players with one name stay distinct", () => {
        const equalNames = ["小明", "小明", "A", "B"];

        const log = enterResults(equalNames, [
            ["W1-1", "a"],
            ["W1-2", "b"],
        ]);

        expect(findMatch(equalNames, log, "W2-1")).toMatchObject({ aSeed: 1, aName: "小明", bName: "A" });
        expect(findMatch(equalNames, log, "L1-1")).toMatchObject({ aName: "B", bSeed: 2, bName: "小明" });
    });
});
