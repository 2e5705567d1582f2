import { createBracketMatch } from "./deriveBracket.js";
import { replayResults } from "./replayResults.js";

/**
 * Replays `results` on a `structure` from buildBracketStructure, for a caller that needs only a few matches.
 *
 * @returns {Function} `(slot) => match`, with the fields that deriveBracket gives, or undefined for an unknown slot.
 */
export function createMatchLookup(structure, playerNames, results) {
    const { resultsByNode } = replayResults(structure, results);
    return function getMatch(slot) {
        const node = structure.nodesBySlot.get(slot);
        return node && createBracketMatch(node, resultsByNode, playerNames);
    };
}
