export const TITLES = [
    { level: 1, name: "rookie", minCoins: 0 },
    { level: 2, name: "fighter", minCoins: 200 },
    { level: 3, name: "veteran", minCoins: 500 },
    { level: 4, name: "champion", minCoins: 1000 },
    { level: 5, name: "legend", minCoins: 2000 },
];

export function getTitle(titleLevel) {
    return TITLES[titleLevel - 1];
}

/** Returns the title level after a balance change. An unlocked level is never lost. */
export function getUnlockedTitleLevel(titleLevel, starCoins) {
    const reachedTitles = TITLES.filter((title) => starCoins >= title.minCoins);
    return Math.max(titleLevel, reachedTitles.length);
}
