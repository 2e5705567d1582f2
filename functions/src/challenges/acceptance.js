import {
    challengeRequestSchema,
    getAcceptRefusal,
    getChallengeStatus,
    MINUTE_MS,
    parseSnapshot,
} from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { defineCallable } from "../core/defineCallable.js";
import { consumeRateLimit } from "../core/rateLimits.js";
import { createRefusal } from "../core/refusals.js";
import { getBlockReference } from "../moderation/references.js";
import { getChallengesCollection, REOPENED_FIELDS } from "./references.js";

// Each accept notifies the author, so accepting and withdrawing in a loop must end.
const ACCEPT_LIMIT = { name: "accept", maxCount: 20, windowMs: 10 * MINUTE_MS };

export function defineAcceptChallenge() {
    return defineCallable({ schema: challengeRequestSchema }, async ({ data, userId, now }) => {
        await consumeRateLimit(userId, ACCEPT_LIMIT, now);
        const reference = getChallengesCollection().doc(data.challengeId);
        await getFirestore().runTransaction(async (transaction) => {
            const challenge = parseSnapshot(await transaction.get(reference));
            const reason = getAcceptRefusal(challenge, userId, now);
            if (reason === "challenge-accepted" && challenge.acceptedById === userId) {
                return;
            }
            if (reason) {
                throw createRefusal(reason, `The caller cannot accept challenge "${reference.id}".`);
            }
            if ((await transaction.get(getBlockReference(challenge.authorId, userId))).exists) {
                throw createRefusal("challenge-unavailable", "The author has blocked the caller.");
            }
            transaction.update(reference, { status: "accepted", acceptedById: userId });
        });
    });
}

export function defineWithdrawFromChallenge() {
    return defineCallable(
        { schema: challengeRequestSchema, access: "profile" },
        async ({ data, userId, now }) => {
            const reference = getChallengesCollection().doc(data.challengeId);
            await getFirestore().runTransaction(async (transaction) => {
                const challenge = parseSnapshot(await transaction.get(reference));
                if (challenge?.acceptedById !== userId) {
                    return;
                }
                const status = getChallengeStatus(challenge, now);
                if (status !== "accepted") {
                    throw createRefusal(`challenge-${status}`, `Challenge "${reference.id}" is ${status}.`);
                }
                if (challenge.matchId) {
                    const match = await transaction.get(getFirestore().doc(`matches/${challenge.matchId}`));
                    if (match.get("guestId") === userId) {
                        throw createRefusal(
                            "challenge-in-battle",
                            `The caller has joined match "${match.id}".`,
                        );
                    }
                }
                transaction.update(reference, REOPENED_FIELDS);
            });
        },
    );
}
