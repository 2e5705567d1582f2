import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getFirestore } from "firebase-admin/firestore";
import { Share } from "react-native";

import { buildResult, createPlayerNames, playBracket } from "../../../dev/seed/bracketResults.js";
import {
    appendResults,
    createBracketWithResults,
    TEST_BRACKET_PASSWORD,
} from "../../../dev/seed/createBracketWithResults.js";
import { createPlayer } from "../../../dev/seed/createPlayer.js";
import { readCollection, readDocument, updateDocument } from "../../../tests/support/documents.js";
import { renderApp } from "../../../tests/support/phone/renderApp.jsx";
import { pressControl, typeText } from "../../../tests/support/phone/userActions.js";

const RESULTS = playBracket(createPlayerNames(4));

async function openBracket({ ownerId, player, results }) {
    const shareSlug = await createBracketWithResults({ ownerId, results });
    await renderApp({ player, path: `/bracket/${shareSlug}` });
    await pressControl(/^Ready/, "radio");
    return shareSlug;
}

async function chooseFirstMatchScores(aScore, bScore) {
    await pressControl(/^W1-1:/);
    await pressControl(`Player 1 scored ${aScore}`, "radio");
    await pressControl(`Player 4 scored ${bScore}`, "radio");
}

async function submitPassword(password) {
    await typeText("Co-edit password", password);
    await pressControl("Unlock");
}

async function expectSavedResults(shareSlug, expectedResults) {
    await waitFor(() =>
        expect(
            screen.queryByLabelText("Score for Player 1", { includeHiddenElements: true }),
        ).not.toBeOnTheScreen(),
    );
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
    await pressControl("Continue with mine");
    await pressControl("Save result");
    await expectSavedResults(shareSlug, [{ winner: "b" }, { aScore: 4, bScore: 1, winner: "a" }]);
});

test("a score typed under an expired grant is saved after unlocking again", async () => {
    const [owner, player] = await Promise.all([createPlayer(), createPlayer()]);
    const shareSlug = await openBracket({ ownerId: owner.userId, player });
    await pressControl("Unlock editing");
    await submitPassword(TEST_BRACKET_PASSWORD);
    await waitFor(() => expect(screen.queryByLabelText("Co-edit password")).not.toBeOnTheScreen());
    await chooseFirstMatchScores(4, 2);
    await updateDocument(`bracketEditGrants/${shareSlug}_${player.userId}`, { expiresAt: new Date(0) });

    await pressControl("Save result");
    await submitPassword("wrong");
    expect(await screen.findByText("Wrong password. Tries left: 4.")).toBeOnTheScreen();
    await submitPassword(TEST_BRACKET_PASSWORD);

    await expectSavedResults(shareSlug, [{ aScore: 4, bScore: 2, authorId: player.userId }]);
});

test("a signed-out viewer shares the placements as text", async () => {
    const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    const shareSlug = await openBracket({ ownerId: (await createPlayer()).userId, results: RESULTS });

    await pressControl("See placements");
    await pressControl("Share placements");

    expect(shareSpy.mock.calls[0][0].message.split("\n")).toEqual([
        "Saturday Club Cup",
        "1. Player 1",
        "2. Player 2",
        "3. Player 3",
        "4. Player 4",
        expect.stringContaining(`/bracket/${shareSlug}`),
    ]);
});

test.each([
    [3, /at least 4 players/],
    [257, /at most 256 players/],
])("%i names get an error, and the list is kept", async (playerCount, expectedMessage) => {
    await renderApp({ player: await createPlayer(), path: "/bracket-setup" });
    const pastedText = createPlayerNames(playerCount).join("\n");
    await typeText("Player names", pastedText);

    await pressControl("Create bracket");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText("Player names")).toHaveDisplayValue(pastedText, {
        normalizer: (text) => text,
    });
});

test("equal names in a pasted list stay separate players, with a warning", async () => {
    await renderApp({ player: await createPlayer(), path: "/bracket-setup" });

    await typeText("Player names", "小明、小明、A、B");

    expect(await screen.findByText(/^Listed more than once: 小明\./)).toBeOnTheScreen();
    expect(screen.getByText("4 slots, no byes")).toBeOnTheScreen();
});

test("the grid shows placeholders, and follows the owner's rename of a player", async () => {
    const player = await createPlayer();
    await openBracket({ ownerId: player.userId, player, results: RESULTS.slice(0, 1) });
    await pressControl("Winners", "radio");
    fireEvent(screen.getByTestId("bracket-grid"), "layout", {
        nativeEvent: { layout: { width: 390, height: 600 } },
    });

    await pressControl("More actions");
    await pressControl("Edit players");
    await pressControl("Seed 1: Player 1");
    await typeText("Name", "Mei");
    await pressControl("Done");
    await screen.findByRole("button", { name: "Seed 1: Mei" });
    await pressControl("Save players");

    expect(await screen.findByRole("button", { name: "W2-1: Mei vs Winner of W1-2" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "W1-1: Mei 4–0 Player 4" })).toBeOnTheScreen();
});

test.each([
    ["Rename bracket", "Title", { title: "Sunday" }],
    ["Change password", "New co-edit password", { passwordVersion: 2 }],
])("the owner's action %j is saved", async (action, fieldLabel, expectedFields) => {
    const player = await createPlayer();
    const shareSlug = await openBracket({ ownerId: player.userId, player });
    await pressControl("More actions");
    await pressControl(action);

    await typeText(fieldLabel, "Sunday");
    await pressControl("Save");

    await waitFor(() => expect(screen.queryByLabelText(fieldLabel)).not.toBeOnTheScreen());
    expect(await readDocument(`brackets/${shareSlug}`)).toMatchObject(expectedFields);
});

test("the owner deletes the bracket after a confirmation", async () => {
    const player = await createPlayer();
    const shareSlug = await openBracket({ ownerId: player.userId, player });
    await pressControl("More actions");

    await pressControl("Delete bracket");
    await pressControl("Delete");

    expect(await screen.findByRole("tab", { name: "Events" })).toBeOnTheScreen();
    expect(await readDocument(`brackets/${shareSlug}`)).toBeUndefined();
});

test("a tournament's active entrants are imported in the order of its standings", async () => {
    const players = await Promise.all(["Mei", "Kai", "Leo"].map((nickname) => createPlayer({ nickname })));
    const [organiser] = players;
    const tournament = await getFirestore()
        .collection("tournaments")
        .add({ memberIds: [organiser.userId] });
    const entries = [
        { tokens: 90, status: "active" },
        { tokens: 110, status: "active" },
        { tokens: 200, status: "left" },
    ];
    await Promise.all(
        players.map(({ userId }, index) =>
            tournament
                .collection("entries")
                .doc(userId)
                .set({ userId, ...entries[index] }),
        ),
    );
    await renderApp({ player: organiser, path: `/bracket-setup?tournamentId=${tournament.id}` });

    await pressControl("Import entrants");

    expect(await screen.findByRole("button", { name: "Seed 1: Kai" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Seed 2: Mei" })).toBeOnTheScreen();
    expect(screen.getByText("2 players")).toBeOnTheScreen();
});
