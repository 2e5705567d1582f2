import { isDeepStrictEqual } from "node:util";

import { expireOverdueMatch, isMatchActive } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { createRefusal } from "../core/refusals.js";
import { closeMatch } from "./closeMatch.js";
import { getMatchReference, readDocuments, writeFinishEvents, writeMatch } from "./documents.js";

function canAccessMatch(match, userId) {
    return match.playerIds.includes(userId) || match.invitedUserId === userId;
}

async function saveMatch(transaction, storedMatch, changedMatch, now) {
    if (isDeepStrictEqual(storedMatch, changedMatch)) {
        return storedMatch;
    }
    const hasEnded = isMatchActive(storedMatch) && !isMatchActive(changedMatch);
    const match = hasEnded ? await closeMatch(transaction, changedMatch) : changedMatch;
    writeMatch(transaction, match);
    writeFinishEvents(transaction, storedMatch, match, now);
    return match;
}

/**
 * Applies a domain transition to a stored match in one transaction, together with the effects of its end.
 * An overdue match is abandoned first. A rejection is thrown after the commit, so that this abandonment, or
 * the accepted part of a score queue, is kept; the refusal carries the resulting match.
 *
 * @param {Function} [applyTransition] `(match, transaction) => { match, rejectionReason }`. It may only read.
 *   Without it, the call only abandons an overdue match.
 */
export async function transitionMatch({ matchId, userId, now }, applyTransition = (match) => ({ match })) {
    const { match, rejectionReason } = await getFirestore().runTransaction(async (transaction) => {
        const [storedMatch] = await readDocuments(transaction, [getMatchReference(matchId)]);
        if (!storedMatch || !canAccessMatch(storedMatch, userId)) {
            throw createRefusal("match-not-found", `User ${userId} has no match with ID ${matchId}.`);
        }
        const result = await applyTransition(expireOverdueMatch(storedMatch, now), transaction);
        return { ...result, match: await saveMatch(transaction, storedMatch, result.match, now) };
    });
    if (rejectionReason) {
        const message = `Match ${matchId} with status "${match.status}" rejected the request: ${rejectionReason}.`;
        throw createRefusal(rejectionReason, message, { match });
    }
    return match;
}
