import { randomUUID } from "node:crypto";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { createBackend } from "../support/createBackend.js";
import { readCollection, readDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";

const PROFILE_FIELDS = { nickname: "小美", homeCity: "TW-TPE", hasAcceptedTerms: true };

const { callAs } = createBackend();

function buildNewUser() {
    const userId = randomUUID();
    return { userId, email: `${userId}@spinward.example` };
}

function createProfile(user, fields) {
    return callAs(user, "createProfile", { ...PROFILE_FIELDS, ...fields });
}

function readAccount({ userId }) {
    return readDocument(`users/${userId}/private/account`);
}

test("a new profile has 100 star coins, no diamonds and the first title", async () => {
    const user = buildNewUser();

    await createProfile(user);

    expect(await readDocument(`users/${user.userId}`)).toMatchObject({
        nickname: "小美",
        starCoins: 100,
        titleLevel: 1,
    });
    expect(await readAccount(user)).toMatchObject({
        email: user.email,
        authMethods: ["password"],
        redDiamonds: 0,
        invitedBy: null,
        termsAcceptedAt: expect.anything(),
    });
});

test("the public profile holds no private field", async () => {
    const user = buildNewUser();

    await createProfile(user);

    const profileFields = Object.keys(await readDocument(`users/${user.userId}`));
    expect(Object.keys(await readAccount(user)).filter((field) => profileFields.includes(field))).toEqual([]);
});

test("balances and roles in the request are ignored", async () => {
    const user = buildNewUser();

    await createProfile(user, { starCoins: 9999, redDiamonds: 9999, roles: ["moderator"] });

    expect(await readDocument(`users/${user.userId}`)).toMatchObject({ starCoins: 100 });
    expect(await readAccount(user)).toMatchObject({ redDiamonds: 0, roles: [] });
});

test("a repeated call keeps the profile and assigns no second invite code", async () => {
    const player = await createPlayer({ nickname: "Kai", starCoins: 40 });

    await createProfile(player);

    expect(await readDocument(`users/${player.userId}`)).toMatchObject({ nickname: "Kai", starCoins: 40 });
    expect((await readCollection("codes")).filter((code) => code.targetId === player.userId)).toHaveLength(1);
});

test("a pasted invite link sets invitedBy and counts for the inviter", async () => {
    const [inviter, user] = [await createPlayer(), buildNewUser()];

    await createProfile(user, {
        inviteCode: `https://spinward.example/invite/${inviter.inviteCode.toLowerCase()}`,
    });

    expect(await readAccount(user)).toMatchObject({ invitedBy: inviter.userId });
    expect(await readDocument(`users/${inviter.userId}`)).toMatchObject({ socialCount: 1 });
});

test("a repeated call with one's own code does not set invitedBy", async () => {
    const player = await createPlayer();

    await createProfile(player, { inviteCode: player.inviteCode });

    expect(await readAccount(player)).toMatchObject({ invitedBy: null });
});

test.each([
    [{ inviteCode: "ZZZZZZZ" }, "code-unknown"],
    [{ nickname: "美" }, "text-too-short:2"],
    [{ nickname: "a".repeat(17) }, "text-too-long:16"],
    [{ homeCity: "Taipei" }, "city-required"],
    [{ hasAcceptedTerms: false }, "terms-required"],
])("%j is refused with %s and creates no profile", async (fields, expectedReason) => {
    const user = buildNewUser();

    await expectRefusal(createProfile(user, fields), expectedReason);

    expect(await readDocument(`users/${user.userId}`)).toBeUndefined();
});

test("a signed-out caller cannot create a profile", async () => {
    await expectRefusal(createProfile(null), "signed-out");
});
