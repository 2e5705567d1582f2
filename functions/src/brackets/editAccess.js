import { BRACKET_LIMITS, MINUTE_MS } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { consumeRateLimit, resetRateLimit } from "../core/rateLimits.js";
import { createRefusal } from "../core/refusals.js";
import { derivePasswordHash, verifyPassword } from "./passwordHash.js";
import {
    createBracketNotFoundRefusal,
    getBracketReference,
    getEditGrantsCollection,
    getPasswordReference,
    readOwnedBracket,
} from "./references.js";

function getAttemptLimit(shareSlug) {
    return {
        name: `unlockBracket_${shareSlug}`,
        maxCount: BRACKET_LIMITS.passwordAttemptCount,
        windowMs: BRACKET_LIMITS.lockoutMs,
        restartsWindow: true,
        reason: "bracket-locked-out",
    };
}

function createWrongPasswordRefusal(remainingCount) {
    if (remainingCount === 0) {
        const minutes = BRACKET_LIMITS.lockoutMs / MINUTE_MS;
        return createRefusal("bracket-locked-out", "The last allowed password was wrong.", { minutes });
    }
    return createRefusal("bracket-password-wrong", "The password does not match.", { count: remainingCount });
}

/** Exchanges the co-edit password for a grant, which the security rules check on every result. */
export async function unlockBracket({ data: { shareSlug, password }, userId, now }) {
    // One read, so that the hash belongs to this passwordVersion.
    const [bracket, storedPassword] = await getFirestore().getAll(
        getBracketReference(shareSlug),
        getPasswordReference(shareSlug),
    );
    if (!bracket.exists || !storedPassword.exists) {
        throw createBracketNotFoundRefusal(shareSlug);
    }

    // The attempt counts before it is verified, so parallel requests get no extra attempts.
    const attemptLimit = getAttemptLimit(shareSlug);
    const { remainingCount } = await consumeRateLimit(userId, attemptLimit, now);
    if (!(await verifyPassword(password, storedPassword.get("editPasswordHash")))) {
        throw createWrongPasswordRefusal(remainingCount);
    }

    const passwordVersion = bracket.get("passwordVersion");
    const expiresAt = now + BRACKET_LIMITS.editGrantMs;
    await Promise.all([
        resetRateLimit(userId, attemptLimit),
        getEditGrantsCollection()
            .doc(`${shareSlug}_${userId}`)
            .set({
                bracketId: shareSlug,
                userId,
                passwordVersion,
                expiresAt: Timestamp.fromMillis(expiresAt),
                deleteAt: Timestamp.fromMillis(expiresAt),
            }),
    ]);
    return { expiresAt, passwordVersion };
}

/** Sets a new password. Raising `passwordVersion` ends every grant at once. */
export async function changeBracketPassword({ data: { shareSlug, password }, userId }) {
    const editPasswordHash = await derivePasswordHash(password);
    await getFirestore().runTransaction(async (transaction) => {
        const { passwordVersion } = await readOwnedBracket(transaction, shareSlug, userId);
        transaction.update(getBracketReference(shareSlug), { passwordVersion: passwordVersion + 1 });
        transaction.set(getPasswordReference(shareSlug), { editPasswordHash });
    });
}
