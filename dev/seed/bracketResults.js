import { deriveBracket } from "@spinward/domain";

export function createPlayerNames(playerCount) {
    return Array.from({ length: playerCount }, (_, index) => `Player ${index + 1}`);
}

/** Builds the result in which side `winner` takes `match` by 4 to `loserScore`. */
export function buildResult({ slot, aSeed, bSeed }, winner, loserScore = 2) {
    const [aScore, bScore] = winner === "a" ? [4, loserScore] : [loserScore, 4];
    return { slot, aSeed, bSeed, aScore, bScore, winner };
}

export function chooseHigherSeed({ aSeed, bSeed }) {
    return aSeed < bSeed ? "a" : "b";
}

/** Plays a bracket to its end and returns the result log. `chooseWinner(match)` returns "a" or "b". */
export function playBracket(playerNames, chooseWinner = chooseHigherSeed) {
    const results = [];
    for (;;) {
        const readyMatches = deriveBracket(playerNames, results).matches.filter(
            ({ status }) => status === "ready",
        );
        if (readyMatches.length === 0) {
            return results;
        }
        readyMatches.forEach((match) =>
            results.push(buildResult(match, chooseWinner(match), results.length % 4)),
        );
    }
}
