import { randomUUID } from "node:crypto";
import { abandonMatch, applyScoreOperations, receiveScoreOperations } from "@spinward/domain";
import fc from "fast-check";
import {
    buildLiveMatch,
    buildRecordOperation,
    MATCH_START_TIME,
} from "../../../tests/support/matchBuilders.js";
import {
    createFakeQueueStorage,
    listFinishes,
    runScoreSchedule,
    scoreScheduleArbitrary,
} from "../../../tests/support/scoreSchedules.js";
import { createScoreQueue } from "./createScoreQueue.js";

const HOST_SPIN = { scorerSideUserId: "host", type: "spin" };
const startedQueues = [];

function createFakeServer(liveMatch = buildLiveMatch()) {
    const server = { match: liveMatch, settlementCount: 0 };
    server.handleRequest = async ({ operations }) => {
        const result = receiveScoreOperations(server.match, {
            userId: "host",
            operations,
            now: MATCH_START_TIME,
        });
        if (server.match.status === "live" && result.match.status === "finished") {
            server.settlementCount += 1;
        }
        server.match = result.match;
        return result;
    };
    return server;
}

function failRequest() {
    return Promise.reject(new Error("The connection was lost."));
}

async function startQueue({ submitOperations = failRequest, storage = createFakeQueueStorage() } = {}) {
    const queue = createScoreQueue({ storage, submitOperations, createOperationId: randomUUID });
    startedQueues.push(queue);
    await queue.start();
    queue.receiveMatch(buildLiveMatch());
    return queue;
}

afterEach(() => {
    startedQueues.splice(0).forEach((queue) => queue.stop());
    jest.useRealTimers();
});

test("over 2,000 schedules the server's log equals what was entered, and a match settles once", async () => {
    const property = fc.asyncProperty(
        scoreScheduleArbitrary,
        fc.integer({ min: 3, max: 7 }),
        async (schedule, targetPoints) => {
            const server = createFakeServer(buildLiveMatch({ targetPoints }));

            const { expected, snapshot } = await runScoreSchedule(
                schedule,
                server.match,
                server.handleRequest,
            );

            expect(listFinishes(server.match)).toEqual(expected.finishes);
            expect(server.match.lastAppliedSeq).toBe(expected.operationCount);
            expect(server.match.winnerId).toBe(expected.winnerId);
            expect(server.settlementCount).toBe(expected.winnerId ? 1 : 0);
            expect(snapshot.match.events).toEqual(server.match.events);
            expect(snapshot.discarded).toBeNull();
        },
    );

    await fc.assert(property, { seed: 20270110, numRuns: 2000 });
}, 60_000);

test("a tap changes the score before storage or the network is used", async () => {
    const submitOperations = jest.fn(failRequest);
    const queue = await startQueue({ submitOperations });

    queue.recordFinish(HOST_SPIN);

    expect(listFinishes(queue.getSnapshot().match)).toEqual([HOST_SPIN]);
    expect(submitOperations).not.toHaveBeenCalled();
});

test("an operation is saved before it is sent", async () => {
    const storage = createFakeQueueStorage();
    const server = createFakeServer();
    let savedState;
    const submitOperations = async (request) => {
        savedState = await storage.load();
        return server.handleRequest(request);
    };
    const queue = await startQueue({ storage, submitOperations });

    queue.recordFinish(HOST_SPIN);
    await queue.flush();

    expect(savedState.operations).toEqual(server.match.operations);
});

test("a failed request is retried without another tap", async () => {
    jest.useFakeTimers();
    const server = createFakeServer();
    const submitOperations = jest.fn(server.handleRequest).mockImplementationOnce(failRequest);
    const queue = await startQueue({ submitOperations });

    queue.recordFinish(HOST_SPIN);
    await jest.runAllTimersAsync();

    expect(listFinishes(server.match)).toEqual([HOST_SPIN]);
    expect(queue.getSnapshot().hasSendFailed).toBe(false);
});

test("a queue that reaches an abandoned match is discarded with the reason", async () => {
    const server = createFakeServer(abandonMatch(buildLiveMatch(), { endReason: "live-timeout", now: 1 }));
    const queue = await startQueue({ submitOperations: server.handleRequest });

    queue.recordFinish(HOST_SPIN);
    queue.recordFinish(HOST_SPIN);
    await queue.flush();

    expect(queue.getSnapshot()).toMatchObject({
        operations: [],
        discarded: { count: 2, reason: "match-abandoned" },
        match: { status: "abandoned", events: [] },
    });
});

test("an operation from a second device replaces the queue, as a sequence conflict", async () => {
    const queue = await startQueue();
    const { match } = applyScoreOperations(buildLiveMatch(), [buildRecordOperation(1, "guest", "burst")]);
    queue.recordFinish(HOST_SPIN);

    queue.receiveMatch(match);

    expect(queue.getSnapshot()).toMatchObject({
        match,
        discarded: { count: 1, reason: "sequence-conflict" },
    });
});

test("a refusal without a match ends the retries", async () => {
    const queue = await startQueue({
        submitOperations: async () => ({ rejectionReason: "match-not-found" }),
    });

    queue.recordFinish(HOST_SPIN);
    await queue.flush();

    expect(queue.getSnapshot().discarded).toEqual({ count: 1, reason: "match-not-found" });
});

test("a full storage is reported and does not stop the sender", async () => {
    const server = createFakeServer();
    const storage = { load: async () => null, save: () => Promise.reject(new Error("The disk is full.")) };
    const queue = await startQueue({ storage, submitOperations: server.handleRequest });

    queue.recordFinish(HOST_SPIN);
    await queue.flush();

    expect(listFinishes(server.match)).toEqual([HOST_SPIN]);
    expect(queue.getSnapshot().hasSaveFailed).toBe(true);
});

test("a stopped queue writes nothing more to storage", async () => {
    const storage = createFakeQueueStorage();
    const queue = await startQueue({ storage });
    queue.recordFinish(HOST_SPIN);

    queue.stop();
    await queue.flush();

    expect((await storage.load())?.operations ?? []).toEqual([]);
});
