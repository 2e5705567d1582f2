import { getStandingBalance, parseSnapshot } from "@spinward/domain";

import { createProfileRequiredRefusal, createRefusal } from "../core/refusals.js";
import { getTournamentReference } from "../tournaments/references.js";

/**
 * Returns a tournament that accepts new matches. The read is outside any transaction, so that matches do not
 * lock the document that every joining entrant writes.
 */
export async function getOpenTournament(tournamentId) {
    const tournament = parseSnapshot(await getTournamentReference(tournamentId).get());
    if (tournament?.status !== "open") {
        throw createRefusal("match-tournament-closed", `Tournament ${tournamentId} is not open.`);
    }
    return tournament;
}

/** Returns the balance that a player can stake in the match's currency, which is at least 1. */
export function getAvailableBalance(match, standing) {
    const { tournamentId } = match;
    if (tournamentId && standing?.status !== "active") {
        throw createRefusal("match-entrant-required", `The player has no active entry in ${tournamentId}.`);
    }
    if (!standing) {
        throw createProfileRequiredRefusal();
    }
    const balance = getStandingBalance(match, standing);
    if (balance < 1) {
        throw createRefusal(tournamentId ? "no-tokens" : "no-star-coins", "The player's balance is 0.");
    }
    return balance;
}
