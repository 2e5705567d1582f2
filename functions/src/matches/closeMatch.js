import { calculateSettlement } from "@spinward/domain";

import { getChallengeReference } from "../challenges/references.js";
import { getAccountReference } from "../core/references.js";
import { getPresenceReference, getStandingReference, readDocuments } from "./documents.js";

/** Moves the stake and updates statistics and titles. Returns the outcomes by user ID. */
function settleMatch(transaction, match, standings) {
    const results = calculateSettlement(match, standings);
    for (const { userId, changes } of results) {
        transaction.update(getStandingReference(match, userId), changes);
    }
    return Object.fromEntries(results.map(({ userId, outcome }) => [userId, outcome]));
}

/**
 * Writes the effects of a match's end outside its own document: it frees both players, releases or closes
 * the challenge, and settles a finished match. It reads first, so call it before the transaction's writes.
 *
 * @returns {Promise<object>} The match with its `settlement`.
 */
export async function closeMatch(transaction, match) {
    const { hostId, guestId, challengeId } = match;
    const isFinished = match.status === "finished";
    const [challenge, hostStanding, guestStanding, ...accounts] = await readDocuments(transaction, [
        challengeId && getChallengeReference(challengeId),
        isFinished ? getStandingReference(match, hostId) : null,
        isFinished ? getStandingReference(match, guestId) : null,
        ...match.playerIds.map(getAccountReference),
    ]);

    match.playerIds
        .filter((userId, index) => accounts[index]?.activeMatchId === match.id)
        .forEach((userId) => transaction.update(getAccountReference(userId), { activeMatchId: null }));
    if (challenge?.matchId === match.id) {
        const changes = isFinished ? { status: "closed" } : { matchId: null };
        transaction.update(getChallengeReference(challengeId), changes);
    }
    if (match.startedAt) {
        transaction.delete(getPresenceReference(match));
    }
    const standings = { [hostId]: hostStanding, [guestId]: guestStanding };
    return isFinished ? { ...match, settlement: settleMatch(transaction, match, standings) } : match;
}
