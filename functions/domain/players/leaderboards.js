/** For each leaderboard: the profile field, its order, and the comparison that selects better-ranked players. */
export const LEADERBOARDS = {
    points: { field: "starCoins", direction: "desc", aheadOperator: ">" },
    wins: { field: "wins", direction: "desc", aheadOperator: ">" },
    losses: { field: "losses", direction: "desc", aheadOperator: ">" },
    social: { field: "socialCount", direction: "desc", aheadOperator: ">" },
    bottom: { field: "starCoins", direction: "asc", aheadOperator: "<" },
};

/** Adds `rank` to sorted rows. Rows that are equal in all `fields` share a rank: 1, 2, 2, 4. */
export function assignSharedRanks(sortedRows, fields) {
    const rankedRows = [];
    for (const [index, row] of sortedRows.entries()) {
        const previousRow = rankedRows[index - 1];
        const isTied = index > 0 && fields.every((field) => row[field] === previousRow[field]);
        rankedRows.push({ ...row, rank: isTied ? previousRow.rank : index + 1 });
    }
    return rankedRows;
}
