export const MATCH_SIDES = ["a", "b"];

export function getOtherSide(side) {
    return side === "a" ? "b" : "a";
}

/** Returns a side's player name, or a placeholder such as "Winner of W1-4" or "Bye". */
export function getSideText(t, match, side) {
    const source = match[`${side}Source`];
    return match[`${side}Name`] ?? t(`bracket.sources.${source.type}`, { slot: source.slot });
}

/** Summarises a match in one line: "Mei 4–2 Leo", a walkover, or "Mei vs Winner of W1-4". */
export function formatMatchSummary(t, match) {
    if (match.status !== "finished") {
        return t("bracket.match.versus", {
            aName: getSideText(t, match, "a"),
            bName: getSideText(t, match, "b"),
        });
    }
    if (match.aScore === null) {
        return t("bracket.match.walkover", {
            winnerName: match[`${match.winner}Name`],
            loserName: match[`${getOtherSide(match.winner)}Name`],
        });
    }
    return `${match.aName} ${match.aScore}–${match.bScore} ${match.bName}`;
}

export function formatStageName(t, stage, number) {
    return t(`bracket.stages.${stage}`, { number });
}

/** Returns "W1-2 · Round 1". */
export function formatMatchTitle(t, { slot, stage, roundNumber }) {
    return `${slot} · ${formatStageName(t, stage, roundNumber)}`;
}
