import { useTournamentEntry } from "../../data/tournaments.js";

import { useSession } from "../../context/session.js";

/** Returns the user's tokens in `tournamentId`, or else their star coins. It is undefined while loading. */
export function useStakeBalance(tournamentId) {
    const { userId, profile } = useSession();
    const { data: entry } = useTournamentEntry(tournamentId, userId);
    if (!tournamentId) {
        return profile.starCoins;
    }
    return entry === null ? 0 : entry?.tokens;
}
