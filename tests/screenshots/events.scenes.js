import { createPlayer, TEST_PASSWORD } from "../../dev/seed/createPlayer.js";
import { createTournament } from "../../dev/seed/createTournament.js";
import { expect, test } from "../support/browser/fixtures.js";
import { failBackend, navigateTo, stallBackend } from "../support/browser/pageStates.js";
import { callOverHttp } from "../support/callOverHttp.js";
import { createImage, uploadTestImage } from "../support/images.js";

const MEI = { email: "mei@spinward.example", password: TEST_PASSWORD };
const LONGEST_NAME = "第十二屆全國高中職校際旋轉陀螺錦標賽暨親子同樂會北區預賽 Northern Qualifier 27";

function pressButton(page, name) {
    return page.getByRole("button", { name }).last().click();
}

function selectSection(page, name) {
    return page.getByRole("radio", { name }).click();
}

test("events", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: MEI, path: "/events" });
    await expect(page.getByText("Autumn Cup")).toBeVisible();
    await capture(page, "events");

    await page.getByRole("tab", { name: t("events.tabs.brackets") }).click();
    await capture(page, "events-brackets");

    await page.getByRole("tab", { name: t("events.tabs.tournaments") }).click();
    await page.context().setOffline(true);
    await expect(page.getByText(t("common.offline"), { exact: true })).toBeVisible();
    await capture(page, "events-offline");
});

test("loading, empty and error", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: await createPlayer(), path: "/shop" });
    await expect(page.getByText(t("shop.ledger.empty.title"))).toBeVisible();
    const resumeBackend = await stallBackend(page);
    await navigateTo(page, "/events");
    await capture(page, "events-loading");
    await navigateTo(page, "/events/seed-winter-cup");
    await capture(page, "detail-loading");
    resumeBackend();
    await expect(page.getByText(t("events.detail.closedTitle"))).toBeVisible();
    await capture(page, "detail-no-access");

    await navigateTo(page, "/events");
    await expect(page.getByText(t("events.empty.title"))).toBeVisible();
    await capture(page, "events-empty");
    await page.getByRole("tab", { name: t("events.tabs.brackets") }).click();
    await expect(page.getByText(t("bracket.list.emptyTitle"))).toBeVisible();
    await capture(page, "events-brackets-empty");

    const failingPage = await openApp({ player: await createPlayer(), path: "/shop" });
    await expect(failingPage.getByText(t("shop.ledger.empty.title"))).toBeVisible();
    await failBackend(failingPage);
    await navigateTo(failingPage, "/events");
    await expect(failingPage.getByText(t("common.loadFailed"))).toBeVisible();
    await capture(failingPage, "events-error");
    await failingPage.getByRole("tab", { name: t("events.tabs.brackets") }).click();
    await expect(failingPage.getByText(t("bracket.list.mine"))).toBeVisible();
    await expect(failingPage.getByText(t("common.loadFailed"))).toBeVisible();
    await capture(failingPage, "events-brackets-error");
});

test("an entrant's view", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: MEI, path: "/events/seed-winter-cup" });
    await expect(page.getByText("Yuna")).toBeVisible();
    await capture(page, "detail-standings");
    for (const section of ["about", "entrants", "brackets"]) {
        await selectSection(page, t(`events.sections.${section}`));
        await capture(page, `detail-${section}`);
    }

    await pressButton(page, t("common.moreActions"));
    await capture(page, "detail-menu");
    await pressButton(page, t("events.leave.action"));
    await capture(page, "leave");
    await pressButton(page, t("common.cancel"));

    await navigateTo(page, "/events/seed-autumn-cup");
    await expect(page.getByText(t("events.detail.champion"), { exact: true })).toBeVisible();
    await capture(page, "detail-finished");
});

test("an organiser's view, with the longest text and a white poster", async ({ openApp, t, capture }) => {
    const organiser = await createPlayer({ nickname: "Wwwwwwwwwwwwwwww" });
    const entrant = await createPlayer({ nickname: "北區最強旋風陀螺大魔王就是本人啦" });
    const poster = await createImage({ width: 900, height: 1200, background: "white" }).jpeg().toBuffer();
    const { tournamentId } = await createTournament({
        organiserId: organiser.userId,
        name: LONGEST_NAME,
        posterUrl: await uploadTestImage(callOverHttp, organiser, poster),
        startTokens: 100_000,
        entries: [
            { userId: organiser.userId, tokens: 0, losses: 12 },
            { userId: entrant.userId, tokens: 200_000, wins: 12 },
        ],
    });
    await createTournament({ organiserId: organiser.userId, status: "draft", name: "Spring Open" });
    const page = await openApp({ player: organiser, path: "/events" });
    await expect(page.getByText("Spring Open")).toBeVisible();
    await capture(page, "events-organising");

    await navigateTo(page, `/events/${tournamentId}`);
    await expect(page.getByText(entrant.nickname)).toBeVisible();
    await capture(page, "detail-longest");
    await selectSection(page, t("events.sections.entrants"));
    await capture(page, "detail-manage");
    await pressButton(page, t("events.remove.action", { name: entrant.nickname }));
    await capture(page, "remove-entrant");
    await pressButton(page, t("common.cancel"));

    await pressButton(page, t("common.moreActions"));
    await pressButton(page, t("events.finish.action"));
    await capture(page, "finish");
    await pressButton(page, t("common.cancel"));

    await pressButton(page, t("common.moreActions"));
    await pressButton(page, t("events.menu.edit"));
    await expect(page.getByText(t("events.editor.startTokensLocked"))).toBeVisible();
    await capture(page, "editor-published");
});

test("creating", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: await createPlayer({ redDiamonds: 12 }), path: "/events" });
    const getField = (name) => page.getByRole("textbox", { name: t(`events.editor.${name}`) });
    await pressButton(page, t("events.create.title"));
    await capture(page, "editor-new");

    await getField("startTokens").fill("0");
    await pressButton(page, t("events.publish.action"));
    await expect(page.getByText(t("errors.text-required"))).toBeVisible();
    await capture(page, "editor-errors");

    await getField("name").fill("Spring Open");
    await getField("startTokens").fill("50");
    await pressButton(page, t("events.publish.action"));
    await expect(page.getByText(t("events.publish.title"))).toBeVisible();
    await capture(page, "publish");

    await pressButton(page, t("events.publish.confirm", { price: 10 }));
    await expect(page.getByText(t("events.invite.hint"))).toBeVisible();
    await capture(page, "invite");
    await page
        .getByRole("button", { name: t("common.dismiss") })
        .last()
        .click({ position: { x: 8, y: 8 } });
    await capture(page, "detail-empty");
});

test("joining", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: await createPlayer(), path: "/tournament" });
    const codeField = page.getByRole("textbox", { name: t("events.join.codeLabel") });
    await codeField.fill("AAAAAAA");
    await pressButton(page, t("events.join.action"));
    await expect(page.getByText(t("errors.code-unknown"))).toBeVisible();
    await capture(page, "join-refused");

    await codeField.fill("");
    await pressButton(page, t("events.join.scan"));
    await capture(page, "join-scanning");
});
