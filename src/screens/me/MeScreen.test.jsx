import { screen, userEvent } from "@testing-library/react-native";
import { Share } from "react-native";
import { createPlayer } from "../../../dev/seed/createPlayer.js";
import { writeTitles } from "../../../functions/src/core/writeTitles.js";
import { updateDocument } from "../../../tests/support/documents.js";
import { setNetworkConnected } from "../../../tests/support/phone/deviceEvents.js";
import { renderApp } from "../../../tests/support/phone/renderApp.jsx";

test("a player without matches sees no win rate", async () => {
    await renderApp({ player: await createPlayer(), path: "/me" });

    expect(await screen.findByLabelText("Win rate: —")).toBeOnTheScreen();
});

test("Me shows the statistics of the profile", async () => {
    const finishCounts = { spin: 2, over: 1, burst: 6, extreme: 0 };
    const player = await createPlayer({
        starCoins: 660,
        wins: 30,
        losses: 17,
        longestStreak: 7,
        finishCounts,
    });

    await renderApp({ player, path: "/me" });

    expect(await screen.findByLabelText("Win rate: 64%")).toBeOnTheScreen();
    expect(screen.getByLabelText("Longest streak: 7")).toBeOnTheScreen();
    expect(screen.getByText("Most used: Burst finish")).toBeOnTheScreen();
    expect(screen.getByText("340 more star coins to Champion")).toBeOnTheScreen();
});

test("a coin claim without a connection says so at once", async () => {
    await renderApp({ player: await createPlayer({ starCoins: 0 }), path: "/me" });
    const claimButton = await screen.findByRole("button", { name: "Claim 10 star coins" });
    setNetworkConnected(false);

    await userEvent.press(claimButton);

    expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
});

test("the ladder keeps a title whose threshold is above the balance", async () => {
    await writeTitles();

    await renderApp({ player: await createPlayer({ starCoins: 40, titleLevel: 3 }), path: "/titles" });

    expect(await screen.findByLabelText("Veteran: Your title")).toBeOnTheScreen();
    expect(screen.getByLabelText("Champion: Locked")).toBeOnTheScreen();
});

test("the leaderboard pins the own rank", async () => {
    await renderApp({ player: await createPlayer({ starCoins: 0 }), path: "/leaderboards" });

    await userEvent.press(await screen.findByRole("tab", { name: "Bottom" }));

    expect(await screen.findByLabelText("Rank 1, You, 0")).toBeOnTheScreen();
});

test("a leaderboard follows the user's own win", async () => {
    // No other test gives a player this many wins, so the row is on the first page.
    const player = await createPlayer({ wins: 9000 });
    await renderApp({ player, path: "/leaderboards" });
    await userEvent.press(await screen.findByRole("tab", { name: "Wins" }));
    await screen.findByLabelText(new RegExp(`${player.nickname}, 9,000$`));

    await updateDocument(`users/${player.userId}`, { wins: 9001 });

    expect(await screen.findByLabelText(new RegExp(`${player.nickname}, 9,001$`))).toBeOnTheScreen();
});

test("another player's profile shows the head-to-head record", async () => {
    const [player, rival] = await Promise.all([createPlayer(), createPlayer({ nickname: "Kai" })]);

    await renderApp({ player, path: `/player/${rival.userId}` });

    expect(await screen.findByLabelText("Head to head: you 0, Kai 0")).toBeOnTheScreen();
});

test("sharing an invite opens the system sheet with the link", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
    const player = await createPlayer();
    const { config } = await renderApp({ player, path: "/invite" });

    await userEvent.press(await screen.findByRole("button", { name: "Share invite" }));

    const expectedLink = `${config.publicPagesUrl}/invite/${player.inviteCode}`;
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(expectedLink) });
});

test("a refused invite code stays in its field", async () => {
    const player = await createPlayer();
    await renderApp({ player, path: "/invite" });
    const codeInput = await screen.findByLabelText("Friend's invite code");
    await userEvent.paste(codeInput, `https://spinward.example/invite/${player.inviteCode.toLowerCase()}`);

    await userEvent.press(screen.getByRole("button", { name: "Use code" }));

    expect(await screen.findByText(/^That's your own code/)).toBeOnTheScreen();
    expect(codeInput).toHaveDisplayValue(player.inviteCode);
});

test("How to play leads to the Board", async () => {
    await renderApp({ player: await createPlayer(), path: "/how-to-play" });

    await userEvent.press(await screen.findByRole("button", { name: "Find a battle" }));

    expect(await screen.findByRole("tab", { name: "Board", selected: true })).toBeOnTheScreen();
});
