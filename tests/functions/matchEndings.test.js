import { MINUTE_MS } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { matchesArea } from "../../functions/src/matches/index.js";
import { createBackend } from "../support/createBackend.js";
import { readCollection, readDocument, updateDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";
import {
    ageMatch,
    createMatchFlows,
    readActiveMatchId,
    readMatch,
    readStarCoins,
} from "../support/matchFlows.js";

const { callAs } = createBackend();
const { createWaitingMatch, createStakingMatch, createLiveMatch, submitFinishes, submitWin } =
    createMatchFlows(callAs);

function writeHeartbeat({ matchId, host }) {
    return getFirestore()
        .doc(`matches/${matchId}/presence/${host.userId}`)
        .set({ heartbeatAt: Timestamp.now() });
}

async function writeTombstone({ userId }) {
    await getFirestore().doc(`users/${userId}`).set({ deletedAt: Timestamp.now() });
    await getFirestore().doc(`users/${userId}/private/account`).delete();
}

async function createScoredMatch() {
    const scene = await createLiveMatch();
    await submitFinishes(scene, [[scene.guest, "burst"]]);
    return scene;
}

describe("leaveMatch", () => {
    test("before the first point abandons the match and changes no profile", async () => {
        const scene = await createLiveMatch();
        const { matchId, guest } = scene;
        const profile = await readDocument(`users/${guest.userId}`);
        await ageMatch(matchId, MINUTE_MS);
        await writeHeartbeat(scene);

        await callAs(guest, "leaveMatch", { matchId });

        expect(await readMatch(matchId)).toMatchObject({ status: "abandoned", leaverId: guest.userId });
        expect(await readDocument(`users/${guest.userId}`)).toEqual(profile);
    });

    test("after the first point needs the player's consent to concede", async () => {
        const { matchId, guest } = await createScoredMatch();

        await expectRefusal(callAs(guest, "leaveMatch", { matchId }), "concession-required");
    });

    test("gives the guest no free exit while the heartbeat is stale", async () => {
        const { matchId, guest } = await createLiveMatch();
        await ageMatch(matchId, MINUTE_MS);

        await expectRefusal(callAs(guest, "leaveMatch", { matchId }), "concession-required");
    });

    test("a repeated concession pays the opponent once, even if the leaver was ahead", async () => {
        const { matchId, host, guest } = await createScoredMatch();

        await callAs(guest, "leaveMatch", { matchId, acceptsConcession: true });
        await callAs(guest, "leaveMatch", { matchId, acceptsConcession: true });

        expect(await readStarCoins(host, guest)).toEqual([120, 80]);
    });
});

describe("timeouts", () => {
    test.each([
        ["code-expired", 10, createWaitingMatch],
        ["staking-timeout", 10, createStakingMatch],
        ["live-timeout", 30, createScoredMatch],
    ])(
        "the clean-up records %s after %i minutes and frees the host",
        async (endReason, minutes, createScene) => {
            const { matchId, host } = await createScene();
            await ageMatch(matchId, minutes * MINUTE_MS);

            await matchesArea.runCleanup(Date.now());

            expect(await readMatch(matchId)).toMatchObject({
                status: "abandoned",
                endReason,
                settlement: null,
            });
            expect(await readActiveMatchId(host)).toBeNull();
        },
    );

    test("the clean-up keeps a match that has been idle for 29 minutes", async () => {
        const { matchId } = await createLiveMatch();
        await ageMatch(matchId, 29 * MINUTE_MS);

        await matchesArea.runCleanup(Date.now());

        expect((await readMatch(matchId)).status).toBe("live");
    });

    test("a code still answers that it expired after the clean-up", async () => {
        const { matchId, code, guest } = await createWaitingMatch();
        await ageMatch(matchId, 10 * MINUTE_MS);

        await matchesArea.runCleanup(Date.now());

        await expectRefusal(callAs(guest, "joinMatch", { code }), "code-expired");
    });

    test("a queue that arrives after 30 minutes abandons the match instead of settling it", async () => {
        const scene = await createLiveMatch();
        await ageMatch(scene.matchId, 30 * MINUTE_MS);

        await expectRefusal(submitWin(scene), "match-abandoned");

        expect((await readMatch(scene.matchId)).status).toBe("abandoned");
        expect(await readStarCoins(scene.host, scene.guest)).toEqual([100, 100]);
    });

    test("expireMatch leaves a match alone that is not overdue", async () => {
        const { matchId, guest } = await createLiveMatch();

        expect(await callAs(guest, "expireMatch", { matchId })).toMatchObject({ status: "live" });
    });

    test("the end of a match deletes its presence document", async () => {
        const scene = await createLiveMatch();
        await writeHeartbeat(scene);
        await ageMatch(scene.matchId, 30 * MINUTE_MS);

        await callAs(scene.guest, "expireMatch", { matchId: scene.matchId });

        expect(await readCollection(`matches/${scene.matchId}/presence`)).toEqual([]);
    });
});

describe("accounts", () => {
    test("deleting an account after the first point concedes, once", async () => {
        const { host, guest } = await createScoredMatch();
        await writeTombstone(guest);

        await matchesArea.eraseUserData(guest.userId);
        await matchesArea.eraseUserData(guest.userId);

        expect(await readStarCoins(host)).toEqual([120]);
        expect(await readActiveMatchId(host)).toBeNull();
    });

    test("deleting an account while staking abandons the match", async () => {
        const { matchId, host } = await createStakingMatch();
        await writeTombstone(host);

        await matchesArea.eraseUserData(host.userId);

        expect((await readMatch(matchId)).status).toBe("abandoned");
    });

    test("a settlement leaves a tombstone as it is", async () => {
        const scene = await createLiveMatch();
        await writeTombstone(scene.guest);

        await submitWin(scene);

        expect(Object.keys(await readDocument(`users/${scene.guest.userId}`))).toEqual(["deletedAt"]);
    });

    test("a host who is suspended during a match can finish it", async () => {
        const scene = await createLiveMatch();
        await updateDocument(`users/${scene.host.userId}/private/account`, { suspendedAt: Timestamp.now() });

        expect((await submitWin(scene, scene.guest)).match.status).toBe("finished");
    });
});
