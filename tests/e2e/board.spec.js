import { randomUUID } from "node:crypto";

import { HOUR_MS, MINUTE_MS } from "@spinward/domain";

import { createChallenge, createComment } from "../../dev/seed/createChallenge.js";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { expect, test } from "../support/browser/fixtures.js";
import { navigateTo } from "../support/browser/pageStates.js";
import { pickSchedule } from "../support/browser/pickSchedule.js";
import { reloadOffline } from "../support/browser/reloadOffline.js";
import { readCollection } from "../support/documents.js";
import { waitUntil } from "../support/waitUntil.js";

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
    // The empty state replaces the floating button of the same name, which would lose a press in progress.
    await expect(page.getByRole("heading", { name: "The arena is open" })).toBeVisible();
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

test("an author works through a busy thread and closes the challenge", async ({ openApp }) => {
    const [author, commenter] = await Promise.all([createPlayer({ homeCity: "TW-TTT" }), createPlayer()]);
    const venue = createVenue();
    const parentId = await createChallenge({ authorId: author.userId, city: "TW-TTT", venue });
    for (let number = 1; number <= 21; number += 1) {
        await createComment({ authorId: commenter.userId, parentId, text: `Question ${number}` });
    }
    await waitUntil(async () => (await readCollection(`users/${author.userId}/notifications`)).length === 21);
    const page = await openApp({ player: author, path: "/notifications" });

    await test.step("marks more than a page of notifications as read", async () => {
        await page.getByRole("button", { name: "Mark all as read" }).click();
        await expect(page.getByRole("button", { name: "Mark all as read" })).toBeHidden();
        await expect(page.getByRole("button", { name: /^Unread/ })).toHaveCount(0);
    });

    await test.step("pages to the first comment", async () => {
        await page.getByRole("button", { name: "commented on a challenge" }).first().click();
        await page.getByRole("button", { name: "Show earlier comments" }).click();
        await expect(page.getByText("Question 1", { exact: true })).toBeVisible();
    });

    await test.step("sends an answer, which scrolls into view, and deletes it", async () => {
        await page.getByRole("textbox", { name: "Write a comment" }).fill("We are full");
        await page.getByRole("button", { name: "Send comment" }).click();
        await expect(page.getByRole("button", { name: "Delete comment" })).toBeInViewport();
        await page.getByRole("button", { name: "Delete comment" }).click();
        await page.getByRole("button", { name: "Delete", exact: true }).click();
        await expect(page.getByText("We are full")).toHaveCount(0);
    });

    await test.step("closes the challenge, which leaves the Board", async () => {
        await page.getByRole("button", { name: "More actions" }).click();
        await page.getByRole("button", { name: "Close challenge" }).click();
        await page
            .getByRole("dialog", { name: "Close this challenge?" })
            .getByRole("button", { name: "Close challenge" })
            .click();
        await expect(page.getByText("Challenge closed")).toBeVisible();
        await navigateTo(page, "/");
        await expect(page.getByText("The arena is open")).toBeVisible();
    });
});
