import { createBracketMatch, getBracketPlacements } from "./deriveBracket.js";
import { getLoserSeed, isNodeInPlay, replayResults } from "./replayResults.js";
import { buildBracketStructure } from "./structure.js";

export const BRACKET_SECTIONS = ["winners", "losers", "final"];

// By section, the named stages from the last round backwards. Earlier rounds go by number.
const NAMED_STAGES = {
    winners: ["winnersFinal", "semiFinals", "quarterFinals"],
    losers: ["losersFinal", "losersSemiFinal"],
    final: ["resetGame", "grandFinal"],
};

function getStage({ section, number }, rounds) {
    const laterRoundCount = rounds.filter((round) => round.section === section).length - number;
    const isFirstRound = number === 1 && section !== "final";
    return (!isFirstRound && NAMED_STAGES[section][laterRoundCount]) || `${section}Round`;
}

/** Orders rounds as an event plays them: W1, L1, W2, L2, L3, W3, L4, L5… */
function getPlayOrder({ section, number }) {
    if (section === "winners") {
        return number === 1 ? 0 : 2 * number - 2.5;
    }
    return section === "losers" ? number : Number.MAX_SAFE_INTEGER;
}

function describeSource({ type, node }) {
    return { type, slot: node?.slot ?? null };
}

/**
 * Derives everything that a screen or page shows of a bracket.
 *
 * @returns {object} `rounds` (`{ section, number, stage, matches }`), `matches` and `readyMatches` in playing order,
 *   `placements` with names, `changes` (see replayResults), `playedCount` and `matchCount`. A match has the fields
 *   that deriveBracket gives, its round's `section`, `roundNumber` and `stage`, and `aSource` and `bSource`
 *   (`{ type, slot }`), which say where a side's player comes from.
 */
export function describeBracket(playerNames, results) {
    const structure = buildBracketStructure(playerNames.length);
    const { resultsByNode, changes } = replayResults(structure, results);
    const rounds = structure.rounds
        .filter(({ nodes }) => isNodeInPlay(nodes[0], resultsByNode))
        .map((round) => {
            const { section, number } = round;
            const stage = getStage(round, structure.rounds);
            const matches = round.nodes.map((node) =>
                Object.assign(createBracketMatch(node, resultsByNode, playerNames), {
                    section,
                    roundNumber: number,
                    stage,
                    aSource: describeSource(node.aSource),
                    bSource: describeSource(node.bSource),
                }),
            );
            return { section, number, stage, matches };
        });
    const matches = [...rounds]
        .sort((first, second) => getPlayOrder(first) - getPlayOrder(second))
        .flatMap((round) => round.matches);
    return {
        rounds,
        matches,
        readyMatches: matches.filter((match) => match.status === "ready"),
        placements: getBracketPlacements(structure, resultsByNode).map(({ seed, rank }) => ({
            seed,
            rank,
            name: playerNames[seed - 1],
        })),
        changes,
        playedCount: resultsByNode.size,
        matchCount: matches.filter((match) => match.status !== "bye").length,
    };
}

/** Returns one player's record, and either their next match or their final rank, from describeBracket's output. */
export function getBracketPlayerProgress({ matches, placements }, seed) {
    const ownMatches = matches.filter(
        (match) => match.status !== "bye" && (match.aSeed === seed || match.bSeed === seed),
    );
    const finishedMatches = ownMatches.filter((match) => match.status === "finished");
    const lossCount = finishedMatches.filter((match) => getLoserSeed(match) === seed).length;
    return {
        finishedMatches,
        winCount: finishedMatches.length - lossCount,
        lossCount,
        nextMatch: ownMatches.find((match) => match.status !== "finished") ?? null,
        rank: placements.find((placement) => placement.seed === seed)?.rank ?? null,
    };
}
