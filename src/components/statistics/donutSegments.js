import { FINISH_TYPES, sumFinishCounts } from "@spinward/domain";

const MIN_SEGMENT_LENGTH = 1;

/**
 * Lays the finish types that occur along a circle of `circumference`, clockwise and `gapLength` apart.
 * Returns `{ type, offset, length }` for each.
 */
export function buildDonutSegments(finishCounts, { circumference, gapLength }) {
    const totalCount = sumFinishCounts(finishCounts);
    const types = FINISH_TYPES.filter((type) => finishCounts[type] > 0);
    const appliedGapLength = types.length > 1 ? gapLength : 0;
    const sharedLength = circumference - types.length * (appliedGapLength + MIN_SEGMENT_LENGTH);
    let nextOffset = 0;
    return types.map((type) => {
        const length = MIN_SEGMENT_LENGTH + (sharedLength * finishCounts[type]) / totalCount;
        const offset = nextOffset;
        nextOffset += length + appliedGapLength;
        return { type, offset, length };
    });
}
