import { buildInitialAccount, buildInitialProfile } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { findUnusedCode, resolveCode, writeCode } from "../core/codes.js";
import { recountSocialScore } from "../core/recountSocialScore.js";
import { getAccountReference, getProfileReference } from "../core/references.js";
import { createRefusal } from "../core/refusals.js";

/** Returns the sign-in method of an ID token. `signInWithProvider` names its provider in a custom claim. */
function getAuthMethod(token) {
    return token.authMethod ?? token.firebase.sign_in_provider;
}

function refuseTombstone(profile) {
    if (profile.get("deletedAt")) {
        throw createRefusal("account-deleted", "The caller's profile is a tombstone.");
    }
}

/** Creates the caller's profile, account and invite code. A repeated call leaves them as they are. */
export async function createProfile({ data, userId, token, now }) {
    const { nickname, homeCity, inviteCode: inviterCode } = data;
    const profileReference = getProfileReference(userId);

    let inviterId = null;
    if (inviterCode) {
        // Looking up a code writes a rate-limit document, which a deleted user must not leave behind.
        refuseTombstone(await profileReference.get());
        inviterId = await resolveCode({ code: inviterCode, expectedKind: "invite", userId, now });
    }

    await getFirestore().runTransaction(async (transaction) => {
        const profile = await transaction.get(profileReference);
        refuseTombstone(profile);
        if (profile.exists) {
            return;
        }
        const inviteCode = await findUnusedCode(transaction);
        const createdAt = Timestamp.fromMillis(now);
        writeCode(transaction, inviteCode, { kind: "invite", targetId: userId });
        transaction.create(profileReference, { ...buildInitialProfile({ nickname, homeCity }), createdAt });
        transaction.create(getAccountReference(userId), {
            ...buildInitialAccount({
                email: token.email ?? null,
                authMethods: [getAuthMethod(token)],
                inviteCode,
                invitedBy: inviterId,
            }),
            termsAcceptedAt: createdAt,
        });
    });

    if (inviterId) {
        await recountSocialScore(inviterId);
    }
}
