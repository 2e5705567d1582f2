import { randomUUID } from "node:crypto";

import { HOUR_MS, MINUTE_MS } from "@spinward/domain";

import { createChallenge, createComment } from "../../dev/seed/createChallenge.js";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { expect, test } from "../support/browser/fixtures.js";
import { pickSchedule } from "../support/browser/pickSchedule.js";
import { reloadOffline } from "../support/browser/reloadOffline.js";

// Tests share one project, so each has its own city and finds its rows by a unique venue.
function createVenue() {
    return `Park ${randomUUID().replace(/\D/g, "").slice(0, 8)}`;
}

test("acceptance 2: a challenge 10 minutes ahead is rejected, and one an hour ahead appears for Taipei users", async ({
    openApp,
}) => {
    const venue = createVenue();
    const [page, viewerPage] = await Promise.all([
        openApp({ player: await createPlayer() }),
        openApp({ player: await createPlayer() }),
    ]);
    await page.getByRole("button", { name: "Post a challenge" }).click();
    await page.getByRole("radio", { name: "Scheduled" }).click();
    await page.getByRole("textbox", { name: "Venue" }).fill(venue);

    await pickSchedule(page, Date.now() + 10 * MINUTE_MS);
    await page.getByRole("button", { name: "Post challenge" }).click();

    await expect(page.getByText("Choose a time at least 15 minutes ahead.")).toBeVisible();
    await expect(page.getByRole("textbox", { name: "Venue" })).toHaveValue(venue);

    const clockTime = await pickSchedule(page, Date.now() + HOUR_MS);
    await page.getByRole("button", { name: "Post challenge" }).click();

    await expect(viewerPage.getByRole("button", { name: "City: Taipei" })).toBeVisible();
    await expect(viewerPage.getByRole("button", { name: venue })).toContainText(clockTime);

    // Registration's test expects an empty board in Taipei.
    await page.getByRole("button", { name: venue }).click();
    await page.getByRole("button", { name: "More actions" }).click();
    await page.getByRole("button", { name: "Delete challenge" }).click();
    await page
        .getByRole("dialog", { name: "Delete this challenge?" })
        .getByRole("button", { name: "Delete challenge" })
        .click();
    await expect(viewerPage.getByRole("button", { name: venue })).toBeHidden();
});

test("a player accepts and comments, the author follows the notification, and both reach the stakes", async ({
    openApp,
    t,
}) => {
    const author = await createPlayer({ nickname: "Mei", homeCity: "TW-KEE" });
    const rival = await createPlayer({ nickname: "Kai", homeCity: "TW-KEE" });
    const venue = createVenue();
    await createChallenge({ authorId: author.userId, city: "TW-KEE", venue });
    const [authorPage, rivalPage] = await Promise.all([
        openApp({ player: author }),
        openApp({ player: rival }),
    ]);

    await rivalPage.getByRole("button", { name: venue }).click();
    await rivalPage.getByRole("button", { name: "Accept", exact: true }).click();
    await rivalPage.getByRole("textbox", { name: "Write a comment" }).fill("At the north gate?");
    await rivalPage.getByRole("button", { name: "Send comment" }).click();

    await authorPage.getByRole("button", { name: "Notifications, 2 unread" }).click();
    await authorPage.getByRole("button", { name: "Kai commented on a challenge" }).click();
    await expect(authorPage.getByText("At the north gate?")).toBeVisible();

    await authorPage.getByRole("button", { name: "Start battle" }).click();
    await rivalPage.getByRole("button", { name: "Join battle" }).click();
    for (const page of [authorPage, rivalPage]) {
        await expect(page.getByRole("textbox", { name: t("battle.staking.yourStake") })).toBeVisible();
    }
});

test("the Board shows its cached rows after a reload without a connection", async ({ openApp }) => {
    const author = await createPlayer({ nickname: "Yuna" });
    const venue = createVenue();
    await createChallenge({ authorId: author.userId, city: "TW-PEN", venue });
    const page = await openApp({ player: await createPlayer({ homeCity: "TW-PEN" }) });
    await page.waitForFunction(
        (texts) => texts.every((text) => JSON.stringify(localStorage).includes(text)),
        [venue, "Yuna"],
    );

    await reloadOffline(page);

    await expect(page.getByText("Showing what was saved at")).toBeVisible();
    await expect(page.getByRole("button", { name: venue })).toContainText("Yuna");
});

test("a moderator hides a reported comment, and it leaves the reporter's thread", async ({ openApp }) => {
    const [reporter, offender, moderator] = await Promise.all([
        createPlayer(),
        createPlayer({ nickname: "Ren" }),
        createPlayer({ roles: ["moderator"] }),
    ]);
    const challengeId = await createChallenge({ authorId: reporter.userId, city: "TW-KIN" });
    const text = `Send a deposit to ${createVenue()}`;
    await createComment({ authorId: offender.userId, parentId: challengeId, text });
    const page = await openApp({ player: reporter, path: `/challenge/${challengeId}` });

    await page.getByRole("button", { name: "Report or block Ren" }).click();
    await page.getByRole("button", { name: "Report comment" }).click();
    await page.getByRole("radio", { name: "Scam" }).click();
    await page.getByRole("button", { name: "Send report" }).click();
    await expect(page.getByText("A moderator will take a look.")).toBeVisible();

    const moderatorPage = await openApp({ player: moderator, path: "/moderation" });
    await moderatorPage
        .getByRole("group")
        .filter({ hasText: text })
        .getByRole("button", { name: "Hide" })
        .click();

    await expect(page.getByText(text)).toBeHidden();
    await moderatorPage.getByRole("tab", { name: "Hidden" }).click();
    await expect(moderatorPage.getByText(text)).toBeVisible();
});
