import { getFirestore } from "firebase-admin/firestore";

import { buildResult, createPlayerNames, playBracket } from "../../dev/seed/bracketResults.js";
import {
    appendResults,
    createBracketWithResults,
    TEST_BRACKET_PASSWORD,
} from "../../dev/seed/createBracketWithResults.js";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { chooseScores, getBracketPageUrl, getMatchCard } from "../support/browser/brackets.js";
import { expect, test } from "../support/browser/fixtures.js";
import { navigateTo, stallBackend } from "../support/browser/pageStates.js";
import { updateDocument } from "../support/documents.js";

const CLUB_PLAYERS = ["阿哲", "Kai", "Yuna", "Mei", "Leo", "小安", "Ivy"];
const CLUB_RESULTS = playBracket(CLUB_PLAYERS);
const LONG_NAMES = ["陀".repeat(40), "Maximiliana Featherstonehaugh-Cholmondel", "<script>", "=1+1", "Mei"];

async function openOwnBracket(openApp, fields) {
    const player = await createPlayer({ nickname: "Mei" });
    const shareSlug = await createBracketWithResults({
        ownerId: player.userId,
        playerNames: CLUB_PLAYERS,
        ...fields,
    });
    const page = await openApp({ player, path: `/bracket/${shareSlug}` });
    await expect(getMatchCard(page).first()).toBeVisible();
    return { page, shareSlug, player };
}

function pressButton(page, name) {
    return page.getByRole("button", { name, exact: true }).last().click();
}

function closeSheet(page, t) {
    return page
        .getByRole("button", { name: t("common.dismiss") })
        .last()
        .click({ position: { x: 5, y: 5 } });
}

test("set-up", async ({ openApp, capture, t }) => {
    const page = await openApp({ player: await createPlayer(), path: "/bracket-setup" });
    await expect(page.getByLabel(t("bracket.setup.namesField"))).toBeVisible();
    await capture(page, "setup-empty");
    await pressButton(page, t("bracket.setup.create"));
    await capture(page, "setup-errors");
    await page.getByLabel(t("bracket.setup.titleField"), { exact: true }).fill("Saturday Club Cup");
    await page.getByLabel(t("bracket.access.password")).fill(TEST_BRACKET_PASSWORD);
    await page.getByLabel(t("bracket.setup.namesField")).fill("1. 阿哲\n2. Kai\n3. 小明\n4. 小明\n5. Leo");
    await capture(page, "setup-preview");
    await pressButton(page, t("bracket.setup.editPlayer", { seed: 1, name: "阿哲" }));
    await capture(page, "setup-player");
});

test("grid, lists and sheets", async ({ openApp, capture, t }) => {
    const { page } = await openOwnBracket(openApp, { results: CLUB_RESULTS.slice(0, 2) });
    await capture(page, "winners");
    for (const view of ["losers", "final", "ready"]) {
        await page.getByRole("radio", { name: t(`bracket.views.${view}`, { count: 2 }) }).click();
        await capture(page, view);
    }
    await getMatchCard(page, "W1-4").click();
    await chooseScores(page, 4, 2);
    await capture(page, "result");
    await chooseScores(page, 3, 3);
    await capture(page, "result-tie");
    await pressButton(page, t("bracket.result.walkover"));
    await capture(page, "walkover");
    await closeSheet(page, t);
    await closeSheet(page, t);
    const sheetLabels = {
        search: "bracket.search.title",
        rounds: "bracket.grid.rounds",
        share: "common.share",
        menu: "common.moreActions",
    };
    for (const [name, labelKey] of Object.entries(sheetLabels)) {
        await pressButton(page, t(labelKey));
        await capture(page, name);
        await closeSheet(page, t);
    }
    await pressButton(page, t("bracket.views.placements"));
    await capture(page, "placements-empty");
    await navigateTo(page, "/events");
    await page.getByRole("tab", { name: t("bracket.list.tournament") }).click();
    await expect(page.getByRole("button", { name: "Saturday Club Cup" })).toBeVisible();
    await capture(page, "my-brackets");
});

test("a finished bracket and its correction", async ({ openApp, capture, t }) => {
    const { page } = await openOwnBracket(openApp, { results: CLUB_RESULTS });
    await pressButton(page, t("bracket.views.placements"));
    await capture(page, "placements");
    await page.getByRole("radio", { name: t("bracket.views.winners") }).click();
    await getMatchCard(page, "W2-1").click();
    await chooseScores(page, 2, 4);
    await pressButton(page, t("bracket.result.save"));
    await capture(page, "dependents");
    await pressButton(page, t("bracket.dependents.changeConfirm", { count: 5 }));
    await pressButton(page, t("common.moreActions"));
    await pressButton(page, t("bracket.views.history"));
    await capture(page, "history");
    await pressButton(page, t("common.moreActions"));
    await pressButton(page, t("bracket.menu.players"));
    await capture(page, "players-locked");
});

test("37 players and the longest text", async ({ openApp, capture, t }) => {
    const playerNames = [...LONG_NAMES, ...createPlayerNames(32)];
    const title = "The Daan Park Saturday Afternoon Championship 2027";
    const { page } = await openOwnBracket(openApp, {
        title,
        playerNames,
        results: playBracket(playerNames).slice(0, 50),
    });
    await pressButton(page, t("bracket.grid.fit"));
    await expect(getMatchCard(page)).toHaveCount(0);
    await capture(page, "overview");
    await pressButton(page, t("bracket.search.title"));
    await page.getByRole("button", { name: `1. ${LONG_NAMES[0]}` }).click();
    await capture(page, "found-player");
    await page.getByRole("button", { name: LONG_NAMES[0] }).last().click();
    await capture(page, "result-long-names");
    await closeSheet(page, t);
    await pressButton(page, t("bracket.grid.rounds"));
    await pressButton(page, t("bracket.grid.showList"));
    await capture(page, "match-list");
});

test("co-editing", async ({ openApp, capture, t }) => {
    const ownerId = (await createPlayer()).userId;
    const shareSlug = await createBracketWithResults({ ownerId, playerNames: CLUB_PLAYERS });
    const page = await openApp({ player: await createPlayer(), path: `/bracket/${shareSlug}` });
    await expect(getMatchCard(page, "W1-2")).toBeVisible();
    await capture(page, "view-only");
    await pressButton(page, t("bracket.access.unlock"));
    await page.getByLabel(t("bracket.access.password")).fill("wrong");
    await pressButton(page, t("bracket.access.unlockAction"));
    await expect(page.getByText(t("errors.bracket-password-wrong", { count: 4 }))).toBeVisible();
    await capture(page, "wrong-password");
    await page.getByLabel(t("bracket.access.password")).fill(TEST_BRACKET_PASSWORD);
    await pressButton(page, t("bracket.access.unlockAction"));
    await getMatchCard(page, "W1-2").click();
    await chooseScores(page, 4, 1);
    await appendResults(shareSlug, [buildResult(CLUB_RESULTS[0], "b")], { authorId: ownerId });
    await expect(page.getByText(t("bracket.result.changedTitle"))).toBeVisible();
    await capture(page, "conflict");
    await updateDocument(`brackets/${shareSlug}`, { passwordVersion: 2 });
    await pressButton(page, t("bracket.result.useMine"));
    await pressButton(page, t("bracket.result.save"));
    await expect(page.getByText(t("bracket.access.expiredMessage"))).toBeVisible();
    await capture(page, "expired-grant");
});

test("offline, removed and loading", async ({ openApp, capture, t }) => {
    const { page, shareSlug } = await openOwnBracket(openApp);
    await page.context().setOffline(true);
    await expect(page.getByText(t("common.offline"), { exact: true }).last()).toBeVisible();
    await capture(page, "offline");
    await page.context().setOffline(false);
    await getFirestore().doc(`brackets/${shareSlug}`).delete();
    await expect(page.getByText(t("bracket.removedTitle"))).toBeVisible();
    await capture(page, "removed");
    await stallBackend(page);
    await navigateTo(page, "/bracket/stalled");
    await expect(page.getByLabel(t("common.loading")).last()).toBeVisible();
    await capture(page, "loading");
});

test("the page without the app", async ({ openApp, capture }) => {
    const ownerId = (await createPlayer()).userId;
    const createUrl = async (results) =>
        getBracketPageUrl(await createBracketWithResults({ ownerId, playerNames: CLUB_PLAYERS, results }));
    const page = await openApp({ path: `${await createUrl(CLUB_RESULTS.slice(0, 2))}?player=4` });
    await capture(page, "page");
    await page.goto(`${await createUrl(CLUB_RESULTS)}#winners`);
    await capture(page, "page-tree");
    await page.evaluate(() => scrollTo(0, 0));
    await capture(page, "page-finished");
});
