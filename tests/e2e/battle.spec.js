import { MINUTE_MS } from "@spinward/domain";
import { Timestamp } from "firebase-admin/firestore";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import {
    confirmStake,
    expectPoints,
    getButton,
    hostBattle,
    joinBattle,
    recordDecidingFinish,
    recordFinish,
} from "../support/browser/battle.js";
import { expect, test } from "../support/browser/fixtures.js";
import { stallBackend } from "../support/browser/pageStates.js";
import { callOverHttp } from "../support/callOverHttp.js";
import { readCollection, updateDocument } from "../support/documents.js";
import { ageMatch, createMatchFlows, readStarCoins } from "../support/matchFlows.js";

const flows = createMatchFlows(callOverHttp);

/** Opens the app for both players. It resumes their active match by itself. */
function openBothPhones(openApp, { host, guest }, path = "/") {
    return Promise.all([host, guest].map((player) => openApp({ player, path })));
}

test("acceptance 3: a typed code pairs two players, and an old one answers code expired", async ({
    openApp,
}) => {
    const [host, { guest, ...oldMatch }] = await Promise.all([createPlayer(), flows.createWaitingMatch()]);
    await ageMatch(oldMatch.matchId, 11 * MINUTE_MS);
    const [hostPage, guestPage] = await openBothPhones(openApp, { host, guest }, "/battle");
    const code = await hostBattle(hostPage);
    const codeField = guestPage.getByRole("textbox", { name: "Battle code" });

    await joinBattle(guestPage, oldMatch.code);
    await expect(guestPage.getByText("code expired", { exact: true })).toBeVisible();
    await expect(codeField).toHaveValue(oldMatch.code);
    await codeField.fill(code.toLowerCase());
    await getButton(guestPage, "Join battle").click();

    await expect(hostPage.getByRole("heading", { name: "Set the stake" })).toBeVisible();
    await expect(guestPage.getByRole("heading", { name: "Set the stake" })).toBeVisible();
});

test("a host who opens their own code's link reads You cannot battle yourself", async ({ openApp }) => {
    const { host, code } = await flows.createWaitingMatch();

    const page = await openApp({ player: host, path: `/battle/${code}` });

    await expect(page.getByText("You cannot battle yourself", { exact: true })).toBeVisible();
});

test("acceptance 4: unequal stakes keep Start disabled until they match", async ({ openApp }) => {
    const scene = await flows.createStakingMatch();
    const [hostPage, guestPage] = await openBothPhones(openApp, scene);

    await confirmStake(hostPage, 20);
    await confirmStake(guestPage, 30);

    for (const page of [hostPage, guestPage]) {
        await expect(page.getByText("stakes must match", { exact: true })).toBeVisible();
        await expect(getButton(page, "Start battle")).toBeDisabled();
    }

    await confirmStake(guestPage, 20);
    await getButton(guestPage, "Start battle").click();

    await expectPoints(hostPage, scene.host, 0);
});

test("acceptance 5: an extreme and a spin finish win 20 star coins, and a rematch needs no scan", async ({
    openApp,
}) => {
    const scene = await flows.createLiveMatch({ stake: 20, targetPoints: 4 });
    const { host, guest } = scene;
    const [hostPage, guestPage] = await openBothPhones(openApp, scene);

    await recordFinish(hostPage, "Extreme", host);
    await expectPoints(guestPage, host, 3);
    await recordFinish(hostPage, "Spin", host);
    await expect(hostPage.getByText("Ends the match 4–0")).toBeVisible();
    await getButton(hostPage, "End match").click();

    await expect(hostPage.getByRole("heading", { name: "You win!" })).toBeVisible();
    await expect(hostPage.getByText("100 → 120")).toBeVisible();
    await expect(guestPage.getByRole("heading", { name: `${host.nickname} wins` })).toBeVisible();
    await expect(guestPage.getByText("100 → 80")).toBeVisible();
    expect(await readStarCoins(host, guest)).toEqual([120, 80]);

    await getButton(guestPage, "Rematch").click();
    await getButton(hostPage, "Accept").click();

    await expect(getButton(guestPage, "Start battle")).toBeEnabled();
});

test("acceptance 6: undo restores the previous total and removes the event", async ({ openApp }) => {
    const scene = await flows.createLiveMatch();
    const { matchId, host } = scene;
    const [hostPage, guestPage] = await openBothPhones(openApp, scene);
    await recordFinish(hostPage, "Spin", host);
    await recordFinish(hostPage, "Burst", host);
    await expectPoints(guestPage, host, 3);

    await getButton(hostPage, `Undo ${host.nickname}'s burst finish`).click();

    await expectPoints(hostPage, host, 1);
    await expectPoints(guestPage, host, 1);
    await expect(guestPage.getByText("Undone")).toBeVisible();
    expect(await readCollection(`matches/${matchId}/finishEvents`)).toMatchObject([{ type: "spin" }]);
});

test("scores entered offline survive a restart and settle once on reconnection", async ({ openApp }) => {
    const scene = await flows.createLiveMatch();
    const { matchId, host, guest } = scene;
    const [hostPage, guestPage] = await openBothPhones(openApp, scene);
    await recordFinish(hostPage, "Spin", guest);
    await expectPoints(guestPage, guest, 1);
    await expect(hostPage.getByText("Synced")).toBeVisible();

    await hostPage.context().setOffline(true);
    await recordFinish(hostPage, "Burst", host);
    await recordFinish(hostPage, "Over", guest);
    await getButton(hostPage, `Undo ${guest.nickname}'s over finish`).click();
    await expect(hostPage.getByText("3 waiting to sync").filter({ visible: true })).toBeVisible();
    // Backdating the heartbeat saves waiting for it to go stale.
    const heartbeatAt = Timestamp.fromMillis(Date.now() - MINUTE_MS);
    await updateDocument(`matches/${matchId}/presence/${host.userId}`, { heartbeatAt });
    await expect(guestPage.getByText("Reconnecting")).toBeVisible();

    // The panels are found by name, and the cache that holds the opponent's name is saved with a delay.
    await hostPage.waitForFunction((name) => JSON.stringify(localStorage).includes(name), guest.nickname);
    // A browser cannot load the app offline, so the restart happens with the backend unreachable instead.
    const resumeBackend = await stallBackend(hostPage);
    await hostPage.context().setOffline(false);
    await hostPage.goto("/");
    await expectPoints(hostPage, host, 2);
    await expectPoints(hostPage, guest, 1);
    await recordDecidingFinish(hostPage, "Over", host);
    await expect(hostPage.getByText("Result pending")).toBeVisible();
    resumeBackend();

    await expect(hostPage.getByText("100 → 120")).toBeVisible();
    await expect(guestPage.getByText("100 → 80")).toBeVisible();
    for (const page of [hostPage, guestPage]) {
        await expect(page.getByRole("listitem")).toHaveText([/Spin.*0–1/, /Burst.*2–1/, /Over.*4–1/]);
    }
    expect(await readStarCoins(host, guest)).toEqual([120, 80]);
});
