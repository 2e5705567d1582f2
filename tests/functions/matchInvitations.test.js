import { HOUR_MS } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { createBackend } from "../support/createBackend.js";
import { readDocument, updateDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";
import { createMatchFlows, readActiveMatchId, readMatch } from "../support/matchFlows.js";

const { callAs } = createBackend();
const { createWaitingMatch, createFinishedMatch } = createMatchFlows(callAs);

async function createAcceptedChallenge(fields) {
    const [host, guest] = await Promise.all([createPlayer(), createPlayer()]);
    const { id: challengeId } = await getFirestore()
        .collection("challenges")
        .add({
            authorId: host.userId,
            acceptedById: guest.userId,
            status: "accepted",
            mode: "instant",
            scheduledAt: null,
            matchId: null,
            createdAt: Timestamp.now(),
            ...fields,
        });
    return { challengeId, host, guest };
}

describe("a match from a challenge", () => {
    test("lets the accepter join by the ID on the challenge", async () => {
        const challenge = await createAcceptedChallenge();
        await createWaitingMatch(challenge);
        const { matchId } = await readDocument(`challenges/${challenge.challengeId}`);

        await callAs(challenge.guest, "joinMatch", { matchId });

        expect((await readMatch(matchId)).guestId).toBe(challenge.guest.userId);
    });

    test("admits a player who accepted after the author began hosting", async () => {
        const challenge = await createAcceptedChallenge({ status: "open", acceptedById: null });
        const { matchId, guest } = await createWaitingMatch(challenge);
        await updateDocument(`challenges/${challenge.challengeId}`, {
            status: "accepted",
            acceptedById: guest.userId,
        });

        await callAs(guest, "joinMatch", { matchId });

        expect((await readMatch(matchId)).guestId).toBe(guest.userId);
    });

    test("ends the invitation when another player joins by code", async () => {
        const challenge = await createAcceptedChallenge();
        const { matchId, code } = await createWaitingMatch(challenge);

        await callAs(await createPlayer(), "joinMatch", { code });

        expect((await readMatch(matchId)).invitedUserId).toBeNull();
    });

    test("is hosted only by the author", async () => {
        const { challengeId, guest } = await createAcceptedChallenge();

        await expectRefusal(callAs(guest, "createMatch", { challengeId }), "match-author-hosts");
    });

    test.each([
        ["closed", { status: "closed" }],
        ["past its expiry", { createdAt: Timestamp.fromMillis(Date.now() - 3 * HOUR_MS) }],
    ])("is refused when the challenge is %s", async (description, fields) => {
        await expectRefusal(
            createWaitingMatch(await createAcceptedChallenge(fields)),
            "match-challenge-ended",
        );
    });

    test("closes the challenge when it finishes", async () => {
        const challenge = await createAcceptedChallenge();

        await createFinishedMatch(challenge);

        expect((await readDocument(`challenges/${challenge.challengeId}`)).status).toBe("closed");
    });

    test("releases the challenge when it is abandoned", async () => {
        const challenge = await createAcceptedChallenge();
        const { matchId, host } = await createWaitingMatch(challenge);

        await callAs(host, "leaveMatch", { matchId });

        expect(await readDocument(`challenges/${challenge.challengeId}`)).toMatchObject({
            status: "accepted",
            matchId: null,
        });
    });
});

describe("a rematch", () => {
    test("is ready to start on the same terms once the other player accepts", async () => {
        const {
            matchId: previousMatchId,
            host,
            guest,
        } = await createFinishedMatch({ stake: 15, targetPoints: 3 });
        const { matchId } = await callAs(guest, "createMatch", { previousMatchId });

        await callAs(host, "joinMatch", { matchId });
        await callAs(host, "startMatch", { matchId, stake: 15, targetPoints: 3 });

        expect(await readMatch(matchId)).toMatchObject({ status: "live", hostId: guest.userId });
    });

    test("that both players ask for is one match", async () => {
        const { matchId: previousMatchId, host, guest } = await createFinishedMatch();
        const { matchId } = await callAs(host, "createMatch", { previousMatchId });

        await callAs(guest, "createMatch", { previousMatchId });

        expect(await readActiveMatchId(guest)).toBe(matchId);
    });

    test("leaves the stake unconfirmed for a player who can no longer afford it", async () => {
        const { matchId: previousMatchId, host, guest } = await createFinishedMatch({ stake: 60 });
        const { matchId } = await callAs(host, "createMatch", { previousMatchId });

        await callAs(guest, "joinMatch", { matchId });

        expect(await readMatch(matchId)).toMatchObject({ hostConfirmed: true, guestConfirmed: false });
    });

    test("can be declined, which frees the player who asked", async () => {
        const { matchId: previousMatchId, host, guest } = await createFinishedMatch();
        const { matchId } = await callAs(host, "createMatch", { previousMatchId });

        await callAs(guest, "leaveMatch", { matchId });

        expect(await readActiveMatchId(host)).toBeNull();
    });

    test("is refused for a player outside the match", async () => {
        const { matchId: previousMatchId } = await createFinishedMatch();

        await expectRefusal(
            callAs(await createPlayer(), "createMatch", { previousMatchId }),
            "match-not-found",
        );
    });
});
