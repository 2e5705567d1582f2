import { addMatchGuest, expireOverdueMatch, getJoinRejectionReason, isMatchActive } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { getChallengeReference } from "../challenges/references.js";
import { resolveCode } from "../core/codes.js";
import { getAccountReference, getProfileReference } from "../core/references.js";
import { createRefusal } from "../core/refusals.js";
import { assertNoActiveMatch, replaceIdleMatch } from "./activeMatch.js";
import { getMatchReference, getStandingReference, readDocuments, writeMatch } from "./documents.js";
import { getAvailableBalance, getOpenTournament } from "./eligibility.js";

async function readEntry(transaction, match, userId) {
    const [[entry]] = await Promise.all([
        readDocuments(transaction, [getStandingReference(match, userId)]),
        getOpenTournament(match.tournamentId),
    ]);
    return entry;
}

/** A challenge can be accepted or withdrawn after its match is created, so its current accepter counts. */
async function readInvitedUserId(transaction, match) {
    if (!match.challengeId || match.hasGuest) {
        return match.invitedUserId;
    }
    const [challenge] = await readDocuments(transaction, [getChallengeReference(match.challengeId)]);
    return challenge?.acceptedById ?? null;
}

/** Makes the user the guest of a waiting match. Without `hasCode`, only the invited user may join. */
export async function joinWaitingMatch(transaction, { matchId, hasCode, userId, now }) {
    const [storedMatch, account, profile] = await readDocuments(transaction, [
        getMatchReference(matchId),
        getAccountReference(userId),
        getProfileReference(userId),
    ]);
    if (!storedMatch) {
        throw createRefusal(hasCode ? "code-expired" : "match-not-found", `Match ${matchId} does not exist.`);
    }
    const invitedUserId = hasCode
        ? storedMatch.invitedUserId
        : await readInvitedUserId(transaction, storedMatch);
    if (!hasCode && invitedUserId !== userId) {
        throw createRefusal("match-not-found", `User ${userId} is not invited to match ${matchId}.`);
    }
    const match = expireOverdueMatch(storedMatch, now);
    if (match.guestId === userId && isMatchActive(match)) {
        return { matchId };
    }
    const rejectionReason = getJoinRejectionReason(match, userId, now);
    if (rejectionReason) {
        throw createRefusal(
            rejectionReason,
            `User ${userId} cannot join match ${matchId}: ${rejectionReason}.`,
        );
    }
    const standing = match.tournamentId ? await readEntry(transaction, match, userId) : profile;
    const balance = getAvailableBalance(match, standing);
    assertNoActiveMatch(account);

    writeMatch(transaction, addMatchGuest({ ...match, invitedUserId }, { userId, balance, now }));
    transaction.update(getAccountReference(userId), { activeMatchId: matchId });
    return { matchId };
}

export async function joinMatch({ data, userId, now }) {
    const matchId =
        data.matchId ?? (await resolveCode({ code: data.code, expectedKind: "match", userId, now }));
    return replaceIdleMatch({ userId, now }, () =>
        getFirestore().runTransaction((transaction) =>
            joinWaitingMatch(transaction, { matchId, hasCode: data.code !== null, userId, now }),
        ),
    );
}
