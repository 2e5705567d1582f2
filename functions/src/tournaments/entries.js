import { parseSnapshot } from "@spinward/domain";
import { FieldValue, getFirestore, Timestamp } from "firebase-admin/firestore";

import { assertOpen, assertOrganiser, assertTournamentExists } from "./assertions.js";
import { getEntryReference, getTournamentReference } from "./references.js";

/**
 * Reads outside any transaction. Concurrent transactions that each read and then wrote the tournament would
 * deadlock on it, so they only send it an array transform.
 */
export async function readTournament(tournamentId) {
    const tournament = parseSnapshot(await getTournamentReference(tournamentId).get());
    assertTournamentExists(tournament);
    return tournament;
}

/** Adds or drops entrants. The organiser stays in `memberIds` either way. */
export function writeMembership(transaction, { id, organiserId }, { userIds, isEntrant }) {
    const transformArray = isEntrant ? FieldValue.arrayUnion : FieldValue.arrayRemove;
    const otherIds = userIds.filter((userId) => userId !== organiserId);
    transaction.update(getTournamentReference(id), {
        ...(otherIds.length > 0 && { memberIds: transformArray(...otherIds) }),
        ...(userIds.includes(organiserId) && { isOrganiserEntrant: isEntrant }),
    });
}

/** Builds the entry of a player who joins for the first time. */
export function buildEntry({ tournamentId, userId, tokens, now }) {
    return {
        tournamentId,
        userId,
        tokens,
        wins: 0,
        losses: 0,
        status: "active",
        joinedAt: Timestamp.fromMillis(now),
    };
}

/** Sets an entry to "left" or "removed". It keeps its tokens, for a live match and for a later rejoin. */
export function deactivateEntry(tournament, { userId, status }) {
    return getFirestore().runTransaction(async (transaction) => {
        const entry = await transaction.get(getEntryReference(tournament.id, userId));
        // "removed" is final: leaving must not reopen the way back in.
        if (entry.exists && entry.get("status") !== "removed") {
            transaction.update(entry.ref, { status });
            writeMembership(transaction, tournament, { userIds: [userId], isEntrant: false });
        }
    });
}

export async function leaveTournament({ data: { tournamentId }, userId }) {
    const tournament = await readTournament(tournamentId);
    assertOpen(tournament);
    await deactivateEntry(tournament, { userId, status: "left" });
}

export async function removeEntrant({ data: { tournamentId, entrantId }, userId }) {
    const tournament = await readTournament(tournamentId);
    assertOrganiser(tournament, userId);
    assertOpen(tournament);
    // An organiser who stops playing can enter again.
    await deactivateEntry(tournament, {
        userId: entrantId,
        status: entrantId === userId ? "left" : "removed",
    });
}
