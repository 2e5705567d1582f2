import {
    ACTIVE_CHALLENGE_STATUSES,
    INSTANT_CHALLENGE_LIFETIME_MS,
    SCHEDULED_CHALLENGE_GRACE_MS,
} from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { deleteQueryResults } from "../core/deleteQueryResults.js";

const BATCH_SIZE = 200;

/** Sets `fields` on every match of `query`. The fields must take a document out of the query. */
async function updateQueryResults(query, fields) {
    let updatedCount;
    do {
        updatedCount = await getFirestore().runTransaction(async (transaction) => {
            const snapshot = await transaction.get(query.select().limit(BATCH_SIZE));
            snapshot.docs.forEach((document) => transaction.update(document.ref, fields));
            return snapshot.size;
        });
    } while (updatedCount === BATCH_SIZE);
}

export async function expireChallenges(now) {
    const activeChallenges = getFirestore()
        .collection("challenges")
        .where("status", "in", ACTIVE_CHALLENGE_STATUSES);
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
    const challenges = getFirestore().collection("challenges");
    await deleteQueryResults(challenges.where("authorId", "==", userId));
    await updateQueryResults(
        challenges.where("acceptedById", "==", userId).where("status", "==", "accepted"),
        { status: "open", acceptedById: null },
    );
}
