import { MINUTE_MS } from "@spinward/domain";
import { Timestamp } from "firebase-admin/firestore";
import { createPlayer, TEST_PASSWORD } from "../../dev/seed/createPlayer.js";
import { getButton } from "../support/browser/battle.js";
import { expect, test } from "../support/browser/fixtures.js";
import { failBackend, navigateTo, stallBackend } from "../support/browser/pageStates.js";
import { callOverHttp } from "../support/callOverHttp.js";
import { readDocument, updateDocument } from "../support/documents.js";
import { ageMatch, createMatchFlows, readActiveMatchId, writeOpenTournament } from "../support/matchFlows.js";
import { waitUntil } from "../support/waitUntil.js";

const MEI = { email: "mei@spinward.example", password: TEST_PASSWORD };

const flows = createMatchFlows(callOverHttp);

function waitForText(page, text) {
    return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

function recordFinish(page, t, type, { nickname }) {
    return getButton(
        page,
        t("battle.scoring.record", { finish: t(`battle.finishes.${type}`), name: nickname }),
    ).click();
}

async function createRivals(
    host = { nickname: "Mei", starCoins: 490 },
    guest = { nickname: "Kai", starCoins: 870 },
) {
    return { host: await createPlayer(host), guest: await createPlayer(guest) };
}

test("the tab, joining and the history", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: MEI, path: "/battle" });
    await waitForText(page, "阿哲");
    await capture(page, "tab");

    await getButton(page, t("battle.join.title")).click();
    await waitForText(page, t("battle.scanner.hint"));
    await capture(page, "join");
    await page.evaluate(() => globalThis.emitFakeScan("ZZZ2222"));
    await waitForText(page, t("errors.code-unknown"));
    await capture(page, "join-refused");

    const resumeBackend = await stallBackend(page);
    await navigateTo(page, "/history");
    await waitForText(page, t("battle.history.title"));
    await capture(page, "history-loading");
    resumeBackend();
    await waitForText(page, "Yuna");
    await capture(page, "history");

    await page.context().setOffline(true);
    await waitForText(page, t("common.offline"));
    await capture(page, "history-offline");
    await page.getByRole("button", { name: /4–2.*Kai/ }).click();
    await waitForText(page, t("battle.finishes.over"));
    await capture(page, "detail");
});

test("a player without battles or coins", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: await createPlayer({ starCoins: 0 }), path: "/battle" });
    await waitForText(page, t("battle.history.emptyMessage"));
    await capture(page, "tab-empty");

    const endFailure = await failBackend(page);
    await navigateTo(page, "/history");
    await waitForText(page, t("common.loadFailed"));
    await capture(page, "history-error");
    endFailure();
    await getButton(page, t("common.retry")).click();
    await waitForText(page, t("battle.history.emptyTitle"));
    await capture(page, "history-empty");

    await navigateTo(page, "/match/unknown");
    await waitForText(page, t("common.removed.title"));
    await capture(page, "match-removed");
});

test("the host, from the code to the result", async ({ openApp, t, capture }) => {
    const { matchId, code, host, guest } = await flows.createWaitingMatch(await createRivals());
    const terms = { matchId, stake: 20, targetPoints: 4 };
    const page = await openApp({ player: host });
    await waitForText(page, t("battle.waiting.forOpponent"));
    await capture(page, "host");

    await callOverHttp(guest, "joinMatch", { code });
    await waitForText(page, "Kai");
    await capture(page, "stakes");
    await callOverHttp(guest, "confirmStakes", { ...terms, stake: 30 });
    await page.getByRole("textbox").fill("20");
    await getButton(page, t("battle.staking.confirm")).click();
    await waitForText(page, t("errors.stakes-unequal"));
    await capture(page, "stakes-unequal");

    await callOverHttp(guest, "confirmStakes", terms);
    await getButton(page, t("battle.staking.start")).click();
    await recordFinish(page, t, "spin", host);
    await recordFinish(page, t, "over", guest);
    await recordFinish(page, t, "burst", host);
    await waitForText(page, t("battle.sync.synced"));
    await capture(page, "scoring");

    await getButton(page, t("battle.leave.open")).click();
    await capture(page, "concede");
    await getButton(page, t("battle.leave.stay")).click();

    await page.context().setOffline(true);
    await recordFinish(page, t, "spin", host);
    await capture(page, "deciding-finish");
    await getButton(page, t("battle.deciding.confirm")).click();
    await waitForText(page, t("battle.result.pending"));
    await capture(page, "result-pending");

    await page.context().setOffline(false);
    await waitForText(page, "490 → 510");
    await capture(page, "result-win");

    await getButton(page, t("battle.rematch")).click();
    await waitForText(page, t("battle.waiting.scorekeeper"));
    await capture(page, "rematch-waiting");
    await ageMatch(await readActiveMatchId(host), 10 * MINUTE_MS);
    await waitForText(page, t("battle.ended.code-expired.message"));
    await capture(page, "code-expired");
});

test("the guest, from the first point to a rematch", async ({ openApp, t, capture }) => {
    const scene = await flows.createLiveMatch(await createRivals());
    const { matchId, host, guest } = scene;
    const hostPage = await openApp({ player: host });
    const page = await openApp({ player: guest });
    await waitForText(page, t("battle.watching.live"));
    await capture(page, "watching-empty");

    await recordFinish(hostPage, t, "burst", host);
    await recordFinish(hostPage, t, "extreme", guest);
    await hostPage.getByRole("button", { name: t("battle.scoring.undo") }).click();
    await recordFinish(hostPage, t, "spin", guest);
    await waitForText(page, "2–1");
    await capture(page, "watching");

    await hostPage.context().setOffline(true);
    const heartbeatAt = Timestamp.fromMillis(Date.now() - MINUTE_MS);
    await updateDocument(`matches/${matchId}/presence/${host.userId}`, { heartbeatAt });
    await waitForText(page, t("battle.watching.reconnecting"));
    await capture(page, "watching-reconnecting");

    await callOverHttp(guest, "leaveMatch", { matchId, acceptsConcession: true });
    await waitForText(page, "870 → 850");
    await capture(page, "result-loss");
    await callOverHttp(host, "createMatch", { previousMatchId: matchId });
    await waitForText(page, t("battle.invitation.rematch"));
    await capture(page, "rematch-offer");
});

test("a tournament match with the longest names and a late queue", async ({ openApp, t, capture }) => {
    const rivals = await createRivals({ nickname: "WWWWWWWWWWWWWWWW" }, { nickname: "陀螺".repeat(8) });
    const { host, guest } = rivals;
    const name = "全國高中陀螺聯賽北區預賽".repeat(5).slice(0, 50);
    const tournamentId = await writeOpenTournament([host, guest], { tokens: 10000, name });
    const scene = await flows.createConfirmedMatch({
        ...rivals,
        tournamentId,
        stake: 10000,
        targetPoints: 7,
    });
    const page = await openApp({ player: host });
    await waitForText(page, t("battle.staking.ready"));
    await capture(page, "stakes-longest");

    await getButton(page, t("battle.staking.start")).click();
    await recordFinish(page, t, "extreme", guest);
    // The stored finish renews the deadline, and "Synced" is also on the screen before the press is rendered.
    await waitUntil(async () => (await readDocument(`matches/${scene.matchId}`)).events.length === 1);
    await ageMatch(scene.matchId, 21 * MINUTE_MS);
    await waitForText(page, t("battle.scoring.idleWarning", { minutes: 9 }));
    await page.context().setOffline(true);
    await recordFinish(page, t, "burst", host);
    await recordFinish(page, t, "spin", host);
    await capture(page, "scoring-offline-longest");

    await getButton(page, t("battle.leave.open")).click();
    await getButton(page, t("battle.leave.hide")).click();
    await capture(page, "tab-resume");
    await getButton(page, t("battle.resume.title")).click();
    await ageMatch(scene.matchId, 10 * MINUTE_MS);
    await page.context().setOffline(false);
    await waitForText(page, t("battle.ended.live-timeout.message"));
    await capture(page, "abandoned");

    const { matchId } = await flows.createFinishedMatch({ ...rivals, tournamentId, stake: 10000 });
    await navigateTo(page, `/match/${matchId}`);
    await waitForText(page, "10,000 → 20,000");
    await capture(page, "result-longest");
    await navigateTo(page, "/history");
    await waitForText(page, t("battle.history.outcome.abandoned"));
    await capture(page, "history-longest");
});

test("joining without camera access", async ({ openApp, capture, t }) => {
    const page = await openApp({ player: await createPlayer(), path: "/battle" });
    const joinButton = getButton(page, t("battle.join.title"));
    await joinButton.waitFor();
    await page.evaluate(() => globalThis.setFakeCameraPermission({ status: "denied", canAskAgain: false }));
    await joinButton.click();
    await waitForText(page, t("battle.scanner.deniedTitle"));
    await capture(page, "join-camera-denied");
});
