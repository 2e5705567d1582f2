import { MAX_TOURNAMENT_ENTRANTS } from "@spinward/domain";

import { createPlayer } from "../../dev/seed/createPlayer.js";
import { createTournament } from "../../dev/seed/createTournament.js";
import { createBackend } from "../support/createBackend.js";
import { readCollection, readDocument, updateDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";
import { createMatchFlows } from "../support/matchFlows.js";

const { callAs } = createBackend();
const { createLiveMatch, submitWin } = createMatchFlows(callAs);

let organiser;
let entrant;
let newcomer;
let tournamentId;
let inviteCode;

function joinAs(player, code = inviteCode) {
    return callAs(player, "joinTournament", { code });
}

function leaveAs(player) {
    return callAs(player, "leaveTournament", { tournamentId });
}

function removeEntrant({ userId }) {
    return callAs(organiser, "removeEntrant", { tournamentId, entrantId: userId });
}

function finishTournament() {
    return callAs(organiser, "finishTournament", { tournamentId });
}

function readEntry({ userId }) {
    return readDocument(`tournaments/${tournamentId}/entries/${userId}`);
}

async function readMemberIds() {
    return (await readDocument(`tournaments/${tournamentId}`)).memberIds;
}

beforeEach(async () => {
    [organiser, entrant, newcomer] = await Promise.all([createPlayer(), createPlayer(), createPlayer()]);
    ({ tournamentId, inviteCode } = await createTournament({
        organiserId: organiser.userId,
        startTokens: 50,
        entries: [{ userId: entrant.userId, tokens: 15, losses: 2 }],
    }));
});

describe("joining", () => {
    test("a newcomer becomes a member with the starting tokens", async () => {
        expect(await joinAs(newcomer)).toMatchObject({ tournamentId, outcome: "joined" });

        expect(await readEntry(newcomer)).toMatchObject({ tokens: 50, wins: 0, losses: 0, status: "active" });
        expect(await readMemberIds()).toContain(newcomer.userId);
    });

    test("a pasted link in lower case joins", async () => {
        const link = `https://spinward.example/tournament/${inviteCode.toLowerCase()}`;

        expect(await joinAs(newcomer, link)).toMatchObject({ outcome: "joined" });
    });

    test("joining twice says so and keeps the tokens", async () => {
        expect(await joinAs(entrant)).toMatchObject({ outcome: "alreadyJoined" });

        expect((await readEntry(entrant)).tokens).toBe(15);
    });

    test("leaving and joining again keeps the tokens and the record", async () => {
        await leaveAs(entrant);

        expect(await joinAs(entrant)).toMatchObject({ outcome: "rejoined" });

        expect(await readEntry(entrant)).toMatchObject({ tokens: 15, losses: 2, status: "active" });
        expect(await readMemberIds()).toContain(entrant.userId);
    });

    test("16 players who join at once all become members", async () => {
        const players = await Promise.all(Array.from({ length: 16 }, () => createPlayer()));

        await Promise.all(players.map((player) => joinAs(player)));

        expect(await readMemberIds()).toHaveLength(18);
        expect(await readCollection(`tournaments/${tournamentId}/entries`)).toHaveLength(17);
    });

    test("joins that arrive together each get their own answer", async () => {
        await removeEntrant(entrant);

        const results = await Promise.allSettled(
            [entrant, newcomer, organiser].map((player) => joinAs(player)),
        );

        expect(results.map(({ value, reason }) => value?.outcome ?? reason.details.reason)).toEqual([
            "entrant-removed",
            "joined",
            "joined",
        ]);
        expect(await readMemberIds()).toEqual([organiser.userId, newcomer.userId]);
    });

    test("an unknown code is refused", async () => {
        await expectRefusal(joinAs(newcomer, "AAAAAAA"), "code-unknown");
    });

    test("a friend's code is recognised", async () => {
        await expectRefusal(joinAs(newcomer, organiser.inviteCode), "code-for-invite");
    });

    test("a battle code is recognised", async () => {
        const { code } = await callAs(organiser, "createMatch");

        await expectRefusal(joinAs(newcomer, code), "code-for-match");
    });

    test("a full tournament is refused", async () => {
        const entrantIds = Array.from({ length: MAX_TOURNAMENT_ENTRANTS }, (_, index) => `entrant${index}`);
        await updateDocument(`tournaments/${tournamentId}`, { memberIds: [organiser.userId, ...entrantIds] });

        await expectRefusal(joinAs(newcomer), "tournament-full");
    });
});

describe("leaving and removal", () => {
    test.each([
        ["leaves", () => leaveAs(entrant), "left"],
        ["is removed", () => removeEntrant(entrant), "removed"],
    ])("an entrant who %s is no longer a member", async (_description, endEntry, expectedStatus) => {
        await endEntry();

        expect((await readEntry(entrant)).status).toBe(expectedStatus);
        expect(await readMemberIds()).toEqual([organiser.userId]);
    });

    test("a removed entrant cannot rejoin, not even after leaving", async () => {
        await removeEntrant(entrant);
        await leaveAs(entrant);

        await expectRefusal(joinAs(entrant), "entrant-removed");
    });

    test("an organiser who enters and leaves stays a member", async () => {
        await joinAs(organiser);
        expect((await readDocument(`tournaments/${tournamentId}`)).isOrganiserEntrant).toBe(true);

        await leaveAs(organiser);

        expect(await readDocument(`tournaments/${tournamentId}`)).toMatchObject({
            isOrganiserEntrant: false,
            memberIds: [organiser.userId, entrant.userId],
        });
    });
});

test.each([
    ["joining", () => joinAs(newcomer)],
    ["leaving", () => leaveAs(entrant)],
    ["removing", () => removeEntrant(entrant)],
])("%s is refused once the standings are final", async (_description, changeEntrants) => {
    await finishTournament();

    await expectRefusal(changeEntrants(), "tournament-finished");
});

test.each([
    ["the tournament is finished", finishTournament],
    ["the loser is removed", () => removeEntrant(entrant)],
    ["the loser leaves", () => leaveAs(entrant)],
])("a live match still settles after %s", async (_description, interruptMatch) => {
    await joinAs(newcomer);
    const match = await createLiveMatch({ host: newcomer, guest: entrant, tournamentId, stake: 10 });
    await interruptMatch();

    await submitWin(match, newcomer);

    expect(await readEntry(newcomer)).toMatchObject({ tokens: 60, wins: 1 });
    expect(await readEntry(entrant)).toMatchObject({ tokens: 5, losses: 3 });
});
