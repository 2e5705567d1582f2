import { deriveBracket } from "./deriveBracket.js";

const OUTCOME_FIELDS = ["slot", "aSeed", "bSeed", "aScore", "bScore", "winner"];

/** Compares the players and the outcome of two matches or results. */
export function hasSameBracketOutcome(first, second) {
    return OUTCOME_FIELDS.every((field) => first?.[field] === second?.[field]);
}

function findMatch(playerNames, results, slot) {
    return deriveBracket(playerNames, results).matches.find((match) => match.slot === slot);
}

/** Returns the other finished matches whose results appending `newResult` to `results` would clear. */
export function findDependentMatches(playerNames, results, newResult) {
    const getFinishedMatches = (log) =>
        deriveBracket(playerNames, log).matches.filter(
            (match) => match.status === "finished" && match.slot !== newResult.slot,
        );
    const keptSlots = new Set(getFinishedMatches([...results, newResult]).map((match) => match.slot));
    return getFinishedMatches(results).filter((match) => !keptSlots.has(match.slot));
}

/**
 * Decides whether `newResult`, which an editor entered while seeing `seenResults`, may follow `latestResults`.
 *
 * @returns {string} "appendable"; "already-applied" when the match has this outcome now; "match-changed" when its
 *   players or outcome changed meanwhile; "dependents-changed" when it would clear other results than the editor saw.
 */
export function checkResultAgainstLog({ playerNames, seenResults, latestResults, newResult }) {
    const latestMatch = findMatch(playerNames, latestResults, newResult.slot);
    if (hasSameBracketOutcome(latestMatch, newResult)) {
        return "already-applied";
    }
    if (!hasSameBracketOutcome(latestMatch, findMatch(playerNames, seenResults, newResult.slot))) {
        return "match-changed";
    }
    const seenDependents = findDependentMatches(playerNames, seenResults, newResult);
    const latestDependents = findDependentMatches(playerNames, latestResults, newResult);
    const areDependentsUnchanged =
        seenDependents.length === latestDependents.length &&
        seenDependents.every((match, index) => hasSameBracketOutcome(match, latestDependents[index]));
    return areDependentsUnchanged ? "appendable" : "dependents-changed";
}
