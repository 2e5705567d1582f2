import { getAcceptRefusal, getChallengeStatus, MINUTE_MS, parseSnapshot } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { consumeRateLimit } from "../core/rateLimits.js";
import { createRefusal } from "../core/refusals.js";
import { getMatchReference } from "../matches/documents.js";
import { getBlockReference } from "../moderation/references.js";
import { getChallengeReference } from "./references.js";

// Each accept notifies the author, so accepting and withdrawing in a loop must end.
const ACCEPT_LIMIT = { name: "accept", maxCount: 20, windowMs: 10 * MINUTE_MS };

/** Sets or clears the accepter. A match that the author is hosting already invites whoever holds the challenge. */
async function setAccepter(transaction, challenge, acceptedById) {
    if (challenge.matchId) {
        const match = await transaction.get(getMatchReference(challenge.matchId));
        if (match.get("status") !== "waiting") {
            throw createRefusal(
                "challenge-in-battle",
                `Match "${match.id}" of the challenge has both players.`,
            );
        }
        transaction.update(match.ref, { invitedUserId: acceptedById });
    }
    transaction.update(getChallengeReference(challenge.id), {
        status: acceptedById ? "accepted" : "open",
        acceptedById,
    });
}

async function addAccepter(transaction, { data: { challengeId }, userId, now }) {
    const challenge = parseSnapshot(await transaction.get(getChallengeReference(challengeId)));
    const reason = getAcceptRefusal(challenge, userId, now);
    if (reason === "challenge-accepted" && challenge.acceptedById === userId) {
        return;
    }
    if (reason) {
        throw createRefusal(reason, `The caller cannot accept challenge "${challengeId}".`);
    }
    if ((await transaction.get(getBlockReference(challenge.authorId, userId))).exists) {
        throw createRefusal("challenge-unavailable", "The author has blocked the caller.");
    }
    await setAccepter(transaction, challenge, userId);
}

async function removeAccepter(transaction, { data: { challengeId }, userId, now }) {
    const challenge = parseSnapshot(await transaction.get(getChallengeReference(challengeId)));
    if (challenge?.acceptedById !== userId) {
        return;
    }
    const status = getChallengeStatus(challenge, now);
    if (status !== "accepted") {
        throw createRefusal(`challenge-${status}`, `Challenge "${challengeId}" is ${status}.`);
    }
    await setAccepter(transaction, challenge, null);
}

export async function acceptChallenge(request) {
    await consumeRateLimit(request.userId, ACCEPT_LIMIT, request.now);
    await getFirestore().runTransaction((transaction) => addAccepter(transaction, request));
}

export function withdrawFromChallenge(request) {
    return getFirestore().runTransaction((transaction) => removeAccepter(transaction, request));
}
