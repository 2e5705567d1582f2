import { FlashList } from "@shopify/flash-list";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createFakeScanner } from "../../../dev/fakeScanner.js";
import { createPlayer } from "../../../dev/seed/createPlayer.js";
import { createTournament } from "../../../dev/seed/createTournament.js";
import { readDocument, updateDocument } from "../../../tests/support/documents.js";
import { renderApp } from "../../../tests/support/phone/renderApp.jsx";
import { pressControl, typeText } from "../../../tests/support/phone/userActions.js";
import { PAGE_SIZE } from "../../data/core/serverQueries.js";

async function renderOwnTournament(fields) {
    const player = await createPlayer();
    const { tournamentId } = await createTournament({ organiserId: player.userId, ...fields });
    await renderApp({ player, path: "/events" });
    await pressControl(/^Club Cup/);
    return `tournaments/${tournamentId}`;
}

test("the organiser's edit of a published tournament is saved", async () => {
    const path = await renderOwnTournament();
    await pressControl("More actions");
    await pressControl("Edit tournament");

    await typeText("Prizes", " A trophy ");
    await pressControl("Save");

    await screen.findByText("Changes saved");
    expect((await readDocument(path)).prizes).toBe("A trophy");
});

test("the organiser finishes a tournament after a confirmation", async () => {
    const path = await renderOwnTournament();
    await pressControl("More actions");

    await pressControl("Finish tournament");
    await screen.findByText("Finish this tournament?");
    await pressControl("Finish tournament");

    await screen.findByText("Tournament finished");
    expect((await readDocument(path)).status).toBe("finished");
});

test("an entrant who leaves returns to an Events tab without the tournament", async () => {
    const player = await createPlayer();
    const { tournamentId } = await createTournament({
        organiserId: "other",
        entries: [{ userId: player.userId }],
    });
    await renderApp({ player, path: `/events/${tournamentId}` });
    await pressControl("More actions");

    await pressControl("Leave tournament");
    await screen.findByText("Leave this tournament?");
    await pressControl("Leave tournament");

    expect(await screen.findByText("No tournaments yet")).toBeOnTheScreen();
});

test("a draft is saved without any diamonds and appears in the list", async () => {
    await renderApp({ player: await createPlayer(), path: "/tournament-editor" });

    await typeText("Name", "Spring Open");
    await pressControl("Save draft");

    expect(await screen.findByRole("button", { name: /^Spring Open, Draft/ })).toBeOnTheScreen();
});

test("changed starting tokens are refused once the open draft has been published", async () => {
    const path = await renderOwnTournament({ status: "draft" });
    await typeText("Starting tokens", "250");
    await updateDocument(path, { status: "open" });

    await pressControl("Save draft");

    expect(await screen.findByText(/already published with 100 starting tokens/)).toBeOnTheScreen();
});

test("a draft is deleted after a confirmation", async () => {
    const path = await renderOwnTournament({ status: "draft" });

    await pressControl("Delete draft");
    await pressControl("Delete");

    expect(await screen.findByText("No tournaments yet")).toBeOnTheScreen();
    expect(await readDocument(path)).toBeUndefined();
});

test("a tournament that its organiser finishes moves to Finished", async () => {
    const player = await createPlayer();
    const { tournamentId } = await createTournament({
        organiserId: "other",
        entries: [{ userId: player.userId }],
    });
    await renderApp({ player, path: "/events" });
    await screen.findByText("Entered");

    await updateDocument(`tournaments/${tournamentId}`, { status: "finished" });

    expect(await screen.findByRole("button", { name: /^Club Cup, Finished/ })).toBeOnTheScreen();
});

test("open tournaments are read a page at a time, and the finished ones follow the last page", async () => {
    const player = await createPlayer();
    const organiserId = player.userId;
    await createTournament({ organiserId, status: "finished" });
    await Promise.all(
        Array.from({ length: PAGE_SIZE + 2 }, () => createTournament({ organiserId, status: "draft" })),
    );
    await renderApp({ player, path: "/events" });
    await screen.findByText("Organising");
    const getListedStatuses = () => screen.UNSAFE_getByType(FlashList).props.data.map(({ status }) => status);
    expect(getListedStatuses()).toEqual(Array(PAGE_SIZE).fill("draft"));

    fireEvent(screen.getByText("Organising"), "endReached");

    await waitFor(() =>
        expect(getListedStatuses()).toEqual([...Array(PAGE_SIZE + 2).fill("draft"), "finished"]),
    );
});

test("the scanner explains a foreign QR code, then joins with a tournament's", async () => {
    const { inviteCode } = await createTournament({ organiserId: "other", startTokens: 50 });
    const scanner = createFakeScanner();
    await renderApp({ player: await createPlayer(), path: "/tournament", services: { scanner } });
    await pressControl("Scan a QR code");
    await waitFor(() => {
        scanner.emitScan("https://example.com/menu");
        screen.getByText(/isn't a Spinward tournament code/);
    });

    await act(async () => scanner.emitScan(`https://spinward.example/tournament/${inviteCode}`));

    expect(await screen.findByLabelText("Your tokens: 50")).toBeOnTheScreen();
});
