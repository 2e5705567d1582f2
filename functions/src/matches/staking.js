import {
    beginMatch,
    changeMatchTarget,
    confirmPlayerStake,
    getStartRejectionReason,
    retractPlayerStake,
} from "@spinward/domain";

import { createRefusal } from "../core/refusals.js";
import { getStandingReference, readDocuments } from "./documents.js";
import { getAvailableBalance, getOpenTournament } from "./eligibility.js";
import { transitionMatch } from "./transitionMatch.js";

export async function confirmStakes({ data: { matchId, ...terms }, userId, now }) {
    const confirmedMatch = await transitionMatch({ matchId, userId, now }, async (match, transaction) => {
        const [standing] = await readDocuments(transaction, [getStandingReference(match, userId)]);
        const balance = getAvailableBalance(match, standing);
        return confirmPlayerStake(match, { ...terms, userId, balance, now });
    });
    return { canStart: getStartRejectionReason(confirmedMatch) === null };
}

export async function retractStake({ data: { matchId }, userId, now }) {
    await transitionMatch({ matchId, userId, now }, (match) => retractPlayerStake(match, { userId, now }));
}

export async function setTargetPoints({ data: { matchId, targetPoints }, userId, now }) {
    await transitionMatch({ matchId, userId, now }, (match) =>
        changeMatchTarget(match, { targetPoints, now }),
    );
}

// The organiser may have finished the tournament, or removed a player, since the players paired.
async function assertTournamentAllowsStart(transaction, match) {
    const [entries] = await Promise.all([
        readDocuments(
            transaction,
            match.playerIds.map((userId) => getStandingReference(match, userId)),
        ),
        getOpenTournament(match.tournamentId),
    ]);
    if (entries.some((entry) => entry?.status !== "active")) {
        throw createRefusal("match-entrant-required", `A player of match ${match.id} has no active entry.`);
    }
}

export async function startMatch({ data: { matchId, ...terms }, userId, now }) {
    await transitionMatch({ matchId, userId, now }, async (match, transaction) => {
        if (match.tournamentId && match.status === "staking") {
            await assertTournamentAllowsStart(transaction, match);
        }
        return beginMatch(match, { ...terms, now });
    });
}
