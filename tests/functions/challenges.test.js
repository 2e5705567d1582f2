import { DAY_MS, HOUR_MS } from "@spinward/domain";

import { createPlayer } from "../../dev/seed/createPlayer.js";
import { challengesArea } from "../../functions/src/challenges/index.js";
import { createBoardWriters, readNotificationTypes, writeBlock } from "../support/board.js";
import { createBackend } from "../support/createBackend.js";
import { readCollection, readDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";

const CONTENTION_TIMEOUT_MS = 60_000;

const backend = createBackend();
const { callAs, writeWithTriggers, services } = backend;
const { postChallenge, postComment } = createBoardWriters(backend);

let author;
let rival;
let challenge;

beforeEach(async () => {
    [author, rival] = await Promise.all([createPlayer(), createPlayer()]);
    challenge = await postChallenge(author);
});

function callOnChallenge(player, functionName, { id, path } = challenge) {
    return writeWithTriggers(path, () => callAs(player, functionName, { challengeId: id }));
}

describe("acceptChallenge", () => {
    test(
        "the first of two simultaneous accepts wins",
        async () => {
            const players = [rival, await createPlayer()];

            const results = await Promise.allSettled(
                players.map((player) => callAs(player, "acceptChallenge", { challengeId: challenge.id })),
            );

            const winnerIndex = results.findIndex(({ status }) => status === "fulfilled");
            expect(results[1 - winnerIndex].reason.details.reason).toBe("challenge-accepted");
            expect(await readDocument(challenge.path)).toMatchObject({
                status: "accepted",
                acceptedById: players[winnerIndex].userId,
            });
        },
        CONTENTION_TIMEOUT_MS,
    );

    test("a repeated event notifies and pushes once", async () => {
        const { redeliverEvent } = await callOnChallenge(rival, "acceptChallenge");

        await redeliverEvent();

        expect(await readNotificationTypes(author)).toEqual(["challengeAccepted"]);
        expect(services.pushService.calls.filter(({ userId }) => userId === author.userId)).toMatchObject([
            { payload: { type: "challengeAccepted", actorId: rival.userId, targetId: challenge.id } },
        ]);
    });

    test("a retry by the accepter succeeds", async () => {
        await callOnChallenge(rival, "acceptChallenge");

        await expect(callAs(rival, "acceptChallenge", { challengeId: challenge.id })).resolves.toHaveProperty(
            "serverTime",
        );
    });

    test("the author is refused", async () => {
        await expectRefusal(callOnChallenge(author, "acceptChallenge"), "challenge-own");
    });

    test("a player whom the author blocked is refused", async () => {
        await writeBlock(author, rival);

        await expectRefusal(callOnChallenge(rival, "acceptChallenge"), "challenge-unavailable");
    });

    test("an overdue challenge is refused before the clean-up has run", async () => {
        const overdueChallenge = await postChallenge(author, { createdAt: Date.now() - 3 * HOUR_MS });

        await expectRefusal(callOnChallenge(rival, "acceptChallenge", overdueChallenge), "challenge-expired");
    });

    test("the accepter can join a match that the author was already hosting", async () => {
        const { matchId } = await callAs(author, "createMatch", { challengeId: challenge.id });

        await callOnChallenge(rival, "acceptChallenge");

        await expect(callAs(rival, "joinMatch", { matchId })).resolves.toMatchObject({ matchId });
    });
});

describe("an accepted challenge", () => {
    beforeEach(() => callOnChallenge(rival, "acceptChallenge"));

    test("reopens when the accepter withdraws, and its author is notified", async () => {
        await callOnChallenge(rival, "withdrawFromChallenge");

        expect(await readDocument(challenge.path)).toMatchObject({ status: "open", acceptedById: null });
        expect(await readNotificationTypes(author)).toContain("challengeWithdrawn");
    });

    test("is unchanged when another player withdraws", async () => {
        await callOnChallenge(author, "withdrawFromChallenge");

        expect(await readDocument(challenge.path)).toMatchObject({ acceptedById: rival.userId });
    });

    test("notifies the accepter when the author hosts", async () => {
        await callOnChallenge(author, "createMatch");

        expect(await readNotificationTypes(rival)).toEqual(["challengeStarted"]);
    });

    test("no longer invites an accepter who withdrew", async () => {
        const { matchId } = await callAs(author, "createMatch", { challengeId: challenge.id });

        await callOnChallenge(rival, "withdrawFromChallenge");

        await expectRefusal(callAs(rival, "joinMatch", { matchId }), "match-not-found");
    });

    test("refuses a withdrawal after the accepter has joined the match", async () => {
        const { matchId } = await callAs(author, "createMatch", { challengeId: challenge.id });
        await callAs(rival, "joinMatch", { matchId });

        await expectRefusal(callOnChallenge(rival, "withdrawFromChallenge"), "challenge-in-battle");
    });

    test.each([
        ["closes", (reference) => reference.update({ status: "closed" })],
        ["deletes", (reference) => reference.delete()],
    ])("notifies the accepter when the author %s it", async (_description, write) => {
        await writeWithTriggers(challenge.path, write);

        expect(await readNotificationTypes(rival)).toEqual(["challengeClosed"]);
    });

    test("reopens when the accepter's account is erased", async () => {
        await challengesArea.eraseUserData(rival.userId);

        expect(await readDocument(challenge.path)).toMatchObject({ status: "open", acceptedById: null });
    });
});

test("deleting a challenge deletes its comments", async () => {
    await postComment(rival, challenge);

    await writeWithTriggers(challenge.path, (reference) => reference.delete());

    expect(await readCollection(`${challenge.path}/comments`)).toEqual([]);
});

test("erasing an account deletes its challenges", async () => {
    await challengesArea.eraseUserData(author.userId);

    expect(await readDocument(challenge.path)).toBeUndefined();
});

test("the clean-up expires exactly the overdue challenges", async () => {
    const now = Date.now();
    const cases = [
        [{ createdAt: now - 3 * HOUR_MS }, "expired"],
        [{ createdAt: now - 3 * HOUR_MS + 1 }, "open"],
        [{ scheduledAt: now - 2 * HOUR_MS, status: "accepted" }, "expired"],
        [{ scheduledAt: now - 2 * HOUR_MS + 1, createdAt: now - DAY_MS }, "open"],
        [{ createdAt: now - DAY_MS, status: "closed" }, "closed"],
    ];
    const challenges = await Promise.all(cases.map(([fields]) => postChallenge(author, fields)));

    await challengesArea.runCleanup(now);

    const storedChallenges = await Promise.all(challenges.map(({ path }) => readDocument(path)));
    expect(storedChallenges.map(({ status }) => status)).toEqual(
        cases.map(([, expectedStatus]) => expectedStatus),
    );
});
