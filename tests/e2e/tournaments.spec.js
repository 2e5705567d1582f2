import { createPlayer } from "../../dev/seed/createPlayer.js";
import { createTournament } from "../../dev/seed/createTournament.js";
import { getTournamentCollection } from "../../functions/src/tournaments/references.js";
import {
    confirmStake,
    getButton,
    hostBattle,
    joinBattle,
    recordDecidingFinish,
    recordFinish,
} from "../support/browser/battle.js";
import { expect, test } from "../support/browser/fixtures.js";
import { navigateTo } from "../support/browser/pageStates.js";
import { createPhotoFiles, pickPhotos } from "../support/browser/photoPicker.js";
import { readLedger } from "../support/diamonds.js";
import { readDocument } from "../support/documents.js";

async function listOrganisedTournaments({ userId }) {
    const snapshot = await getTournamentCollection().where("organiserId", "==", userId).get();
    return snapshot.docs.map((document) => document.data());
}

function readProfiles(players) {
    return Promise.all(players.map(({ userId }) => readDocument(`users/${userId}`)));
}

test("acceptance 7: with 0 diamonds, Create tournament opens the shop and creates nothing", async ({
    openApp,
}) => {
    const player = await createPlayer();
    const page = await openApp({ player, path: "/events" });

    await page.getByRole("button", { name: "Create tournament" }).click();

    await expect(page.getByRole("heading", { name: "Diamond shop" })).toBeVisible();
    await expect(page.getByText("You need 10 more red diamonds")).toBeVisible();
    expect(await listOrganisedTournaments(player)).toEqual([]);
});

test("acceptance 8: a won stake of 10 tokens changes no star coins or everyday stats", async ({
    openApp,
}) => {
    const players = await Promise.all([createPlayer(), createPlayer()]);
    const [winner, loser] = players;
    const { tournamentId } = await createTournament({
        organiserId: loser.userId,
        entries: players.map(({ userId }) => ({ userId })),
    });
    const expectedProfiles = await readProfiles(players);
    const hostPage = await openApp({ player: winner, path: `/events/${tournamentId}` });
    const guestPage = await openApp({ player: loser, path: "/battle" });

    await getButton(hostPage, "Battle for tokens").click();
    await joinBattle(guestPage, await hostBattle(hostPage));
    await confirmStake(hostPage, 10);
    await confirmStake(guestPage, 10);
    await getButton(hostPage, "Start battle").click();
    await recordFinish(hostPage, "Extreme", winner);
    await recordDecidingFinish(hostPage, "Spin", winner);
    await expect(getButton(hostPage, "Done")).toBeVisible();
    await navigateTo(hostPage, `/events/${tournamentId}`);

    await expect(hostPage.getByRole("group", { name: "Your tokens: 110" })).toBeVisible();
    await expect(hostPage.getByRole("group", { name: "Your rank: #1" })).toBeVisible();
    await expect(
        hostPage.getByRole("button", { name: new RegExp(`${loser.nickname}.*90 tokens`) }),
    ).toBeVisible();
    expect(await readProfiles(players)).toEqual(expectedProfiles);
});

test("a purchase returns to the draft, which then publishes with its poster", async ({ openApp }) => {
    const player = await createPlayer({ redDiamonds: 3 });
    const page = await openApp({ player, path: "/tournament-editor" });
    await page.getByRole("textbox", { name: "Name" }).fill("冬季盃 Winter Cup");
    await pickPhotos(page, /^Add/, await createPhotoFiles(1));
    await expect(page.getByRole("button", { name: /^Remove/ })).toBeVisible();

    await getButton(page, "Publish").click();
    await page.getByRole("button", { name: "Buy 10 red diamonds" }).click();
    await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("冬季盃 Winter Cup");
    await getButton(page, "Publish").click();
    await getButton(page, "Publish for 10 red diamonds").click();

    await expect(page.getByRole("img", { name: "Tournament QR code" })).toBeVisible();
    const [{ inviteCode, ...tournament }] = await listOrganisedTournaments(player);
    await getButton(page, "Copy").click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(inviteCode);
    expect(tournament).toMatchObject({ status: "open", posterUrl: expect.stringContaining(player.userId) });
    expect((await readLedger(player)).map((entry) => entry.delta)).toEqual([3, 10, -10]);
});

test("an entrant joins from a link, and loses access when the organiser removes them", async ({
    openApp,
}) => {
    const [organiser, entrant] = await Promise.all([createPlayer(), createPlayer()]);
    const { tournamentId, inviteCode } = await createTournament({ organiserId: organiser.userId });
    const organiserPage = await openApp({ player: organiser, path: `/events/${tournamentId}` });
    const entrantPage = await openApp({ player: entrant, path: `/tournament/${inviteCode}` });
    await organiserPage.getByRole("radio", { name: "Entrants" }).click();

    await getButton(entrantPage, "Join tournament").click();
    await expect(entrantPage.getByRole("group", { name: "Your tokens: 100" })).toBeVisible();
    await getButton(organiserPage, `Remove ${entrant.nickname}`).click();
    await getButton(organiserPage, "Remove entrant").click();

    await expect(entrantPage.getByText("You're not in this tournament")).toBeVisible();
    await expect(organiserPage.getByText("No entrants")).toBeVisible();
});
