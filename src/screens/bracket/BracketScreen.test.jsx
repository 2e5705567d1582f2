import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";

import { buildResult, createPlayerNames, playBracket } from "../../../dev/seed/bracketResults.js";
import {
    appendResults,
    createBracketWithResults,
    TEST_BRACKET_PASSWORD,
} from "../../../dev/seed/createBracketWithResults.js";
import { createPlayer } from "../../../dev/seed/createPlayer.js";
import { readCollection, updateDocument } from "../../../tests/support/documents.js";
import { renderApp } from "../../../tests/support/phone/renderApp.jsx";

const RESULTS = playBracket(createPlayerNames(4));

async function pressControl(role, name) {
    fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

async function openBracket({ ownerId, player, results }) {
    const shareSlug = await createBracketWithResults({ ownerId, results });
    await renderApp({ player, path: `/bracket/${shareSlug}` });
    await pressControl("radio", /^Ready/);
    return shareSlug;
}

async function chooseFirstMatchScores(aScore, bScore) {
    await pressControl("button", /^W1-1:/);
    await pressControl("radio", `Player 1 scored ${aScore}`);
    await pressControl("radio", `Player 4 scored ${bScore}`);
}

async function submitPassword(password) {
    fireEvent.changeText(await screen.findByLabelText("Co-edit password"), password);
    await pressControl("button", "Unlock");
}

async function expectSavedResults(shareSlug, expectedResults) {
    await waitFor(() => expect(screen.queryByLabelText("Score for Player 1")).toBeNull());
    expect(await readCollection(`brackets/${shareSlug}/results`)).toMatchObject(expectedResults);
}

test("a tie cannot be saved", async () => {
    const player = await createPlayer();
    await openBracket({ ownerId: player.userId, player });

    await chooseFirstMatchScores(3, 3);

    expect(screen.getByText("A match can't end in a tie.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save result" })).toBeDisabled();
});

test("another editor's result is shown before it can be replaced, and the typed scores stay", async () => {
    const player = await createPlayer();
    const shareSlug = await openBracket({ ownerId: player.userId, player });
    await chooseFirstMatchScores(4, 1);

    await appendResults(shareSlug, [buildResult(RESULTS[0], "b")], { authorId: "other" });

    expect(await screen.findByText("It now reads: Player 1 2–4 Player 4.")).toBeOnTheScreen();
    await pressControl("button", "Continue with mine");
    await pressControl("button", "Save result");
    await expectSavedResults(shareSlug, [{ winner: "b" }, { aScore: 4, bScore: 1, winner: "a" }]);
});

test("a score typed under an expired grant is saved after unlocking again", async () => {
    const [owner, player] = await Promise.all([createPlayer(), createPlayer()]);
    const shareSlug = await openBracket({ ownerId: owner.userId, player });
    await pressControl("button", "Unlock editing");
    await submitPassword(TEST_BRACKET_PASSWORD);
    await waitFor(() => expect(screen.queryByLabelText("Co-edit password")).toBeNull());
    await chooseFirstMatchScores(4, 2);
    await updateDocument(`bracketEditGrants/${shareSlug}_${player.userId}`, { expiresAt: new Date(0) });

    await pressControl("button", "Save result");
    await submitPassword("wrong");
    expect(await screen.findByText("Wrong password. Tries left: 4.")).toBeOnTheScreen();
    await submitPassword(TEST_BRACKET_PASSWORD);

    await expectSavedResults(shareSlug, [{ aScore: 4, bScore: 2, authorId: player.userId }]);
});

test("a signed-out viewer shares the placements as text", async () => {
    const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    const shareSlug = await openBracket({ ownerId: (await createPlayer()).userId, results: RESULTS });

    await pressControl("button", "See placements");
    await pressControl("button", "Share placements");

    expect(shareSpy.mock.calls[0][0].message.split("\n")).toEqual([
        "Saturday Club Cup",
        "1. Player 1",
        "2. Player 2",
        "3. Player 3",
        "4. Player 4",
        expect.stringContaining(`/bracket/${shareSlug}`),
    ]);
});

test("3 or 257 names get an error, and the list is kept", async () => {
    await renderApp({ player: await createPlayer(), path: "/bracket-setup" });
    const namesField = await screen.findByLabelText("Player names");

    for (const [playerCount, expectedMessage] of [
        [3, /at least 4 players/],
        [257, /at most 256 players/],
    ]) {
        const pastedText = createPlayerNames(playerCount).join("\n");
        fireEvent.changeText(namesField, pastedText);
        await pressControl("button", "Create bracket");

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
        expect(namesField).toHaveDisplayValue(pastedText, { normalizer: (text) => text });
    }
});
