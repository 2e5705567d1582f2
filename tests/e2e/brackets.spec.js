import { describeBracket } from "@spinward/domain";

import {
    buildResult,
    chooseHigherSeed,
    createPlayerNames,
    playBracket,
} from "../../dev/seed/bracketResults.js";
import {
    appendResults,
    createBracketWithResults,
    TEST_BRACKET_PASSWORD,
} from "../../dev/seed/createBracketWithResults.js";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { chooseScores, dragGrid, getBracketPageUrl, getMatchCard } from "../support/browser/brackets.js";
import { expect, test } from "../support/browser/fixtures.js";
import { readCollection } from "../support/documents.js";

function getButton(page, name) {
    return page.getByRole("button", { name, exact: true });
}

async function createBracketInApp(page, pastedNames) {
    await page.getByLabel("Title").fill("Saturday Club Cup");
    await page.getByLabel("Co-edit password").fill(TEST_BRACKET_PASSWORD);
    await page.getByLabel("Player names").fill(pastedNames);
    await getButton(page, "Create bracket").click();
}

async function showReadyMatches(page) {
    await page.getByRole("radio", { name: /^Ready/ }).click();
}

async function enterResult(page, slot, aScore, bScore) {
    await getMatchCard(page, slot).click();
    await chooseScores(page, aScore, bScore);
    await getButton(page, "Save result").click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
}

async function readLog(shareSlug) {
    const results = await readCollection(`brackets/${shareSlug}/results`);
    return results.sort((first, second) => first.sequence - second.sequence);
}

/** Appends results in playing order, with the higher seed winning, until `slot` is ready. */
async function playUntilReady({ shareSlug, playerNames, authorId }, slot) {
    const log = await readLog(shareSlug);
    const newResults = [];
    for (;;) {
        const [match] = describeBracket(playerNames, [...log, ...newResults]).readyMatches;
        if (match.slot === slot) {
            return appendResults(shareSlug, newResults, { authorId, firstSequence: log.length + 1 });
        }
        newResults.push(buildResult(match, chooseHigherSeed(match)));
    }
}

test("acceptance 9: a bracket of 5 players pads to 8 slots with 3 byes that auto-advance", async ({
    openApp,
}) => {
    const page = await openApp({ player: await createPlayer(), path: "/bracket-setup" });

    await createBracketInApp(page, "Mei、Kai、阿哲、<script>、=1+1");

    await expect(getMatchCard(page, "W1-\\d")).toHaveCount(4);
    await expect(page.getByRole("button", { name: /^W1-.* vs Bye$/ })).toHaveCount(3);
    await expect(getButton(page, "W1-2: <script> vs =1+1, ready")).toBeVisible();
    await expect(getButton(page, "W2-1: Mei vs Winner of W1-2")).toBeVisible();
    await expect(getButton(page, "W2-2: Kai vs 阿哲, ready")).toBeVisible();
});

test("acceptance 10: a shared link shows scores that cannot be edited without the password", async ({
    openApp,
}) => {
    const results = playBracket(createPlayerNames(4)).slice(0, 1);
    const shareSlug = await createBracketWithResults({ ownerId: (await createPlayer()).userId, results });
    const page = await openApp({ path: `/bracket/${shareSlug}` });

    await getButton(page, "W1-1: Player 1 4–0 Player 4").click();

    const sheet = page.getByRole("dialog");
    await expect(sheet.getByText("Player 1 4–0 Player 4")).toBeVisible();
    await expect(getButton(sheet, "Sign in to edit")).toBeVisible();
    await expect(sheet.getByRole("textbox")).toHaveCount(0);
    await expect(getButton(sheet, "Save result")).toHaveCount(0);
});

test("a 256-player grid pans by touch, mounts few cards, and zooms out and back", async ({ openApp }) => {
    const ownerId = (await createPlayer()).userId;
    const shareSlug = await createBracketWithResults({ ownerId, playerNames: createPlayerNames(256) });
    const page = await openApp({ path: `/bracket/${shareSlug}` });
    await expect(getMatchCard(page, "W1-1")).toBeInViewport();

    await dragGrid(page, -450);
    await dragGrid(page, -450);

    await expect(getMatchCard(page, "W1-1")).toHaveCount(0);
    expect(await getMatchCard(page).count()).toBeLessThanOrEqual(80);
    await getButton(page, "Fit to screen").click();
    await expect(getMatchCard(page)).toHaveCount(0);
    await getButton(page, "Zoom in here").click();
    await expect(getMatchCard(page).first()).toBeAttached();
});

test("a 37-player event runs with two co-editors, a no-show, a late correction and a viewer", async ({
    openApp,
}) => {
    const [organiser, ...editors] = await Promise.all([createPlayer(), createPlayer(), createPlayer()]);
    const playerNames = createPlayerNames(37);
    const organiserPage = await openApp({ player: organiser, path: "/bracket-setup" });

    const shareSlug = await test.step("the organiser pastes a spreadsheet and copies the link", async () => {
        await createBracketInApp(
            organiserPage,
            playerNames.map((name, index) => `${index + 1}\t${name}`).join("\r\n"),
        );
        await getButton(organiserPage, "Share").click();
        await getButton(organiserPage, "Copy link").click();
        await getButton(organiserPage, "Dismiss").click({ position: { x: 5, y: 5 } });
        const link = await organiserPage.evaluate(() => navigator.clipboard.readText());
        expect(link).toMatch(getBracketPageUrl(""));
        return link.split("/").pop();
    });
    const event = { shareSlug, playerNames, authorId: organiser.userId };
    const viewerPage = await openApp({ path: getBracketPageUrl(shareSlug) });

    const [firstPage, secondPage] = await test.step("two co-editors unlock", () =>
        Promise.all(
            editors.map(async (player) => {
                const page = await openApp({ player, path: `/bracket/${shareSlug}` });
                await getButton(page, "Unlock editing").click();
                await page.getByLabel("Co-edit password").fill(TEST_BRACKET_PASSWORD);
                await getButton(page, "Unlock").click();
                await expect(page.getByRole("dialog")).toHaveCount(0);
                await showReadyMatches(page);
                return page;
            }),
        ));

    await test.step("both enter a result at once, and a no-show loses by walkover", async () => {
        await Promise.all([enterResult(firstPage, "W1-2", 4, 1), enterResult(secondPage, "W1-10", 4, 3)]);
        await getMatchCard(firstPage, "W1-18").click();
        await getButton(firstPage, "Walkover").click();
        await getButton(firstPage, "Player 34 (seed 34) advances").click();
        await expect(organiserPage.getByText("3 of 72 matches played")).toBeVisible();
    });

    await test.step("three rounds later the organiser corrects W1-2", async () => {
        await playUntilReady(event, "W4-1");
        await expect(organiserPage.getByText("54 of 72 matches played")).toBeVisible();
        await getButton(organiserPage, "W1-2: Player 32 4–1 Player 33").click();
        await chooseScores(organiserPage, 1, 4);
        await getButton(organiserPage, "Save result").click();
        const confirmation = organiserPage.getByRole("dialog", { name: "Change the winner to Player 33?" });
        await expect(confirmation.getByText("Player 1 4–2 Player 32")).toBeVisible();
        await confirmation.getByRole("button", { name: /^Change and clear \d+ results$/ }).click();
        await expect(getButton(secondPage, "W2-1: Player 1 vs Player 33, ready")).toBeVisible();
    });

    await test.step("the losers' finalist forces a reset and wins it", async () => {
        await playUntilReady(event, "GF1");
        await enterResult(firstPage, "GF1", 2, 4);
        await enterResult(secondPage, "GF2", 3, 5);
        await getButton(organiserPage, "Placements").click();
        await expect(organiserPage.getByRole("heading", { name: "Player 2" })).toBeVisible();
    });

    await test.step("the viewer's page has followed without a reload", async () => {
        await expect(viewerPage.getByText("73 of 73 matches played")).toBeVisible();
        await expect(viewerPage.getByRole("listitem").first()).toHaveText("1Player 2");
        await expect(viewerPage.getByRole("article", { name: "W1-18" })).toContainText("W/O");
    });
});
