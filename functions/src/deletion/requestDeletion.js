import { parseSnapshot } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { getCodeReference } from "../core/codes.js";
import { getAccountReference, getProfileReference } from "../core/references.js";

/** One document per deletion that the scheduled clean-up has yet to confirm, by user ID. */
export function getPendingDeletions() {
    return getFirestore().collection("pendingDeletions");
}

/**
 * Replaces the profile with a tombstone, removes the account and records the pending deletion, atomically.
 *
 * @returns {Promise<object | null>} The pending deletion, or null when an earlier one is complete.
 */
export function requestDeletion(userId, now) {
    const deletionReference = getPendingDeletions().doc(userId);
    return getFirestore().runTransaction(async (transaction) => {
        const [profile, account, earlierDeletion] = await transaction.getAll(
            getProfileReference(userId),
            getAccountReference(userId),
            deletionReference,
        );
        if (profile.get("deletedAt")) {
            return parseSnapshot(earlierDeletion);
        }
        const deletedAt = Timestamp.fromMillis(now);
        const inviterId = account.get("invitedBy") ?? null;
        transaction.set(profile.ref, { deletedAt });
        transaction.set(deletionReference, { requestedAt: deletedAt, inviterId });
        if (account.exists) {
            transaction.delete(account.ref);
            transaction.delete(getCodeReference(account.get("inviteCode")));
        }
        return { id: userId, requestedAt: now, inviterId };
    });
}
