import { getFirestore } from "firebase-admin/firestore";

import { resolveCode } from "../core/codes.js";
import { recountSocialScore } from "../core/recountSocialScore.js";
import { getAccountReference } from "../core/references.js";
import { createProfileRequiredRefusal, createRefusal } from "../core/refusals.js";

/** Sets the caller's `invitedBy` once, and recounts the inviter's social score. The same code can be retried. */
export async function redeemInviteCode({ data, userId, now }) {
    const inviterId = await resolveCode({ code: data.code, expectedKind: "invite", userId, now });
    if (inviterId === userId) {
        throw createRefusal("own-invite-code", "The code belongs to the caller.");
    }

    await getFirestore().runTransaction(async (transaction) => {
        const [account, inviterAccount] = await transaction.getAll(
            getAccountReference(userId),
            getAccountReference(inviterId),
        );
        if (!account.exists) {
            throw createProfileRequiredRefusal();
        }
        if (!inviterAccount.exists) {
            throw createRefusal("code-unknown", "The owner of the code has no active profile.");
        }
        if ((account.get("invitedBy") ?? inviterId) !== inviterId) {
            throw createRefusal("invite-already-redeemed", "The caller's invitedBy names another user.");
        }
        transaction.update(account.ref, { invitedBy: inviterId });
    });
    await recountSocialScore(inviterId);
}
