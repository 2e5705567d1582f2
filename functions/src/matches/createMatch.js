import {
    buildWaitingMatch,
    expireOverdueMatch,
    getOpponentId,
    isChallengeActive,
    isMatchActive,
    MATCH_CODE_RETENTION_MS,
} from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { getChallengeReference } from "../challenges/references.js";
import { findUnusedCode, writeCode } from "../core/codes.js";
import { getAccountReference } from "../core/references.js";
import { createRefusal } from "../core/refusals.js";
import { assertNoActiveMatch, replaceIdleMatch } from "./activeMatch.js";
import {
    getMatchesCollection,
    getMatchReference,
    getStandingReference,
    readDocuments,
    writeMatch,
} from "./documents.js";
import { getAvailableBalance, getOpenTournament } from "./eligibility.js";
import { joinWaitingMatch } from "./joinMatch.js";

async function readActiveMatch(transaction, matchId, now) {
    if (!matchId) {
        return null;
    }
    const [match] = await readDocuments(transaction, [getMatchReference(matchId)]);
    return match && isMatchActive(expireOverdueMatch(match, now)) ? match : null;
}

/** Whether `match` is the one that an earlier attempt of the same request created. */
function isCreatedByRequest(match, { tournamentId, challengeId, previousMatchId }) {
    if (match.challengeId !== challengeId || match.previousMatchId !== previousMatchId) {
        return false;
    }
    return (
        Boolean(challengeId || previousMatchId) || (!match.hasGuest && match.tournamentId === tournamentId)
    );
}

function getChallengeTerms(challenge, userId, now) {
    if (challenge && challenge.authorId !== userId) {
        throw createRefusal(
            "match-author-hosts",
            `Only the author of challenge ${challenge.id} can host it.`,
        );
    }
    if (!challenge || !isChallengeActive(challenge, now)) {
        throw createRefusal("match-challenge-ended", "The challenge is deleted, closed or expired.");
    }
    return { challengeId: challenge.id, invitedUserId: challenge.acceptedById };
}

function getRematchTerms(previousMatch, userId) {
    if (previousMatch?.status !== "finished" || !previousMatch.playerIds.includes(userId)) {
        throw createRefusal("match-not-found", `User ${userId} has no finished match with previousMatchId.`);
    }
    return {
        previousMatchId: previousMatch.id,
        invitedUserId: getOpponentId(previousMatch, userId),
        tournamentId: previousMatch.tournamentId,
        targetPoints: previousMatch.targetPoints,
        hostStake: previousMatch.hostStake,
    };
}

function writeNewMatch(transaction, match) {
    writeMatch(transaction, match);
    writeCode(transaction, match.code, {
        kind: "match",
        targetId: match.id,
        deleteAt: match.createdAt + MATCH_CODE_RETENTION_MS,
    });
    transaction.update(getAccountReference(match.hostId), { activeMatchId: match.id });
    if (match.challengeId) {
        transaction.update(getChallengeReference(match.challengeId), { matchId: match.id });
    }
    if (match.previousMatchId) {
        transaction.update(getMatchReference(match.previousMatchId), { rematchId: match.id });
    }
}

async function hostMatch(transaction, { data: origin, userId, now }) {
    const [account, challenge, previousMatch] = await readDocuments(transaction, [
        getAccountReference(userId),
        origin.challengeId && getChallengeReference(origin.challengeId),
        origin.previousMatchId && getMatchReference(origin.previousMatchId),
    ]);
    const activeMatch = await readActiveMatch(transaction, account?.activeMatchId, now);
    if (activeMatch && isCreatedByRequest(activeMatch, origin)) {
        return { matchId: activeMatch.id, code: activeMatch.code };
    }
    const terms = {
        tournamentId: origin.tournamentId,
        ...(origin.challengeId && getChallengeTerms(challenge, userId, now)),
        ...(origin.previousMatchId && getRematchTerms(previousMatch, userId)),
    };
    // When both players ask for a rematch, the second request accepts the first.
    const offeredRematch = await readActiveMatch(transaction, previousMatch?.rematchId, now);
    if (offeredRematch?.status === "waiting") {
        return joinWaitingMatch(transaction, { matchId: offeredRematch.id, hasCode: false, userId, now });
    }

    const [code, [standing], tournament] = await Promise.all([
        findUnusedCode(transaction),
        readDocuments(transaction, [getStandingReference(terms, userId)]),
        terms.tournamentId && getOpenTournament(terms.tournamentId),
    ]);
    const balance = getAvailableBalance(terms, standing);
    assertNoActiveMatch(account);

    const match = buildWaitingMatch({
        ...terms,
        id: getMatchesCollection().doc().id,
        code,
        hostId: userId,
        tournamentName: tournament?.name ?? null,
        hostConfirmed: previousMatch !== null && terms.hostStake <= balance,
        now,
    });
    writeNewMatch(transaction, match);
    return { matchId: match.id, code };
}

export function createMatch(request) {
    return replaceIdleMatch(request, () =>
        getFirestore().runTransaction((transaction) => hostMatch(transaction, request)),
    );
}
