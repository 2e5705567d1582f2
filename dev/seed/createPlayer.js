import { randomUUID } from "node:crypto";

import { buildInitialAccount, buildInitialProfile, getUnlockedTitleLevel } from "@spinward/domain";
import { getAuth } from "firebase-admin/auth";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { findUnusedCode, writeCode } from "../../functions/src/core/codes.js";
import { getAccountReference, getProfileReference } from "../../functions/src/core/references.js";

export const TEST_PASSWORD = "spinward-test";

/** Creates an Auth user with a complete profile. Further fields, such as `starCoins`, go into the profile. */
export async function createPlayer({
    userId = randomUUID().replaceAll("-", ""),
    email = `${userId}@spinward.example`,
    nickname = `P${userId.slice(0, 6)}`,
    homeCity = "TW-TPE",
    redDiamonds = 0,
    roles = [],
    ...profileFields
} = {}) {
    const firestore = getFirestore();
    const createdAt = Timestamp.now();
    const profile = { ...buildInitialProfile({ nickname, homeCity }), createdAt, ...profileFields };
    profile.titleLevel = getUnlockedTitleLevel(profile.titleLevel, profile.starCoins);

    await getAuth().createUser({ uid: userId, email, password: TEST_PASSWORD });
    const inviteCode = await firestore.runTransaction(async (transaction) => {
        const code = await findUnusedCode(transaction);
        writeCode(transaction, code, { kind: "invite", targetId: userId });
        transaction.create(getProfileReference(userId), profile);
        transaction.create(getAccountReference(userId), {
            ...buildInitialAccount({ email, authMethods: ["password"], inviteCode: code }),
            redDiamonds,
            roles,
            termsAcceptedAt: createdAt,
        });
        // The balance always equals the sum of the ledger.
        if (redDiamonds > 0) {
            transaction.create(firestore.collection("diamondLedger").doc(), {
                userId,
                delta: redDiamonds,
                reason: "purchase",
                storeTransactionId: null,
                createdAt,
            });
        }
        return code;
    });
    return { userId, email, password: TEST_PASSWORD, nickname, inviteCode };
}
