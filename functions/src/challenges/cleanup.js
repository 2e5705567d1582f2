import {
    ACTIVE_CHALLENGE_STATUSES,
    INSTANT_CHALLENGE_LIFETIME_MS,
    SCHEDULED_CHALLENGE_GRACE_MS,
} from "@spinward/domain";
import { Timestamp } from "firebase-admin/firestore";

import { deleteQueryResults } from "../core/deleteQueryResults.js";
import { updateQueryResults } from "../core/updateQueryResults.js";
import { getChallengeCollection } from "./references.js";

export async function expireChallenges(now) {
    const activeChallenges = getChallengeCollection().where("status", "in", ACTIVE_CHALLENGE_STATUSES);
    const overdueQueries = [
        activeChallenges
            .where("mode", "==", "instant")
            .where("createdAt", "<=", Timestamp.fromMillis(now - INSTANT_CHALLENGE_LIFETIME_MS)),
        activeChallenges.where("scheduledAt", "<=", Timestamp.fromMillis(now - SCHEDULED_CHALLENGE_GRACE_MS)),
    ];
    for (const query of overdueQueries) {
        await updateQueryResults(query, { status: "expired" });
    }
}

/** Deletes the user's challenges, whose trigger deletes their comments, and reopens those the user accepted. */
export async function eraseUserChallenges(userId) {
    const challenges = getChallengeCollection();
    await deleteQueryResults(challenges.where("authorId", "==", userId));
    await updateQueryResults(
        challenges.where("acceptedById", "==", userId).where("status", "==", "accepted"),
        { status: "open", acceptedById: null },
    );
}
