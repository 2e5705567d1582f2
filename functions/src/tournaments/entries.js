import { listEntrantIds, MAX_TOURNAMENT_ENTRANTS, parseSnapshot } from "@spinward/domain";
import { FieldValue, getFirestore, Timestamp } from "firebase-admin/firestore";

import { resolveCode } from "../core/codes.js";
import { createRefusal } from "../core/refusals.js";
import { readAccount } from "../diamonds/readAccount.js";
import { assertOpen, assertOrganiser, assertTournamentExists } from "./assertions.js";
import { getEntryReference, getTournamentReference } from "./references.js";

/**
 * Reads outside any transaction. A room full of entrants joins at once, and transactions that all read and
 * then wrote the tournament would deadlock on it. They only send it an array transform.
 */
async function readTournament(tournamentId) {
    const tournament = parseSnapshot(await getTournamentReference(tournamentId).get());
    assertTournamentExists(tournament);
    return tournament;
}

function writeMembership(transaction, tournament, { userId, isEntrant }) {
    const transformArray = isEntrant ? FieldValue.arrayUnion : FieldValue.arrayRemove;
    transaction.update(
        getTournamentReference(tournament.id),
        userId === tournament.organiserId
            ? { isOrganiserEntrant: isEntrant }
            : { memberIds: transformArray(userId) },
    );
}

function assertJoinable(tournament, entry) {
    if (entry?.status === "removed") {
        throw createRefusal("entrant-removed", "The organiser removed the caller.");
    }
    assertOpen(tournament);
    if (listEntrantIds(tournament).length >= MAX_TOURNAMENT_ENTRANTS) {
        throw createRefusal("tournament-full", `The limit is ${MAX_TOURNAMENT_ENTRANTS} entrants.`, {
            limit: MAX_TOURNAMENT_ENTRANTS,
        });
    }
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

/** `outcome` is "joined", "rejoined" (with the earlier tokens) or "alreadyJoined". */
export async function joinTournament({ data: { code }, userId, now }) {
    const tournamentId = await resolveCode({ code, expectedKind: "tournament", userId, now });
    const tournament = await readTournament(tournamentId);
    const entryReference = getEntryReference(tournamentId, userId);
    const outcome = await getFirestore().runTransaction(async (transaction) => {
        await readAccount(transaction, userId);
        const entry = parseSnapshot(await transaction.get(entryReference));
        if (entry?.status === "active") {
            return "alreadyJoined";
        }
        assertJoinable(tournament, entry);
        writeMembership(transaction, tournament, { userId, isEntrant: true });
        if (entry) {
            transaction.update(entryReference, { status: "active" });
            return "rejoined";
        }
        transaction.create(
            entryReference,
            buildEntry({ tournamentId, userId, tokens: tournament.startTokens, now }),
        );
        return "joined";
    });
    return { tournamentId, outcome };
}

/** Sets an entry to "left" or "removed". It keeps its tokens, for a live match and for a later rejoin. */
export function deactivateEntry(tournament, { userId, status }) {
    return getFirestore().runTransaction(async (transaction) => {
        const entry = await transaction.get(getEntryReference(tournament.id, userId));
        // "removed" is final: leaving must not reopen the way back in.
        if (entry.exists && entry.get("status") !== "removed") {
            transaction.update(entry.ref, { status });
            writeMembership(transaction, tournament, { userId, isEntrant: false });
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
