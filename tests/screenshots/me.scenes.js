import { Timestamp } from "firebase-admin/firestore";
import { createPlayer, TEST_PASSWORD } from "../../dev/seed/createPlayer.js";
import { expect, test } from "../support/browser/fixtures.js";
import { navigateTo } from "../support/browser/pageStates.js";
import { updateDocument } from "../support/documents.js";

const MEI = { email: "mei@spinward.example", password: TEST_PASSWORD };
const NEWCOMER = { email: "noa@spinward.example", password: TEST_PASSWORD };
const LONGEST_NICKNAMES = { en: "W".repeat(16), "zh-TW": "宇宙無敵超級旋風爆裂陀螺大師本人" };

async function openMeTab(openApp, t, player) {
    const page = await openApp({ player, path: "/me" });
    await expect(page.getByRole("button", { name: `${t("me.menu.leaderboards")}, #` })).toBeVisible();
    return page;
}

test("Me and its sections", async ({ openApp, capture, t }) => {
    const page = await openMeTab(openApp, t, MEI);
    await capture(page, "me");

    await navigateTo(page, "/leaderboards");
    await expect(page.getByRole("button", { name: "Yuna" })).toBeVisible();
    await capture(page, "leaderboards");

    await page.getByRole("tab", { name: t("me.leaderboards.tabs.bottom") }).click();
    await expect(page.getByText(t("me.leaderboards.descriptions.bottom"))).toBeVisible();
    await capture(page, "leaderboards-bottom");

    await navigateTo(page, "/player/seed-kai");
    await expect(page.getByRole("img", { name: t("me.profile.headToHead") })).toBeVisible();
    await capture(page, "profile");

    await navigateTo(page, "/player/deleted");
    await expect(page.getByText(t("me.profile.deleted"))).toBeVisible();
    await capture(page, "profile-removed");

    await navigateTo(page, "/titles");
    await expect(page.getByText(t("me.titles.current"))).toBeVisible();
    await capture(page, "titles");

    await navigateTo(page, "/how-to-play");
    await expect(page.getByText(t("me.howToPlay.intro"))).toBeVisible();
    await capture(page, "how-to-play");

    await navigateTo(page, "/invite");
    await expect(page.getByText(t("me.invite.heading"))).toBeVisible();
    await capture(page, "invite");
});

test("offline with saved data", async ({ openApp, capture, t }) => {
    const page = await openMeTab(openApp, t, MEI);
    await page.getByRole("button", { name: t("me.menu.leaderboards") }).click();
    await expect(page.getByRole("button", { name: "Yuna" })).toBeVisible();
    await page.context().setOffline(true);
    await expect(page.getByRole("status").getByText(t("common.offline"), { exact: true })).toBeVisible();
    await capture(page, "leaderboards-offline");

    await page.getByRole("button", { name: t("common.back") }).click();
    await capture(page, "me-offline");
});

test("a newcomer", async ({ openApp, capture, t }) => {
    await capture(await openMeTab(openApp, t, NEWCOMER), "me-empty");
});

test("the coin claim", async ({ openApp, capture, t }) => {
    const player = await createPlayer({ nickname: "Bo", starCoins: 0, losses: 4 });
    const page = await openMeTab(openApp, t, player);
    await capture(page, "me-claim");

    await updateDocument(`users/${player.userId}/private/account`, { lastCoinClaimAt: Timestamp.now() });
    await expect(page.getByRole("button", { name: t("me.claim.action", { amount: 10 }) })).toBeHidden();
    await capture(page, "me-claim-waiting");
});

test("an invite link", async ({ openApp, capture, t }) => {
    const player = await createPlayer({ nickname: "Ada" });
    const page = await openApp({ player, path: `/invite/${player.inviteCode}` });
    await page.getByRole("button", { name: t("me.invite.redeem") }).click();
    await expect(page.getByText(t("errors.own-invite-code"))).toBeVisible();
    await capture(page, "invite-refused");

    await updateDocument(`users/${player.userId}/private/account`, { invitedBy: "seed-kai" });
    await expect(page.getByText(t("me.invite.invitedBy"))).toBeVisible();
    await capture(page, "invite-redeemed");
});

test("the longest name and figures", async ({ openApp, capture, t, locale }) => {
    const player = await createPlayer({
        nickname: LONGEST_NICKNAMES[locale],
        homeCity: "TW-LIE",
        starCoins: 128450,
        redDiamonds: 1200,
        wins: 1284,
        losses: 1047,
        longestStreak: 112,
        finishCounts: { spin: 12040, over: 3, burst: 2210, extreme: 1980 },
    });
    const page = await openMeTab(openApp, t, player);
    await capture(page, "me-longest");

    await navigateTo(page, "/leaderboards");
    await expect(page.getByRole("button", { name: player.nickname })).toBeVisible();
    await capture(page, "leaderboards-longest");

    // Later scenes show the seeded ranking.
    await updateDocument(`users/${player.userId}`, { starCoins: 100, wins: 0, losses: 0 });
});
