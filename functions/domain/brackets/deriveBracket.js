import { getLoserSeed, getWinnerSeed, isNodeInPlay, replayResults, resolveSeed } from "./replayResults.js";
import { buildBracketStructure } from "./structure.js";

function getMatchStatus(node, result, aSeed, bSeed) {
    if (node.isBye) {
        return "bye";
    }
    if (result) {
        return "finished";
    }
    return aSeed !== null && bSeed !== null ? "ready" : "pending";
}

/** In a bye, the side that holds a player wins. */
function getByeWinner(aSeed, bSeed) {
    if (aSeed !== null) {
        return "a";
    }
    return bSeed !== null ? "b" : null;
}

export function createBracketMatch(node, resultsByNode, playerNames) {
    const result = resultsByNode.get(node);
    const aSeed = resolveSeed(node.aSource, resultsByNode);
    const bSeed = resolveSeed(node.bSource, resultsByNode);
    return {
        slot: node.slot,
        status: getMatchStatus(node, result, aSeed, bSeed),
        aSeed,
        bSeed,
        aName: aSeed === null ? null : playerNames[aSeed - 1],
        bName: bSeed === null ? null : playerNames[bSeed - 1],
        aScore: result?.aScore ?? null,
        bScore: result?.bScore ?? null,
        winner: node.isBye ? getByeWinner(aSeed, bSeed) : (result?.winner ?? null),
    };
}

/** Players eliminated in the same round share a rank. The list is sorted by rank. */
export function getBracketPlacements({ rounds, nodesBySlot }, resultsByNode) {
    const placements = [];
    const resetGame = nodesBySlot.get("GF2");
    const decidingNode = isNodeInPlay(resetGame, resultsByNode) ? resetGame : nodesBySlot.get("GF1");
    const decidingResult = resultsByNode.get(decidingNode);
    if (decidingResult) {
        placements.push({ seed: getWinnerSeed(decidingResult), rank: 1 });
        placements.push({ seed: getLoserSeed(decidingResult), rank: 2 });
    }

    let rank = 3;
    for (const { nodes } of rounds.filter((round) => round.section === "losers").reverse()) {
        for (const node of nodes) {
            const result = resultsByNode.get(node);
            if (result) {
                placements.push({ seed: getLoserSeed(result), rank });
            }
        }
        rank += nodes.length;
    }
    return placements;
}

/**
 * Builds a double-elimination bracket from its players and its log of results.
 *
 * @param {string[]} playerNames 4 to 256 names. Seed 1 is index 0.
 * @param {object[]} results `{ slot, aSeed, bSeed, aScore, bScore, winner }` in sequence order. `winner` is "a", "b",
 *   or null to clear the match; the scores are null for a walkover. A result is ignored when its slot is unknown or
 *   its seeds are not the match's players at that point in the log.
 * @returns {{ matches: object[], placements: { seed: number, rank: number }[] }} A match is
 *   `{ slot, status, aSeed, bSeed, aName, bName, aScore, bScore, winner }`, with `status` "pending", "ready",
 *   "finished" or "bye". GF2 is present only when it is needed.
 */
export function deriveBracket(playerNames, results) {
    const structure = buildBracketStructure(playerNames.length);
    const { resultsByNode } = replayResults(structure, results);
    const matches = [];
    for (const node of structure.nodesBySlot.values()) {
        if (isNodeInPlay(node, resultsByNode)) {
            matches.push(createBracketMatch(node, resultsByNode, playerNames));
        }
    }
    return { matches, placements: getBracketPlacements(structure, resultsByNode) };
}
