import { buildResult, createPlayerNames, playBracket } from "../../../dev/seed/bracketResults.js";
import { checkResultAgainstLog, findDependentMatches } from "./resultChanges.js";

const playerNames = createPlayerNames(4);
const [firstResult, secondResult, winnersFinalResult, losersResult] = playBracket(playerNames);
const reversedFirstResult = buildResult(firstResult, "b");

test("the dependents of a changed winner are the later matches of both players", () => {
    const results = [firstResult, secondResult, winnersFinalResult, losersResult];

    const dependents = findDependentMatches(playerNames, results, reversedFirstResult);

    expect(dependents.map(({ slot }) => slot)).toEqual(["W2-1", "L1-1"]);
});

test.each([
    ["another match was entered", [], [secondResult], firstResult, "appendable"],
    ["the same outcome was entered", [], [firstResult], firstResult, "already-applied"],
    ["another outcome was entered", [], [reversedFirstResult], firstResult, "match-changed"],
    [
        "a player was replaced",
        [firstResult, secondResult],
        [reversedFirstResult],
        losersResult,
        "match-changed",
    ],
    [
        "a dependent was added",
        [firstResult, secondResult],
        [losersResult],
        reversedFirstResult,
        "dependents-changed",
    ],
])("checking a result after %s", (_, seenResults, newerResults, newResult, expectedVerdict) => {
    const latestResults = [...seenResults, ...newerResults];

    expect(checkResultAgainstLog({ playerNames, seenResults, latestResults, newResult })).toBe(
        expectedVerdict,
    );
});
