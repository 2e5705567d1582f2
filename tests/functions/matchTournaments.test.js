import { getFirestore } from "firebase-admin/firestore";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { createBackend } from "../support/createBackend.js";
import { readDocument, updateDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";
import { createMatchFlows, writeOpenTournament } from "../support/matchFlows.js";

const { callAs } = createBackend();
const flows = createMatchFlows(callAs);

async function createEntrants() {
    const [host, guest] = await Promise.all([createPlayer(), createPlayer()]);
    return { host, guest, stake: 10, tournamentId: await writeOpenTournament([host, guest], { tokens: 50 }) };
}

function getEntryPath({ tournamentId }, { userId }) {
    return `tournaments/${tournamentId}/entries/${userId}`;
}

function readEntries(entrants) {
    return Promise.all(
        [entrants.host, entrants.guest].map((player) => readDocument(getEntryPath(entrants, player))),
    );
}

const INTERRUPTIONS = [
    [
        "the tournament is finished",
        ({ tournamentId }) => updateDocument(`tournaments/${tournamentId}`, { status: "finished" }),
        "match-tournament-closed",
    ],
    [
        "the guest is removed",
        (entrants) => updateDocument(getEntryPath(entrants, entrants.guest), { status: "removed" }),
        "match-entrant-required",
    ],
];

test("a tournament match moves tokens between the two entries", async () => {
    const entrants = await createEntrants();

    await flows.createFinishedMatch(entrants);

    expect(await readEntries(entrants)).toMatchObject([
        { tokens: 60, wins: 1, losses: 0 },
        { tokens: 40, wins: 0, losses: 1 },
    ]);
});

test("a tournament match writes neither a profile nor the tournament", async () => {
    const entrants = await createEntrants();
    const { host, guest, tournamentId } = entrants;
    const paths = [`users/${host.userId}`, `users/${guest.userId}`, `tournaments/${tournamentId}`];
    const readUpdateTimes = () =>
        Promise.all(paths.map(async (path) => (await getFirestore().doc(path).get()).updateTime));
    const expectedUpdateTimes = await readUpdateTimes();

    await flows.createFinishedMatch(entrants);

    expect(await readUpdateTimes()).toEqual(expectedUpdateTimes);
});

test("the stake is limited by tokens, not by star coins", async () => {
    await expectRefusal(
        flows.createConfirmedMatch({ ...(await createEntrants()), stake: 51 }),
        "stake-above-balance",
    );
});

test.each(["host", "guest"])("a %s who is not an entrant is refused", async (side) => {
    const entrants = { ...(await createEntrants()), [side]: await createPlayer() };

    await expectRefusal(flows.createStakingMatch(entrants), "match-entrant-required");
});

test.each(["host", "guest"])("a %s with 0 tokens is refused", async (side) => {
    const entrants = await createEntrants();
    await updateDocument(getEntryPath(entrants, entrants[side]), { tokens: 0 });

    await expectRefusal(flows.createStakingMatch(entrants), "no-tokens");
});

test.each(INTERRUPTIONS)("a match cannot start after %s", async (description, interrupt, expectedReason) => {
    const entrants = await createEntrants();
    const { host, terms } = await flows.createConfirmedMatch(entrants);

    await interrupt(entrants);

    await expectRefusal(callAs(host, "startMatch", terms), expectedReason);
});

test.each(INTERRUPTIONS)("a live match still settles after %s", async (description, interrupt) => {
    const entrants = await createEntrants();
    const scene = await flows.createLiveMatch(entrants);
    await interrupt(entrants);

    await flows.submitWin(scene, scene.guest);

    expect(await readEntries(entrants)).toMatchObject([{ tokens: 40 }, { tokens: 60 }]);
});

test("a rematch stays in the tournament", async () => {
    const entrants = await createEntrants();
    const { matchId: previousMatchId } = await flows.createFinishedMatch(entrants);

    const { matchId } = await callAs(entrants.guest, "createMatch", { previousMatchId });

    expect(await readDocument(`matches/${matchId}`)).toMatchObject({
        tournamentId: entrants.tournamentId,
        tournamentName: "Winter Cup",
    });
});
