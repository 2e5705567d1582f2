export const CARD_WIDTH = 164;
export const CARD_HEADER_HEIGHT = 22;
export const CARD_BODY_HEIGHT = 72;
export const COLUMN_GAP = 30;
export const COLUMN_PITCH = CARD_WIDTH + COLUMN_GAP;
export const GRID_MARGIN = 16;

const ROW_PITCH = 112;
const CARD_HEIGHT = CARD_HEADER_HEIGHT + CARD_BODY_HEIGHT;

/** Returns the rounds that a section shows. The final section starts with the two matches that lead to it. */
export function getSectionRounds(rounds, section) {
    const getRounds = (name) => rounds.filter((round) => round.section === name);
    if (section !== "final") {
        return getRounds(section);
    }
    const matches = ["winners", "losers"].map((name) => getRounds(name).pop().matches[0]);
    return [{ stage: "qualifyingFinals", matches }, ...getRounds("final")];
}

/**
 * Positions a section's matches, in unscaled points.
 *
 * @returns {{ width: number, height: number, cells: object[] }} A cell is `{ match, left, top, lineY, nextLineY }`.
 *   Its connector leaves the card at `lineY` and enters the next match at `nextLineY`, which is null in the last round.
 */
export function layOutGrid(sectionRounds) {
    const height = sectionRounds[0].matches.length * ROW_PITCH;
    const getTop = (index, matchCount) => ((index + 0.5) * height) / matchCount - CARD_HEIGHT / 2;
    const getLineY = (index, matchCount) =>
        getTop(index, matchCount) + CARD_HEADER_HEIGHT + CARD_BODY_HEIGHT / 2;

    const cells = sectionRounds.flatMap(({ matches }, columnIndex) => {
        const nextCount = sectionRounds[columnIndex + 1]?.matches.length;
        return matches.map((match, index) => ({
            match,
            left: GRID_MARGIN + columnIndex * COLUMN_PITCH,
            top: getTop(index, matches.length),
            lineY: getLineY(index, matches.length),
            nextLineY: nextCount
                ? getLineY(Math.floor((index * nextCount) / matches.length), nextCount)
                : null,
        }));
    });
    return { width: 2 * GRID_MARGIN + sectionRounds.length * COLUMN_PITCH - COLUMN_GAP, height, cells };
}

export function findNearestCell(cells, point) {
    const getDistance = ({ left, lineY }) => Math.hypot(left + CARD_WIDTH / 2 - point.x, lineY - point.y);
    return cells.reduce((nearestCell, cell) =>
        getDistance(cell) < getDistance(nearestCell) ? cell : nearestCell,
    );
}

function intersects(bounds, left, top, right, bottom) {
    return right >= bounds.left && left <= bounds.right && bottom >= bounds.top && top <= bounds.bottom;
}

export function isCardInBounds({ left, top }, bounds) {
    return intersects(bounds, left, top, left + CARD_WIDTH, top + CARD_HEIGHT);
}

/** A late round's connector is long, so it can cross the bounds when neither of its cards does. */
export function isConnectorInBounds({ left, lineY, nextLineY }, bounds) {
    if (nextLineY === null) {
        return false;
    }
    const [top, bottom] = [Math.min(lineY, nextLineY), Math.max(lineY, nextLineY)];
    return intersects(bounds, left + CARD_WIDTH, top, left + COLUMN_PITCH, bottom);
}
