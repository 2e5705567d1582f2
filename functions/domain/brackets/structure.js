const BYE_SOURCE = { type: "bye" };

/**
 * By padded size, one mask for each winners round from the second. The loser of match `index` enters the losers
 * bracket at `index ^ mask`. The masks put the first possible rematch as late as possible.
 */
const DROP_MASKS = {
    4: [0],
    8: [1, 0],
    16: [3, 0, 0],
    32: [3, 3, 0, 0],
    64: [15, 5, 1, 1, 0],
    128: [15, 15, 5, 0, 1, 0],
    256: [31, 11, 15, 5, 0, 1, 0],
};

/** Returns the number of first-round sides: `playerCount` rounded up to a power of 2. */
export function getPaddedBracketSize(playerCount) {
    return 2 ** Math.ceil(Math.log2(playerCount));
}

/** Returns the seeds in first-round order. For `paddedSize` 8: 1, 8, 4, 5, 2, 7, 3, 6. */
function getSeedOrder(paddedSize) {
    let seeds = [1];
    while (seeds.length < paddedSize) {
        const seedSum = 2 * seeds.length + 1;
        const nextSeeds = [];
        seeds.forEach((seed) => nextSeeds.push(seed, seedSum - seed));
        seeds = nextSeeds;
    }
    return seeds;
}

function createNode(slot, aSource, bSource) {
    return { slot, aSource, bSource, isBye: aSource === BYE_SOURCE || bSource === BYE_SOURCE, nextNodes: [] };
}

// Byes depend only on the player count, so a source skips them here and replaying results never meets one.
function getWinnerSource(node) {
    if (node.isBye) {
        return node.aSource === BYE_SOURCE ? node.bSource : node.aSource;
    }
    return { type: "winner", node };
}

function getLoserSource(node) {
    return node.isBye ? BYE_SOURCE : { type: "loser", node };
}

/** Builds a round whose match `index` has the sides `getSources(index)`. */
function createRound(section, number, matchCount, getSources) {
    const prefix = section === "winners" ? `W${number}-` : `L${number}-`;
    const nodes = [];
    for (let index = 0; index < matchCount; index += 1) {
        const [aSource, bSource] = getSources(index);
        nodes.push(createNode(prefix + (index + 1), aSource, bSource));
    }
    return { section, number, nodes };
}

/** Builds a round in which neighbouring `sources` meet. */
function createPairedRound(section, number, sources) {
    return createRound(section, number, sources.length / 2, (index) => [
        sources[2 * index],
        sources[2 * index + 1],
    ]);
}

function createFinalRounds(winnersFinal, losersFinal) {
    const grandFinal = createNode("GF1", getWinnerSource(winnersFinal), getWinnerSource(losersFinal));
    const resetGame = createNode("GF2", getLoserSource(grandFinal), getWinnerSource(grandFinal));
    return [
        { section: "final", number: 1, nodes: [grandFinal] },
        { section: "final", number: 2, nodes: [resetGame] },
    ];
}

/**
 * Builds the match graph of a double-elimination bracket, which depends only on `playerCount`.
 *
 * A node is `{ slot, aSource, bSource, isBye, nextNodes }`. A source is `{ type: "seed", seed }`,
 * `{ type: "bye" }` or `{ type: "winner" | "loser", node }`. `nextNodes` are the matches that a node's players enter.
 *
 * @returns {{ rounds: object[], nodesBySlot: Map }} Rounds `{ section, number, nodes }`: winners, losers, then final.
 * @throws {RangeError} When `playerCount` is outside 4 to 256.
 */
export function buildBracketStructure(playerCount) {
    const paddedSize = getPaddedBracketSize(playerCount);
    if (playerCount < 4 || !(paddedSize in DROP_MASKS)) {
        throw new RangeError(`playerCount must be from 4 to 256, but is ${playerCount}.`);
    }
    const seedSources = getSeedOrder(paddedSize).map((seed) =>
        seed <= playerCount ? { type: "seed", seed } : BYE_SOURCE,
    );
    const winnersRounds = [];
    const losersRounds = [];
    const addPairedRound = (rounds, section, sources) =>
        rounds.push(createPairedRound(section, rounds.length + 1, sources));
    const getLastNodes = (rounds) => rounds[rounds.length - 1].nodes;

    addPairedRound(winnersRounds, "winners", seedSources);
    let losersSources = getLastNodes(winnersRounds).map(getLoserSource);
    for (const mask of DROP_MASKS[paddedSize]) {
        addPairedRound(losersRounds, "losers", losersSources);
        addPairedRound(winnersRounds, "winners", getLastNodes(winnersRounds).map(getWinnerSource));
        const winnersNodes = getLastNodes(winnersRounds);
        const losersNodes = getLastNodes(losersRounds);
        losersRounds.push(
            createRound("losers", losersRounds.length + 1, losersNodes.length, (index) => [
                getLoserSource(winnersNodes[index ^ mask]),
                getWinnerSource(losersNodes[index]),
            ]),
        );
        losersSources = getLastNodes(losersRounds).map(getWinnerSource);
    }

    const finalRounds = createFinalRounds(getLastNodes(winnersRounds)[0], getLastNodes(losersRounds)[0]);
    const rounds = [...winnersRounds, ...losersRounds, ...finalRounds];
    const nodesBySlot = new Map();
    for (const { nodes } of rounds) {
        for (const node of nodes) {
            nodesBySlot.set(node.slot, node);
            node.aSource.node?.nextNodes.push(node);
            node.bSource.node?.nextNodes.push(node);
        }
    }
    return { rounds, nodesBySlot };
}
