import { createHash, randomBytes } from "node:crypto";

import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { getProfileReference } from "../core/references.js";
import { createRefusal } from "../core/refusals.js";

const USER_ID_BYTE_COUNT = 14;

function getProviderLinks() {
    return getFirestore().collection("providerLinks");
}

export function queryProviderLinks(userId) {
    return getProviderLinks().where("userId", "==", userId);
}

/** Returns the user ID of a provider's subject. The first sign-in assigns a random one. */
export function linkProviderSubject({ provider, subject, refreshToken, now }) {
    const subjectDigest = createHash("sha256").update(subject).digest("hex");
    const reference = getProviderLinks().doc(`${provider}_${subjectDigest}`);
    return getFirestore().runTransaction(async (transaction) => {
        const link = await transaction.get(reference);
        if (!link.exists) {
            const userId = randomBytes(USER_ID_BYTE_COUNT).toString("hex");
            transaction.create(reference, {
                userId,
                provider,
                refreshToken,
                createdAt: Timestamp.fromMillis(now),
            });
            return userId;
        }
        const userId = link.get("userId");
        const profile = await transaction.get(getProfileReference(userId));
        if (profile.get("deletedAt")) {
            throw createRefusal("deletion-in-progress", "The linked account is still being deleted.");
        }
        if (refreshToken) {
            transaction.update(reference, { refreshToken });
        }
        return userId;
    });
}

/** Revokes the user's grants at their providers, and deletes each link after its revocation. */
export async function revokeProviderLinks(userId, { identityProviders }) {
    const links = await queryProviderLinks(userId).get();
    for (const link of links.docs) {
        const { provider, refreshToken } = link.data();
        if (refreshToken) {
            await identityProviders.revokeGrant({ provider, refreshToken });
        }
        await link.ref.delete();
    }
}
