import { randomUUID } from "node:crypto";

import { createPlayer } from "../../dev/seed/createPlayer.js";
import { createTournament } from "../../dev/seed/createTournament.js";
import { getImageReference } from "../../functions/src/media/imageRecords.js";
import { tournamentsArea } from "../../functions/src/tournaments/index.js";
import { createBackend } from "../support/createBackend.js";
import { expectDiamondBalance } from "../support/diamonds.js";
import { readCollection, readDocument, updateDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";

const { callAs } = createBackend();

let organiser;

function readTournament({ tournamentId }) {
    return readDocument(`tournaments/${tournamentId}`);
}

async function saveDraft(fields, player = organiser) {
    const request = { tournamentId: randomUUID(), name: "Winter Cup", ...fields };
    await callAs(player, "saveTournamentDraft", request);
    return { tournamentId: request.tournamentId };
}

beforeEach(async () => {
    organiser = await createPlayer({ redDiamonds: 12 });
});

describe("drafts", () => {
    test("a draft is free, has no code, and has only its organiser as a member", async () => {
        const draft = await saveDraft();

        expect(await readTournament(draft)).toMatchObject({
            status: "draft",
            inviteCode: null,
            startTokens: 100,
            memberIds: [organiser.userId],
        });
        await expectDiamondBalance(organiser, 12);
    });

    test("saving again changes the same draft", async () => {
        const draft = await saveDraft();

        await saveDraft({ ...draft, name: "冬季盃", startTokens: "５０" });

        expect(await readTournament(draft)).toMatchObject({ name: "冬季盃", startTokens: 50 });
    });

    test("a request cannot set the status, so publishing is never free", async () => {
        const draft = await saveDraft({ status: "open", inviteCode: "K7MX4PD" });

        expect(await readTournament(draft)).toMatchObject({ status: "draft", inviteCode: null });
    });

    test("a draft keeps its organiser's own stored poster", async () => {
        const mediaUrlPrefix = `https://media.example.com/${organiser.userId}/`;
        const posterUrl = `${mediaUrlPrefix}poster.jpg`;
        await updateDocument(`users/${organiser.userId}/private/account`, { mediaUrlPrefix });
        await getImageReference(posterUrl).set({ url: posterUrl, status: "stored" });

        expect(await readTournament(await saveDraft({ posterUrl }))).toMatchObject({ posterUrl });
    });

    test("another user's poster is refused", async () => {
        await expectRefusal(
            saveDraft({ posterUrl: "https://media.example.com/other/poster.jpg" }),
            "image-not-owned",
        );
    });

    test("deleting a draft twice succeeds", async () => {
        const draft = await saveDraft();

        await callAs(organiser, "deleteTournamentDraft", draft);
        await callAs(organiser, "deleteTournamentDraft", draft);

        expect(await readTournament(draft)).toBeUndefined();
    });

    test("a draft cannot be finished", async () => {
        await expectRefusal(
            callAs(organiser, "finishTournament", await saveDraft()),
            "tournament-unpublished",
        );
    });
});

describe("publishing", () => {
    test("publishing costs 10 diamonds and issues a code that admits a player", async () => {
        const draft = await saveDraft();

        await callAs(organiser, "publishTournament", draft);

        const { inviteCode: code } = await readTournament(draft);
        expect(await callAs(await createPlayer(), "joinTournament", { code })).toMatchObject(draft);
        await expectDiamondBalance(organiser, 2);
    });

    test("with too few diamonds the tournament stays a draft", async () => {
        const player = await createPlayer({ redDiamonds: 9 });
        const draft = await saveDraft({}, player);

        await expectRefusal(callAs(player, "publishTournament", draft), "insufficient-diamonds");

        expect((await readTournament(draft)).status).toBe("draft");
        await expectDiamondBalance(player, 9);
    });

    test("a double publish charges once and issues one code", async () => {
        const draft = await saveDraft();

        await Promise.all([
            callAs(organiser, "publishTournament", draft),
            callAs(organiser, "publishTournament", draft),
        ]);

        expect(
            (await readCollection("codes")).filter(({ targetId }) => targetId === draft.tournamentId),
        ).toHaveLength(1);
        await expectDiamondBalance(organiser, 2);
    });

    test("publishing locks the starting tokens", async () => {
        const draft = await saveDraft();
        await callAs(organiser, "publishTournament", draft);

        await expectRefusal(saveDraft({ ...draft, startTokens: 999 }), "tournament-published");
    });

    test("a published tournament cannot be deleted", async () => {
        const tournament = await createTournament({ organiserId: organiser.userId });

        await expectRefusal(callAs(organiser, "deleteTournamentDraft", tournament), "tournament-published");
    });

    test("publishing a finished tournament neither reopens nor charges it", async () => {
        const tournament = await createTournament({ organiserId: organiser.userId, status: "finished" });

        await callAs(organiser, "publishTournament", tournament);

        expect((await readTournament(tournament)).status).toBe("finished");
        await expectDiamondBalance(organiser, 12);
    });

    test("an unknown tournament is refused", async () => {
        await expectRefusal(
            callAs(organiser, "publishTournament", { tournamentId: "unknown" }),
            "tournament-not-found",
        );
    });
});

test("finishing twice succeeds", async () => {
    const tournament = await createTournament({ organiserId: organiser.userId });

    await callAs(organiser, "finishTournament", tournament);
    await callAs(organiser, "finishTournament", tournament);

    expect((await readTournament(tournament)).status).toBe("finished");
});

test.each([
    "saveTournamentDraft",
    "deleteTournamentDraft",
    "publishTournament",
    "finishTournament",
    "removeEntrant",
])("%s is refused to anyone but the organiser", async (functionName) => {
    const request = { ...(await saveDraft()), name: "Mine", entrantId: organiser.userId };

    await expectRefusal(
        callAs(await createPlayer({ redDiamonds: 10 }), functionName, request),
        "organiser-required",
    );
});

describe("erasing a user", () => {
    test("deletes their drafts", async () => {
        const draft = await saveDraft();

        await tournamentsArea.eraseUserData(organiser.userId);

        expect(await readTournament(draft)).toBeUndefined();
    });

    test("finishes their tournaments and removes the poster and description, also when repeated", async () => {
        const tournament = await createTournament({
            organiserId: organiser.userId,
            description: "Call me on 0912 345 678",
            posterUrl: "https://media.example.com/organiser/poster.jpg",
        });

        await tournamentsArea.eraseUserData(organiser.userId);
        await tournamentsArea.eraseUserData(organiser.userId);

        expect(await readTournament(tournament)).toMatchObject({
            status: "finished",
            description: "",
            posterUrl: null,
        });
    });

    test.each([
        ["open", "left"],
        ["finished", "active"],
    ])("in a tournament that is %s, their entry is %s afterwards", async (status, expectedStatus) => {
        const { tournamentId } = await createTournament({
            organiserId: organiser.userId,
            status,
            entries: [{ userId: "erased" }],
        });

        await tournamentsArea.eraseUserData("erased");

        expect((await readDocument(`tournaments/${tournamentId}/entries/erased`)).status).toBe(
            expectedStatus,
        );
    });
});
