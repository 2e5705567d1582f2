import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { resolveCode } from "../core/codes.js";
import { readAccountWithDocuments } from "../core/readAccount.js";
import { getAccountReference, getProfileReference } from "../core/references.js";
import { createRefusal } from "../core/refusals.js";

/** Sets the caller's `invitedBy` once, and raises the inviter's social score. The same code can be retried. */
export async function redeemInviteCode({ data, userId, now }) {
    const inviterId = await resolveCode({ code: data.code, expectedKind: "invite", userId, now });
    if (inviterId === userId) {
        throw createRefusal("own-invite-code", "The code belongs to the caller.");
    }

    await getFirestore().runTransaction(async (transaction) => {
        const [account, inviterAccount] = await readAccountWithDocuments(
            transaction,
            userId,
            getAccountReference(inviterId),
        );
        if (!inviterAccount.exists) {
            throw createRefusal("code-unknown", "The owner of the code has no active profile.");
        }
        if (account.get("invitedBy") === inviterId) {
            return;
        }
        if (account.get("invitedBy")) {
            throw createRefusal("invite-already-redeemed", "The caller's invitedBy names another user.");
        }
        // Both writes commit together, so the increment equals what recountSocialScore would find.
        transaction.update(account.ref, { invitedBy: inviterId });
        transaction.update(getProfileReference(inviterId), { socialCount: FieldValue.increment(1) });
    });
}
