import { randomUUID } from "node:crypto";
import { buildInitialProfile } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { expect, test } from "../support/browser/fixtures.js";
import { readDocument } from "../support/documents.js";

// No other test gives a player this many losses, so these players head that leaderboard.
const TOP_LOSS_COUNT = 9000;

async function writeDocuments(dataByPath) {
    const batch = getFirestore().batch();
    Object.entries(dataByPath).forEach(([path, data]) => batch.set(getFirestore().doc(path), data));
    await batch.commit();
}

/** Writes 105 players with falling loss counts, of whom the second and third are tied. */
function writeLossLeaders() {
    const entries = Array.from({ length: 105 }, (_, index) => {
        const profile = buildInitialProfile({ nickname: `Rival ${index + 1}`, homeCity: "TW-TPE" });
        return [
            `users/loss-leader-${index}`,
            { ...profile, losses: TOP_LOSS_COUNT - (index === 2 ? 1 : index) },
        ];
    });
    return writeDocuments(Object.fromEntries(entries));
}

function buildMatch(host, guest, winner, tournamentId = null) {
    return {
        hostId: host.userId,
        guestId: guest.userId,
        playerIds: [host.userId, guest.userId],
        invitedUserId: null,
        status: winner ? "finished" : "abandoned",
        winnerId: winner?.userId ?? null,
        tournamentId,
    };
}

test("a leaderboard shares ranks, ends at 100 and pins the own rank beyond it", async ({ openApp }) => {
    await writeLossLeaders();
    const player = await createPlayer({ losses: TOP_LOSS_COUNT - 500 });
    const page = await openApp({ player, path: "/leaderboards" });

    await page.getByRole("tab", { name: "Losses" }).click();

    await expect(page.getByRole("button", { name: /^Rank 2,/ })).toHaveCount(2);
    await expect(page.getByRole("group", { name: "Rank 106, You, 8,500" })).toBeVisible();
    await page.getByRole("button", { name: "Rank 4, Rival 4," }).hover();
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        await expect(page.getByRole("button", { name: "Rank 100, Rival 100," })).toBeInViewport({
            timeout: 200,
        });
    }).toPass({ intervals: [100] });
    await expect(page.getByRole("button", { name: "Rival 101," })).toHaveCount(0);
});

test("head to head counts only finished star-coin matches between the two players", async ({ openApp }) => {
    const [player, rival, stranger] = await Promise.all([createPlayer(), createPlayer(), createPlayer()]);
    const matches = [
        buildMatch(player, rival, player),
        buildMatch(rival, player, player),
        buildMatch(player, rival, rival),
        buildMatch(player, rival, null),
        buildMatch(player, rival, rival, "tournament"),
        buildMatch(player, stranger, player),
    ];
    await writeDocuments(Object.fromEntries(matches.map((match) => [`matches/${randomUUID()}`, match])));

    const page = await openApp({ player, path: `/player/${rival.userId}` });

    await expect(page.getByRole("img", { name: `Head to head: you 2, ${rival.nickname} 1` })).toBeVisible();
});

test("a player at 0 star coins claims 10", async ({ openApp }) => {
    const player = await createPlayer({ starCoins: 0 });
    const page = await openApp({ player, path: "/me" });

    await page.getByRole("button", { name: "Claim 10 star coins" }).click();

    await expect(page.getByRole("img", { name: "10 star coins", exact: true })).toBeVisible();
    await expect(page.getByRole("button", { name: "Claim 10 star coins" })).toBeHidden();
});

test("an invite link credits the inviter's Social score", async ({ openApp }) => {
    const [inviter, friend] = await Promise.all([createPlayer(), createPlayer()]);
    const page = await openApp({ player: friend, path: `/invite/${inviter.inviteCode.toLowerCase()}` });

    await page.getByRole("button", { name: "Use code" }).click();

    await expect(page.getByRole("button", { name: `${inviter.nickname}'s profile` })).toBeVisible();
    await expect.poll(() => readDocument(`users/${inviter.userId}`)).toMatchObject({ socialCount: 1 });
});
