import { createHash } from "node:crypto";

import { HOUR_MS, parseSnapshot } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { consumeRateLimit } from "../core/rateLimits.js";
import { readAccountWithDocuments } from "../core/readAccount.js";
import { assertOrganiser } from "../tournaments/assertions.js";
import { getTournamentReference } from "../tournaments/references.js";
import { derivePasswordHash } from "./passwordHash.js";
import { getBracketReference, getPasswordReference } from "./references.js";

const SHARE_SLUG_LENGTH = 20;
const CREATION_LIMIT = { name: "createBracket", maxCount: 30, windowMs: HOUR_MS };

/** A repeated request gets the same slug. The random `requestId` in `data` makes the slug unguessable. */
function deriveShareSlug(userId, data) {
    return createHash("sha256")
        .update(JSON.stringify([userId, data]))
        .digest("hex")
        .slice(0, SHARE_SLUG_LENGTH);
}

export async function createBracket({ data, userId, now }) {
    const { title, password, playerNames, tournamentId } = data;
    await consumeRateLimit(userId, CREATION_LIMIT, now);
    const shareSlug = deriveShareSlug(userId, data);
    const editPasswordHash = await derivePasswordHash(password);

    await getFirestore().runTransaction(async (transaction) => {
        const bracketReference = getBracketReference(shareSlug);
        const [, bracket] = await readAccountWithDocuments(transaction, userId, bracketReference);
        if (bracket.exists) {
            return;
        }
        if (tournamentId) {
            assertOrganiser(
                parseSnapshot(await transaction.get(getTournamentReference(tournamentId))),
                userId,
            );
        }
        transaction.create(bracketReference, {
            ownerId: userId,
            tournamentId,
            title,
            size: playerNames.length,
            playerNames,
            shareSlug,
            seedingVersion: 1,
            passwordVersion: 1,
            createdAt: Timestamp.fromMillis(now),
        });
        transaction.set(getPasswordReference(shareSlug), { editPasswordHash });
    });
    return { shareSlug };
}
