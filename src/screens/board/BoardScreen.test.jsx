import { DAY_MS, HOUR_MS, MINUTE_MS } from "@spinward/domain";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createFakePushService } from "../../../dev/fakePush.js";
import { createChallenge, createComment } from "../../../dev/seed/createChallenge.js";
import { createPlayer } from "../../../dev/seed/createPlayer.js";
import { writeBlock } from "../../../tests/support/board.js";
import { readCollection, updateDocument } from "../../../tests/support/documents.js";
import { setNetworkConnected } from "../../../tests/support/phone/deviceEvents.js";
import { renderApp } from "../../../tests/support/phone/renderApp.jsx";
import { pressControl, typeText } from "../../../tests/support/phone/userActions.js";

// The presets share one project, so a test lists only its own player's challenges, outside Taipei.
const CITY = "TW-LIE";

let player;

beforeEach(async () => {
    player = await createPlayer({ homeCity: CITY });
});

async function openRivalChallenge(comments = []) {
    const rival = await createPlayer({ nickname: "Ren" });
    const challengeId = await createChallenge({ authorId: rival.userId, city: CITY });
    await Promise.all(
        comments.map((comment) =>
            createComment({ authorId: rival.userId, parentId: challengeId, ...comment }),
        ),
    );
    await renderApp({ player, path: `/challenge/${challengeId}` });
    return { challengeId, commentInput: await screen.findByLabelText("Write a comment") };
}

test("the Board shows plurals and relative times without the engine's Intl.PluralRules", async () => {
    const fields = { authorId: player.userId, city: CITY };
    await createChallenge({ ...fields, venue: "Harbour", commentCount: 1, createdAt: Date.now() - HOUR_MS });
    await createChallenge({ ...fields, venue: "Temple", commentCount: 3, scheduledAt: Date.now() + DAY_MS });
    await renderApp({ player });

    fireEvent.press(await screen.findByRole("radio", { name: "Mine" }));

    expect(
        await screen.findByRole("button", { name: /^Harbour.*Now · 2 h left, 1 comment$/ }),
    ).toBeOnTheScreen();
    expect(
        screen.getByRole("button", { name: /^Temple.*Tomorrow \d\d:\d\d, 3 comments$/ }),
    ).toBeOnTheScreen();
});

test("the device registers with the push service once", async () => {
    const pushService = createFakePushService();

    await renderApp({ player, path: "/notifications", services: { pushService } });

    await screen.findByText("Nothing new");
    expect(pushService.calls).toEqual([{ method: "register" }]);
});

test("a note of 199 characters and an emoji is posted whole", async () => {
    const note = `${player.userId.padEnd(199, "陀")}😈`;
    await renderApp({ player, path: "/challenges/new" });

    await typeText("Venue", "Harbour");
    fireEvent.changeText(screen.getByLabelText("Note (optional)"), note);
    expect(screen.getByText("200/200")).toBeOnTheScreen();
    await pressControl("Post challenge");

    expect(await screen.findByRole("button", { name: new RegExp(note) })).toBeOnTheScreen();
});

test("a challenge accepted in another city is listed under Mine", async () => {
    const challengeId = await createChallenge({ authorId: player.userId, city: CITY, venue: "Lighthouse" });
    await renderApp({
        player: await createPlayer({ homeCity: "TW-KIN" }),
        path: `/challenge/${challengeId}`,
    });
    await pressControl("Accept");
    await screen.findByRole("button", { name: "Withdraw" });
    await pressControl("Back");

    await pressControl("Mine", "radio");

    expect(await screen.findByRole("button", { name: /^Lighthouse/ })).toBeOnTheScreen();
});

test("the accepter's withdrawal reopens the challenge", async () => {
    await openRivalChallenge();
    await pressControl("Accept");

    await pressControl("Withdraw");

    expect(await screen.findByRole("button", { name: "Accept" })).toBeOnTheScreen();
});

test("an abusive comment is refused and stays in the field", async () => {
    const { commentInput } = await openRivalChallenge();

    fireEvent.changeText(commentInput, "你這個白痴");
    await pressControl("Send comment");

    expect(await screen.findByText("Keep it friendly: remove the abusive words.")).toBeOnTheScreen();
    expect(commentInput).toHaveDisplayValue("你這個白痴");
});

test("a comment sent offline fails at once, and a retry stores it once", async () => {
    const { challengeId, commentInput } = await openRivalChallenge();
    fireEvent.changeText(commentInput, "On my way");

    setNetworkConnected(false);
    await pressControl("Send comment");
    await screen.findByText(/You're offline/);
    setNetworkConnected(true);
    await pressControl("Send comment");

    await waitFor(() => expect(commentInput).toHaveDisplayValue(""));
    expect(await readCollection(`challenges/${challengeId}/comments`)).toMatchObject([{ text: "On my way" }]);
});

test("a write block is explained with its remaining minutes", async () => {
    await updateDocument(`users/${player.userId}/private/account`, {
        writeBlockedUntil: new Date(Date.now() + 10 * MINUTE_MS),
    });

    await renderApp({ player, path: "/challenges/new" });

    expect(await screen.findByText(/Try again in \d+ min/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Post challenge" })).toBeDisabled();
});

test("blocking the author hides the challenge and its comments", async () => {
    await openRivalChallenge([{ text: "Bring a stadium" }]);

    await pressControl("Report or block Ren");
    await pressControl("Block Ren");
    await pressControl("Block");

    expect(await screen.findByRole("button", { name: "Unblock" })).toBeOnTheScreen();
    expect(screen.queryByText("Bring a stadium")).not.toBeOnTheScreen();
});

test("a player who is unblocked leaves the list of blocked players", async () => {
    await writeBlock(player, await createPlayer({ nickname: "Ren" }));
    await renderApp({ player, path: "/blocked-players" });

    await pressControl("Unblock Ren");

    expect(await screen.findByText("Nobody is blocked")).toBeOnTheScreen();
});
