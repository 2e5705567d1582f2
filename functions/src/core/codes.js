import { randomInt } from "node:crypto";

import { CODE_ALPHABET, CODE_LENGTH, MINUTE_MS } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { consumeRateLimit } from "./rateLimits.js";
import { createRefusal } from "./refusals.js";

const CODE_LOOKUP_LIMIT = { name: "codeLookup", maxCount: 40, windowMs: 10 * MINUTE_MS };

/** Match, invite and tournament codes share one collection, so a code typed in the wrong field is recognised. */
export function getCodeReference(code) {
    return getFirestore().doc(`codes/${code}`);
}

function generateCode() {
    return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

/** Reads until it finds a free code. Call it before the transaction's writes, then call writeCode. */
export async function findUnusedCode(transaction) {
    const code = generateCode();
    const snapshot = await transaction.get(getCodeReference(code));
    return snapshot.exists ? findUnusedCode(transaction) : code;
}

/** Assigns a code in a transaction or batch. `kind` is "match", "invite" or "tournament". */
export function writeCode(transaction, code, { kind, targetId, deleteAt = null }) {
    transaction.set(getCodeReference(code), {
        kind,
        targetId,
        deleteAt: deleteAt && Timestamp.fromMillis(deleteAt),
    });
}

/** Returns the ID of the match, user or tournament that a code names. Lookups are rate-limited per user. */
export async function resolveCode({ code, expectedKind, userId, now }) {
    const [snapshot] = await Promise.all([
        getCodeReference(code).get(),
        consumeRateLimit(userId, CODE_LOOKUP_LIMIT, now),
    ]);
    if (!snapshot.exists) {
        throw createRefusal("code-unknown", "No document has this code.");
    }
    const { kind, targetId } = snapshot.data();
    if (kind !== expectedKind) {
        throw createRefusal(`code-for-${kind}`, `Expected a ${expectedKind} code, received a ${kind} code.`);
    }
    return targetId;
}
