import { buildResult, createPlayerNames, playBracket } from "../../../dev/seed/bracketResults.js";
import { describeBracket, getBracketPlayerProgress } from "./describeBracket.js";

test("the match count leaves out byes", () => {
    expect(describeBracket(createPlayerNames(37), []).matchCount).toBe(72);
});

test("a placeholder names the nearest match that is played, skipping byes", () => {
    const { matches } = describeBracket(createPlayerNames(5), []);

    expect(matches.find(({ slot }) => slot === "L2-1").bSource).toEqual({ type: "loser", slot: "W1-2" });
});

test("rounds are named from the final backwards", () => {
    const stages = describeBracket(createPlayerNames(8), []).rounds.map(({ stage }) => stage);

    expect(stages.join(" ")).toBe(
        "winnersRound semiFinals winnersFinal losersRound losersRound losersSemiFinal losersFinal grandFinal",
    );
});

test("ready matches come in playing order", () => {
    const playerNames = createPlayerNames(8);

    const { readyMatches } = describeBracket(playerNames, playBracket(playerNames).slice(0, 4));

    expect(readyMatches.map(({ slot }) => slot)).toEqual(["L1-1", "L1-2", "W2-1", "W2-2"]);
});

test("a change records the result it replaced and how many it cleared", () => {
    const playerNames = createPlayerNames(4);
    const results = playBracket(playerNames);

    const { changes } = describeBracket(playerNames, [...results, buildResult(results[0], "b")]);

    expect(changes.at(-1)).toMatchObject({ previousResult: results[0], clearedCount: 4 });
});

describe("a player's progress", () => {
    const playerNames = createPlayerNames(5);
    const results = playBracket(playerNames);

    test("names the next match after a bye", () => {
        const progress = getBracketPlayerProgress(describeBracket(playerNames, []), 1);

        expect(progress).toMatchObject({ winCount: 0, rank: null, nextMatch: { slot: "W2-1" } });
    });

    test("has a rank and no next match after the second loss", () => {
        const progress = getBracketPlayerProgress(describeBracket(playerNames, results), 4);

        expect(progress).toMatchObject({ winCount: 1, lossCount: 2, rank: 4, nextMatch: null });
    });
});
