import { assignSharedRanks } from "../players/index.js";

/** Every member downloads all entries, and `memberIds` lives in one document. */
export const MAX_TOURNAMENT_ENTRANTS = 512;

/** `memberIds` always holds the organiser, who plays only after joining like anyone else. */
export function listEntrantIds({ memberIds, organiserId, isOrganiserEntrant }) {
    return isOrganiserEntrant ? memberIds : memberIds.filter((memberId) => memberId !== organiserId);
}

/** Sorts the active entries by tokens, then wins, and adds `rank`. Equal results share a rank. */
export function rankEntries(entries) {
    const sortedEntries = entries
        .filter((entry) => entry.status === "active")
        .sort(
            (first, second) =>
                second.tokens - first.tokens || second.wins - first.wins || first.joinedAt - second.joinedAt,
        );
    return assignSharedRanks(sortedEntries, ["tokens", "wins"]);
}
