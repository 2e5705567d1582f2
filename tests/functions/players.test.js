import { DAY_MS, HOUR_MS } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { createBackend } from "../support/createBackend.js";
import { readDocument, updateDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";

const CONTENTION_TIMEOUT_MS = 60_000;

const { callAs } = createBackend();

function readProfile(player) {
    return readDocument(`users/${player.userId}`);
}

function getAccountPath(player) {
    return `users/${player.userId}/private/account`;
}

async function createPlayerWhoClaimed({ elapsedMs }) {
    const player = await createPlayer({ starCoins: 0 });
    await updateDocument(getAccountPath(player), {
        lastCoinClaimAt: Timestamp.fromMillis(Date.now() - elapsedMs),
    });
    return player;
}

describe("claimStarCoins", () => {
    test("credits 10 coins to a player at 0", async () => {
        const player = await createPlayer({ starCoins: 0 });

        await callAs(player, "claimStarCoins");

        expect(await readProfile(player)).toMatchObject({ starCoins: 10 });
    });

    test.each([1, 10])("refuses a player with %i coins", async (starCoins) => {
        const player = await createPlayer({ starCoins });

        await expectRefusal(callAs(player, "claimStarCoins"), "coins-remaining");
    });

    test(
        "two simultaneous claims both succeed and credit once",
        async () => {
            const player = await createPlayer({ starCoins: 0 });

            await Promise.all([callAs(player, "claimStarCoins"), callAs(player, "claimStarCoins")]);

            expect(await readProfile(player)).toMatchObject({ starCoins: 10 });
        },
        CONTENTION_TIMEOUT_MS,
    );

    test("refuses a player who lost the claimed coins at once", async () => {
        const player = await createPlayer({ starCoins: 0 });
        await callAs(player, "claimStarCoins");
        await updateDocument(`users/${player.userId}`, { starCoins: 0 });

        await expectRefusal(callAs(player, "claimStarCoins"), "coin-claim-too-soon");
    });

    test("a refusal names the hours until the next claim", async () => {
        const player = await createPlayerWhoClaimed({ elapsedMs: 21.5 * HOUR_MS });

        await expect(callAs(player, "claimStarCoins")).rejects.toHaveProperty("details.hours", 3);
    });

    test("credits again after 24 hours", async () => {
        const player = await createPlayerWhoClaimed({ elapsedMs: DAY_MS });

        await callAs(player, "claimStarCoins");

        expect(await readProfile(player)).toMatchObject({ starCoins: 10 });
    });

    test("refuses a signed-out caller", async () => {
        await expectRefusal(callAs(null, "claimStarCoins"), "signed-out");
    });
});

describe("redeemInviteCode", () => {
    let inviter;
    let friend;

    beforeEach(async () => {
        [inviter, friend] = await Promise.all([createPlayer(), createPlayer()]);
    });

    test("records the inviter and raises the inviter's social count", async () => {
        await callAs(friend, "redeemInviteCode", { code: inviter.inviteCode });

        expect(await readDocument(getAccountPath(friend))).toMatchObject({ invitedBy: inviter.userId });
        expect(await readProfile(inviter)).toMatchObject({ socialCount: 1 });
    });

    test("accepts a pasted link in lower case", async () => {
        const link = `https://spinward.example/invite/${inviter.inviteCode.toLowerCase()}`;

        await callAs(friend, "redeemInviteCode", { code: link });

        expect(await readDocument(getAccountPath(friend))).toMatchObject({ invitedBy: inviter.userId });
    });

    test("a retry with the same code counts once", async () => {
        await callAs(friend, "redeemInviteCode", { code: inviter.inviteCode });

        await callAs(friend, "redeemInviteCode", { code: inviter.inviteCode });

        expect(await readProfile(inviter)).toMatchObject({ socialCount: 1 });
    });

    test("two friends who redeem at once both count", async () => {
        const friends = [friend, await createPlayer()];

        await Promise.all(
            friends.map((player) => callAs(player, "redeemInviteCode", { code: inviter.inviteCode })),
        );

        expect(await readProfile(inviter)).toMatchObject({ socialCount: 2 });
    });

    test("refuses a second inviter", async () => {
        const otherInviter = await createPlayer();
        await callAs(friend, "redeemInviteCode", { code: inviter.inviteCode });

        await expectRefusal(
            callAs(friend, "redeemInviteCode", { code: otherInviter.inviteCode }),
            "invite-already-redeemed",
        );
    });

    test("refuses the caller's own code", async () => {
        await expectRefusal(
            callAs(friend, "redeemInviteCode", { code: friend.inviteCode }),
            "own-invite-code",
        );
    });

    test("refuses the code of a deleted account", async () => {
        await getFirestore().doc(getAccountPath(inviter)).delete();

        await expectRefusal(callAs(friend, "redeemInviteCode", { code: inviter.inviteCode }), "code-unknown");
    });

    test("refuses a code of the wrong length", async () => {
        await expectRefusal(callAs(friend, "redeemInviteCode", { code: "ABC" }), "code-length:7");
    });
});
