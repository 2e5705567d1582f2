import { getFirestore } from "firebase-admin/firestore";

import { getProfileReference } from "./references.js";

/** Sets `socialCount` to the user's existing comments plus existing invited accounts. Safe to repeat. */
export function recountSocialScore(userId) {
    const firestore = getFirestore();
    const profileReference = getProfileReference(userId);
    return firestore.runTransaction(async (transaction) => {
        const profile = await transaction.get(profileReference);
        if (!profile.exists || profile.get("deletedAt")) {
            return;
        }
        const [comments, invitedAccounts] = await Promise.all([
            transaction.get(firestore.collectionGroup("comments").where("authorId", "==", userId).count()),
            transaction.get(firestore.collectionGroup("private").where("invitedBy", "==", userId).count()),
        ]);
        transaction.update(profileReference, {
            socialCount: comments.data().count + invitedAccounts.data().count,
        });
    });
}
