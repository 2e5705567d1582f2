import { randomUUID } from "node:crypto";

import { MINUTE_MS } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { createBracket } from "../../functions/src/brackets/createBracket.js";
import { getResultsCollection } from "../../functions/src/brackets/references.js";
import { createPlayerNames } from "./bracketResults.js";

export const TEST_BRACKET_PASSWORD = "spin";

/** Writes `results` into a bracket's log, a minute apart and ending at `endTime`. A result may name its `authorId`. */
export function appendResults(shareSlug, results, { authorId, firstSequence = 1, endTime = Date.now() }) {
    const batch = getFirestore().batch();
    results.forEach((result, index) => {
        const sequence = firstSequence + index;
        batch.create(getResultsCollection(shareSlug).doc(String(sequence)), {
            authorId,
            ...result,
            sequence,
            seedingVersion: 1,
            createdAt: Timestamp.fromMillis(endTime - (results.length - 1 - index) * MINUTE_MS),
        });
    });
    return batch.commit();
}

/** Creates a bracket as the `createBracket` callable does, adds `results`, and returns its share slug. */
export async function createBracketWithResults({
    ownerId,
    title = "Saturday Club Cup",
    playerNames = createPlayerNames(4),
    tournamentId = null,
    requestId = randomUUID(),
    results = [],
    endTime = Date.now(),
}) {
    const { shareSlug } = await createBracket({
        data: { title, playerNames, tournamentId, requestId, password: TEST_BRACKET_PASSWORD },
        userId: ownerId,
        now: endTime - results.length * MINUTE_MS,
    });
    await appendResults(shareSlug, results, { authorId: ownerId, endTime });
    return shareSlug;
}
