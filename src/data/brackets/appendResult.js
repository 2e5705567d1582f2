import { checkResultAgainstLog } from "@spinward/domain";
import { collection, orderBy, query, serverTimestamp, where } from "firebase/firestore";

import { createOwnedDocument } from "../core/ownedWrites.js";
import { RequestError, runRequest } from "../core/requestErrors.js";
import { readDocument, readRows } from "../core/serverQueries.js";
import { getServerTime } from "../core/serverTime.js";
import { getBracketPath } from "./bracketPath.js";

export function buildNewerResultsQuery(firestore, shareSlug, lastSequence) {
    return query(
        collection(firestore, getBracketPath(shareSlug), "results"),
        where("sequence", ">", lastSequence),
        orderBy("sequence"),
    );
}

/** Resolves to false when the sequence is taken or the rules deny the write; a lost race can appear as either. */
async function createResultDocument(firebase, shareSlug, fields) {
    const path = `${getBracketPath(shareSlug)}/results/${fields.sequence}`;
    try {
        return await createOwnedDocument(firebase, path, { ...fields, createdAt: serverTimestamp() });
    } catch (error) {
        if (error.reason === "permission-denied") {
            return false;
        }
        throw error;
    }
}

async function getDenialReason({ firestore }, { shareSlug, seedingVersion }) {
    const latestBracket = await runRequest(() => readDocument(firestore, getBracketPath(shareSlug)));
    if (!latestBracket) {
        return "bracket-not-found";
    }
    return latestBracket.seedingVersion === seedingVersion ? "permission-denied" : "bracket-reseeded";
}

/**
 * Appends `newResult` to a bracket's log. When another editor takes the next sequence first, it reads their
 * results and tries again, unless they changed this match or the results that it would clear.
 *
 * @param {object[]} options.seenResults The log that the editor saw when saving.
 * @param {Function} options.onResults Receives each longer log that becomes known, also before a failure.
 * @throws {RequestError} With reason "match-changed", "dependents-changed", "bracket-reseeded",
 *   "bracket-not-found", "permission-denied" (no valid grant) or a network reason.
 */
export async function appendResult(firebase, { bracket, seenResults, newResult, authorId, onResults }) {
    const { shareSlug, playerNames, seedingVersion } = bracket;
    let latestResults = seenResults;
    // Each further pass follows another editor's successful write, so the loop cannot spin.
    for (;;) {
        const verdict = checkResultAgainstLog({ playerNames, seenResults, latestResults, newResult });
        if (verdict === "already-applied") {
            return;
        }
        if (verdict !== "appendable") {
            throw new RequestError(verdict);
        }

        const lastSequence = latestResults.length;
        const fields = { ...newResult, sequence: lastSequence + 1, seedingVersion, authorId };
        if (await createResultDocument(firebase, shareSlug, fields)) {
            onResults([...latestResults, { ...fields, createdAt: getServerTime() }]);
            return;
        }

        const newerResults = await runRequest(() =>
            readRows(buildNewerResultsQuery(firebase.firestore, shareSlug, lastSequence)),
        );
        if (newerResults.length === 0) {
            throw new RequestError(await getDenialReason(firebase, bracket));
        }
        latestResults = [...latestResults, ...newerResults];
        onResults(latestResults);
        if (newerResults[0].seedingVersion !== seedingVersion) {
            throw new RequestError("bracket-reseeded");
        }
    }
}
