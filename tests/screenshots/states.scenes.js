import { createPlayer } from "../../dev/seed/createPlayer.js";
import { expect, test } from "../support/browser/fixtures.js";
import { failBackend, navigateTo, stallBackend, stallFirestore } from "../support/browser/pageStates.js";

// The screens that read on opening. The other tabs and the match history have these states in their own scenes.
const PATHS_BY_SCREEN = {
    challenge: "/challenge/seed-tainan",
    notifications: "/notifications",
    moderation: "/moderation",
    "battle-tab": "/battle",
    match: "/match/seed-match-1",
    "match-detail": "/history/seed-match-1",
    tournament: "/events/seed-winter-cup",
    "tournament-editor": "/tournament-editor/seed-winter-cup",
    bracket: "/bracket/unknown",
    post: "/post/seed-stamina-builds",
    "post-editor": "/compose/seed-stamina-builds",
    "my-posts": "/my-posts",
    shop: "/shop",
    leaderboards: "/leaderboards",
    profile: "/player/seed-hao",
    titles: "/titles",
};

/** Opens the Board of a city without challenges, so that no row of another screen is cached. */
async function openEmptyBoard(openApp, t) {
    const page = await openApp({ player: await createPlayer({ homeCity: "TW-HUA", roles: ["moderator"] }) });
    await expect(page.getByText(t("board.empty.title"))).toBeVisible();
    return page;
}

for (const [name, path] of Object.entries(PATHS_BY_SCREEN)) {
    test(`${name} while loading and after a failure`, async ({ openApp, capture, t }) => {
        const page = await openEmptyBoard(openApp, t);
        await failBackend(page);
        const resumeBackend = await stallBackend(page);
        await navigateTo(page, path);
        await expect(page.getByRole("progressbar", { name: t("common.loading") })).toBeVisible();
        await capture(page, `${name}-loading`);

        resumeBackend();
        await expect(page.getByRole("heading", { name: t("common.loadFailed") })).toBeVisible();
        await capture(page, `${name}-error`);
    });

    test(`${name} offline without saved data`, async ({ openApp, capture, t }) => {
        const page = await openEmptyBoard(openApp, t);
        await page.context().setOffline(true);
        await expect(page.getByRole("status").getByText(t("common.offline"), { exact: true })).toBeVisible();
        await navigateTo(page, path);
        await expect(page.getByRole("heading", { name: t("common.noConnection.title") })).toBeVisible();
        await capture(page, `${name}-offline`);
    });
}

test("comments while loading and after a failure", async ({ openApp, capture, t }) => {
    const page = await openApp({ player: await createPlayer() });
    const challengeCard = page.getByRole("button", { name: "Daan Park, north pavilion" });
    await expect(challengeCard).toContainText("Kai");
    await failBackend(page);
    const resumeBackend = await stallBackend(page);
    await challengeCard.click();
    await expect(page.getByRole("heading", { name: t("board.comments.title") })).toBeVisible();
    await capture(page, "comments-loading");

    resumeBackend();
    await expect(page.getByRole("heading", { name: t("common.loadFailed") })).toBeVisible();
    await capture(page, "comments-error");
});

test("the first read of the profile, online and offline", async ({ openApp, capture, t }) => {
    const page = await openApp({ player: await createPlayer(), path: "about:blank" });
    await stallFirestore(page);
    await page.goto("/");
    await expect(page.getByText(t("app.connecting"))).toBeVisible();
    await capture(page, "connecting");

    await page.context().setOffline(true);
    await expect(page.getByRole("button", { name: t("app.signOut") })).toBeVisible();
    await capture(page, "connecting-offline");
});
