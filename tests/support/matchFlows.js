import { parseSnapshot } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { createTournament } from "../../dev/seed/createTournament.js";
import { readDocument, updateDocument } from "./documents.js";
import { buildRecordOperations } from "./matchBuilders.js";

export async function readMatch(matchId) {
    return parseSnapshot(await getFirestore().doc(`matches/${matchId}`).get());
}

export function readStarCoins(...players) {
    return Promise.all(players.map(async ({ userId }) => (await readDocument(`users/${userId}`)).starCoins));
}

export async function readActiveMatchId({ userId }) {
    return (await readDocument(`users/${userId}/private/account`)).activeMatchId;
}

/** Moves a match's times into the past, as if `durationMs` had elapsed. */
export async function ageMatch(matchId, durationMs) {
    const match = await readMatch(matchId);
    const times = ["createdAt", "startedAt", "expiresAt"]
        .filter((name) => match[name])
        .map((name) => [name, Timestamp.fromMillis(match[name] - durationMs)]);
    await updateDocument(`matches/${matchId}`, Object.fromEntries(times));
}

/** Writes an open tournament in which each of `players` holds `tokens`, and returns its ID. */
export async function writeOpenTournament(players, { tokens = 100, name = "Winter Cup" } = {}) {
    const entries = players.map(({ userId }) => ({ userId }));
    const { tournamentId } = await createTournament({
        organiserId: players[0].userId,
        name,
        startTokens: tokens,
        entries,
    });
    return tournamentId;
}

/**
 * Brings matches to each stage through `callAs(player, functionName, data)`. Each step takes optional `host`,
 * `guest`, `stake`, `targetPoints` and `createMatch` arguments, and returns `{ matchId, code, host, guest }`.
 */
export function createMatchFlows(callAs) {
    async function createWaitingMatch({ host, guest, tournamentId, challengeId } = {}) {
        const players = await Promise.all([host ?? createPlayer(), guest ?? createPlayer()]);
        const { matchId, code } = await callAs(players[0], "createMatch", { tournamentId, challengeId });
        return { matchId, code, host: players[0], guest: players[1] };
    }

    async function createStakingMatch(options) {
        const scene = await createWaitingMatch(options);
        await callAs(scene.guest, "joinMatch", { code: scene.code });
        return scene;
    }

    async function createConfirmedMatch({ stake = 20, targetPoints = 4, ...options } = {}) {
        const scene = await createStakingMatch(options);
        const terms = { matchId: scene.matchId, stake, targetPoints };
        if (targetPoints !== 4) {
            await callAs(scene.host, "setTargetPoints", terms);
        }
        await callAs(scene.host, "confirmStakes", terms);
        await callAs(scene.guest, "confirmStakes", terms);
        return { ...scene, terms };
    }

    async function createLiveMatch(options) {
        const scene = await createConfirmedMatch(options);
        await callAs(scene.host, "startMatch", scene.terms);
        return scene;
    }

    /** Submits the match's first operations from a list of `[player, type]`. */
    function submitFinishes({ matchId, host }, finishes) {
        const operations = buildRecordOperations(finishes.map(([player, type]) => [player.userId, type]));
        return callAs(host, "submitScoreOperations", { matchId, operations });
    }

    /** Plays a live match with a target of 3 or 4 to a 4–0 win for `winner`. */
    function submitWin(scene, winner = scene.host) {
        return submitFinishes(scene, [
            [winner, "spin"],
            [winner, "extreme"],
        ]);
    }

    async function createFinishedMatch(options) {
        const scene = await createLiveMatch(options);
        await submitWin(scene);
        return scene;
    }

    return {
        createWaitingMatch,
        createStakingMatch,
        createConfirmedMatch,
        createLiveMatch,
        createFinishedMatch,
        submitFinishes,
        submitWin,
    };
}
