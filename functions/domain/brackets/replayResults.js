export function getWinnerSeed({ winner, aSeed, bSeed }) {
    return winner === "a" ? aSeed : bSeed;
}

export function getLoserSeed({ winner, aSeed, bSeed }) {
    return winner === "a" ? bSeed : aSeed;
}

/** Returns the seed that `source` provides, or null for a bye or an undecided side. */
export function resolveSeed(source, resultsByNode) {
    if (source.type === "seed") {
        return source.seed;
    }
    const result = resultsByNode.get(source.node);
    if (!result) {
        return null;
    }
    return source.type === "winner" ? getWinnerSeed(result) : getLoserSeed(result);
}

/** The reset game exists only after the losers' finalist, side b, has won GF1. */
export function isNodeInPlay(node, resultsByNode) {
    return node.slot !== "GF2" || resultsByNode.get(node.aSource.node)?.winner === "b";
}

function isApplicable(result, node, resultsByNode) {
    if (!node || !isNodeInPlay(node, resultsByNode)) {
        return false;
    }
    const aSeed = resolveSeed(node.aSource, resultsByNode);
    const bSeed = resolveSeed(node.bSource, resultsByNode);
    return aSeed !== null && bSeed !== null && aSeed === result.aSeed && bSeed === result.bSeed;
}

/** Removes every result that depends on `node`, at any depth, and returns their count. */
function clearDependentResults(node, resultsByNode) {
    let clearedCount = 0;
    for (const nextNode of node.nextNodes) {
        if (resultsByNode.delete(nextNode)) {
            clearedCount += 1 + clearDependentResults(nextNode, resultsByNode);
        }
    }
    return clearedCount;
}

/**
 * Applies the result log in order.
 *
 * @returns {{ resultsByNode: Map, changes: object[] }} The result that stands for each match, and one
 *   `{ result, previousResult, clearedCount }` for each result that was applied.
 */
export function replayResults({ nodesBySlot }, results) {
    const resultsByNode = new Map();
    const changes = [];
    for (const result of results) {
        const node = nodesBySlot.get(result.slot);
        if (!isApplicable(result, node, resultsByNode)) {
            continue;
        }
        const previousResult = resultsByNode.get(node) ?? null;
        const isWinnerChanged = previousResult !== null && previousResult.winner !== result.winner;
        const clearedCount = isWinnerChanged ? clearDependentResults(node, resultsByNode) : 0;
        if (result.winner) {
            resultsByNode.set(node, result);
        } else {
            resultsByNode.delete(node);
        }
        changes.push({ result, previousResult, clearedCount });
    }
    return { resultsByNode, changes };
}
