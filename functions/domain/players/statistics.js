import { FINISH_TYPES } from "../common/finishes.js";
import { getTitle } from "../common/titles.js";

export function sumFinishCounts(finishCounts) {
    return FINISH_TYPES.reduce((sum, type) => sum + finishCounts[type], 0);
}

/** Returns the most frequent finish type, or null without finishes. A tie goes to the later type of FINISH_TYPES. */
export function getMostUsedFinishType(finishCounts) {
    const mostUsedType = FINISH_TYPES.reduce((best, type) =>
        finishCounts[type] >= finishCounts[best] ? type : best,
    );
    return finishCounts[mostUsedType] === 0 ? null : mostUsedType;
}

/**
 * Returns `{ nextTitle, missingCoins, fraction }` for the way from the held title to the next one.
 * `nextTitle` is null at the highest level. A balance below the held title's threshold gives fraction 0.
 */
export function getTitleProgress({ titleLevel, starCoins }) {
    const nextTitle = getTitle(titleLevel + 1);
    if (!nextTitle) {
        return { nextTitle: null, missingCoins: 0, fraction: 1 };
    }
    const { minCoins } = getTitle(titleLevel);
    const fraction = (starCoins - minCoins) / (nextTitle.minCoins - minCoins);
    return {
        nextTitle,
        missingCoins: Math.max(0, nextTitle.minCoins - starCoins),
        fraction: Math.min(1, Math.max(0, fraction)),
    };
}
