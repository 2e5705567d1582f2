/** Every member downloads all entries, and `memberIds` lives in one document. */
export const MAX_TOURNAMENT_ENTRANTS = 512;

/** `memberIds` always holds the organiser, who plays only after joining like anyone else. */
export function listEntrantIds({ memberIds, organiserId, isOrganiserEntrant }) {
    return isOrganiserEntrant ? memberIds : memberIds.filter((memberId) => memberId !== organiserId);
}

function compareResults(first, second) {
    return second.tokens - first.tokens || second.wins - first.wins;
}

/** Sorts the active entries by tokens, then wins, and adds `rank`. Equal results share a rank (1, 2, 2, 4). */
export function rankEntries(entries) {
    const sortedEntries = entries
        .filter((entry) => entry.status === "active")
        .sort((first, second) => compareResults(first, second) || first.joinedAt - second.joinedAt);
    let rank = 1;
    return sortedEntries.map((entry, index) => {
        if (index > 0 && compareResults(sortedEntries[index - 1], entry) !== 0) {
            rank = index + 1;
        }
        return { ...entry, rank };
    });
}
