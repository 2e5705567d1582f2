import {
    addMatchGuest,
    buildWaitingMatch,
    DAY_MS,
    HOUR_MS,
    leaveActiveMatch,
    MINUTE_MS,
    receiveScoreOperations,
} from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { getProfileReference } from "../../functions/src/core/references.js";
import { writeFinishEvents, writeMatch } from "../../functions/src/matches/documents.js";

const MATCH_DURATION_MS = 6 * MINUTE_MS;

// Newest first: age, host, guest, stake, and the finishes as "<h or g>:<type>". Without a winner, the guest left.
const MATCH_ROWS = [
    [12 * MINUTE_MS, "mei", "kai", 20, "h:spin g:over h:burst h:spin"],
    [5 * HOUR_MS, "kai", "ren", 30, "h:burst g:extreme h:over"],
    [DAY_MS, "zhe", "mei", 10, "g:extreme h:burst h:extreme"],
    [2 * DAY_MS, "mei", "leo", 15, "h:over h:burst"],
    [3 * DAY_MS, "kai", "mei", 25, "h:spin g:spin h:spin g:burst h:over"],
    [3 * DAY_MS + HOUR_MS, "mei", "dad", 5, ""],
    [4 * DAY_MS, "ivy", "mei", 20, "g:spin h:burst g:extreme"],
    [5 * DAY_MS, "an", "kai", 40, "h:extreme g:spin h:spin"],
    [6 * DAY_MS, "mei", "yuna", 30, "h:extreme"],
    [8 * DAY_MS, "kai", "mei", 20, "g:burst h:over g:spin h:spin g:spin"],
    [9 * DAY_MS, "hao", "ting", 10, "g:over h:spin h:extreme"],
    [11 * DAY_MS, "ren", "mei", 15, "h:burst g:spin h:burst"],
];

function playMatch(id, [ageMs, hostKey, guestKey, stake, finishes], { players, now }) {
    const [hostId, guestId] = [players[hostKey].userId, players[guestKey].userId];
    const endedAt = now - ageMs;
    const startedAt = endedAt - MATCH_DURATION_MS;
    const waitingMatch = buildWaitingMatch({ id, code: "K7MX4PD", hostId, now: startedAt - MINUTE_MS });
    const liveMatch = {
        ...addMatchGuest(waitingMatch, { userId: guestId, now: startedAt }),
        hostStake: stake,
        guestStake: stake,
        hostConfirmed: true,
        guestConfirmed: true,
        status: "live",
        startedAt,
    };
    const operations = [...finishes.matchAll(/(\w):(\w+)/g)].map(([, side, type], index) => ({
        operationId: `${id}-${index + 1}`,
        seq: index + 1,
        operationType: "record",
        scorerSideUserId: side === "h" ? hostId : guestId,
        type,
    }));
    const scored = receiveScoreOperations(liveMatch, { userId: hostId, operations, now: endedAt });
    const leaving = { userId: guestId, acceptsConcession: true, heartbeatAt: endedAt, now: endedAt };
    return { liveMatch, match: leaveActiveMatch(scored.match, leaving).match };
}

/** Takes the match's stake back out of `profiles`, so that each older match ends on the balance before it. */
function rewindSettlement(match, profiles) {
    const outcomes = match.playerIds.map((userId) => {
        const profile = profiles[userId];
        const balanceAfter = profile.starCoins;
        profile.starCoins -= userId === match.winnerId ? match.hostStake : -match.hostStake;
        const { starCoins: balanceBefore, titleLevel } = profile;
        return [userId, { balanceBefore, balanceAfter, titleLevel, isTitleNew: false }];
    });
    return Object.fromEntries(outcomes);
}

/** Writes the players' latest matches. Their profiles already include the results. */
export async function seedMatches(context) {
    const firestore = getFirestore();
    const references = Object.values(context.players).map(({ userId }) => getProfileReference(userId));
    const snapshots = await firestore.getAll(...references);
    const profiles = Object.fromEntries(snapshots.map((snapshot) => [snapshot.id, snapshot.data()]));
    const batch = firestore.batch();
    MATCH_ROWS.forEach((row, index) => {
        const { liveMatch, match } = playMatch(`seed-match-${index + 1}`, row, context);
        writeMatch(batch, { ...match, settlement: match.winnerId && rewindSettlement(match, profiles) });
        writeFinishEvents(batch, liveMatch, match, match.endedAt);
    });
    await batch.commit();
}
