import { listEntrantIds, MAX_TOURNAMENT_ENTRANTS } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { resolveCode } from "../core/codes.js";
import { getAccountReference } from "../core/references.js";
import { createProfileRequiredRefusal, createRefusal } from "../core/refusals.js";
import { createBatchQueue } from "./createBatchQueue.js";
import { buildEntry, readTournament, writeMembership } from "./entries.js";
import { getEntryReference } from "./references.js";

/** Returns the `outcome` of one user's join, or its `refusal`. `account` and `entry` are snapshots. */
function decideJoin({ tournament, entrantCount, account, entry }) {
    if (!account.exists) {
        return { refusal: createProfileRequiredRefusal() };
    }
    if (entry.get("status") === "active") {
        return { outcome: "alreadyJoined" };
    }
    if (entry.get("status") === "removed") {
        return { refusal: createRefusal("entrant-removed", "The organiser removed the caller.") };
    }
    if (tournament.status !== "open") {
        return { refusal: createRefusal("tournament-finished", `The status is "${tournament.status}".`) };
    }
    if (entrantCount >= MAX_TOURNAMENT_ENTRANTS) {
        const limit = MAX_TOURNAMENT_ENTRANTS;
        return { refusal: createRefusal("tournament-full", `The limit is ${limit} entrants.`, { limit }) };
    }
    return { outcome: entry.exists ? "rejoined" : "joined" };
}

/** Admits users in one transaction with one write to the tournament. Returns the decisions by user ID. */
async function admitUsers(tournamentId, requestedUserIds) {
    const userIds = [...new Set(requestedUserIds)];
    const accountReferences = userIds.map(getAccountReference);
    const entryReferences = userIds.map((userId) => getEntryReference(tournamentId, userId));

    return getFirestore().runTransaction(async (transaction) => {
        const [tournament, snapshots] = await Promise.all([
            readTournament(tournamentId),
            transaction.getAll(...accountReferences, ...entryReferences),
        ]);
        const [accounts, entries] = [snapshots.slice(0, userIds.length), snapshots.slice(userIds.length)];
        const initialCount = listEntrantIds(tournament).length;
        const entryFields = { tournamentId, tokens: tournament.startTokens, now: Date.now() };
        const decisions = new Map();
        const admittedIds = [];
        userIds.forEach((userId, index) => {
            const entry = entries[index];
            const entrantCount = initialCount + admittedIds.length;
            const decision = decideJoin({ tournament, entrantCount, account: accounts[index], entry });
            decisions.set(userId, decision);
            if (decision.outcome === "joined") {
                transaction.create(entry.ref, buildEntry({ ...entryFields, userId }));
                admittedIds.push(userId);
            } else if (decision.outcome === "rejoined") {
                transaction.update(entry.ref, { status: "active" });
                admittedIds.push(userId);
            }
        });
        if (admittedIds.length > 0) {
            writeMembership(transaction, tournament, { userIds: admittedIds, isEntrant: true });
        }
        return decisions;
    });
}

// Every join writes the tournament, and a whole room scans its code at once. Batching the joins that one
// instance receives keeps them from timing out on that document's write lock.
const enqueueJoin = createBatchQueue(admitUsers);

/** `outcome` is "joined", "rejoined" (with the earlier tokens) or "alreadyJoined". */
export async function joinTournament({ data: { code }, userId, now }) {
    const tournamentId = await resolveCode({ code, expectedKind: "tournament", userId, now });
    const { outcome, refusal } = (await enqueueJoin(tournamentId, userId)).get(userId);
    if (refusal) {
        throw refusal;
    }
    return { tournamentId, outcome };
}
