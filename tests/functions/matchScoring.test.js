import fc from "fast-check";
import { createBackend } from "../support/createBackend.js";
import { readCollection, readDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";
import { buildRecordOperation, buildRecordOperations, buildUndoOperation } from "../support/matchBuilders.js";
import { createMatchFlows, readActiveMatchId, readMatch, readStarCoins } from "../support/matchFlows.js";
import { listFinishes, runScoreSchedule, scoreScheduleArbitrary } from "../support/scoreSchedules.js";

const RACE_TIMEOUT_MS = 60_000;

const { callAs } = createBackend();
const { createLiveMatch, createFinishedMatch, submitFinishes } = createMatchFlows(callAs);

test("the deciding finish moves the stake and updates both players' statistics", async () => {
    const scene = await createLiveMatch();
    const { host, guest } = scene;

    await submitFinishes(scene, [
        [guest, "extreme"],
        [host, "burst"],
        [guest, "spin"],
    ]);

    expect(await readDocument(`users/${guest.userId}`)).toMatchObject({
        starCoins: 120,
        wins: 1,
        longestStreak: 1,
        finishCounts: { spin: 1, over: 0, burst: 0, extreme: 1 },
    });
    expect(await readDocument(`users/${host.userId}`)).toMatchObject({
        starCoins: 80,
        losses: 1,
        finishCounts: { spin: 0, over: 0, burst: 1, extreme: 0 },
    });
});

test("a finished match frees both players", async () => {
    const { host, guest } = await createFinishedMatch();

    expect(await Promise.all([host, guest].map(readActiveMatchId))).toEqual([null, null]);
});

test("an undo deletes the finish event's document", async () => {
    const scene = await createLiveMatch();
    const { matchId, host, guest } = scene;
    await submitFinishes(scene, [
        [host, "spin"],
        [guest, "burst"],
    ]);

    await callAs(host, "submitScoreOperations", { matchId, operations: [buildUndoOperation(3, 2)] });

    expect(await readCollection(`matches/${matchId}/finishEvents`)).toMatchObject([
        { seq: 1, scorerSideUserId: host.userId, type: "spin", points: 1 },
    ]);
});

test("the server derives the points, whatever the request claims", async () => {
    const { matchId, host } = await createLiveMatch();
    const operations = [{ ...buildRecordOperation(1, host.userId, "spin"), points: 9 }];

    const { match } = await callAs(host, "submitScoreOperations", { matchId, operations });

    expect(match).toMatchObject({ status: "live", events: [{ points: 1 }] });
});

test("the guest cannot record a finish", async () => {
    const scene = await createLiveMatch();

    await expectRefusal(
        submitFinishes({ ...scene, host: scene.guest }, [[scene.guest, "spin"]]),
        "not-scorekeeper",
    );
});

test("a second device's operation is a sequence conflict", async () => {
    const scene = await createLiveMatch();
    await submitFinishes(scene, [[scene.host, "spin"]]);

    await expectRefusal(submitFinishes(scene, [[scene.host, "spin"]]), "sequence-conflict");
});

test("a finish after the deciding one is refused, and the win is settled", async () => {
    const scene = await createLiveMatch();
    const { host, guest } = scene;

    const submission = submitFinishes(scene, [
        [host, "extreme"],
        [host, "spin"],
        [guest, "extreme"],
    ]);

    await expectRefusal(submission, "match-finished");
    expect(await readStarCoins(host, guest)).toEqual([120, 80]);
});

test(
    "a deciding operation that is sent twice at once, then again, settles once",
    async () => {
        const { matchId, host, guest } = await createLiveMatch();
        const operations = buildRecordOperations([
            [host.userId, "extreme"],
            [host.userId, "spin"],
        ]);
        const submitOperations = () => callAs(host, "submitScoreOperations", { matchId, operations });

        await Promise.all([submitOperations(), submitOperations()]);
        await submitOperations();

        expect(await readStarCoins(host, guest)).toEqual([120, 80]);
        expect((await readDocument(`users/${host.userId}`)).wins).toBe(1);
    },
    RACE_TIMEOUT_MS,
);

test("a sample of the queue's fault schedules gives the entered log and one settlement", async () => {
    const property = fc.asyncProperty(scoreScheduleArbitrary, async (schedule) => {
        const { matchId, host, guest } = await createLiveMatch();

        const { expected } = await runScoreSchedule(schedule, await readMatch(matchId), (request) =>
            callAs(host, "submitScoreOperations", request),
        );

        const events = await readCollection(`matches/${matchId}/finishEvents`);
        const expectedCoins = { [host.userId]: [120, 80], [guest.userId]: [80, 120] }[expected.winnerId];
        expect(listFinishes({ events: events.sort((a, b) => a.seq - b.seq) })).toEqual(expected.finishes);
        expect((await readMatch(matchId)).lastAppliedSeq).toBe(expected.operationCount);
        expect(await readStarCoins(host, guest)).toEqual(expectedCoins ?? [100, 100]);
    });

    await fc.assert(property, { seed: 20270110, numRuns: 12, endOnFailure: true });
}, 120_000);
