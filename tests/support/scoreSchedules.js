import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { FINISH_POINTS, FINISH_TYPES } from "@spinward/domain";
import fc from "fast-check";
import { createScoreQueue } from "../../src/data/scoreQueue/createScoreQueue.js";

const stepArbitrary = fc.oneof(
    {
        weight: 5,
        arbitrary: fc.record({
            action: fc.constant("record"),
            side: fc.constantFrom("hostId", "guestId"),
            type: fc.constantFrom(...FINISH_TYPES),
        }),
    },
    { weight: 3, arbitrary: fc.record({ action: fc.constant("undo") }) },
    {
        weight: 10,
        arbitrary: fc.record({
            action: fc.constantFrom(
                "deliver",
                "dropRequest",
                "dropResponse",
                "repeat",
                "snapshot",
                "restart",
            ),
            index: fc.nat(20),
        }),
    },
);

/** Schedules of taps, undos, network faults, late snapshots and restarts. */
export const scoreScheduleArbitrary = fc.array(stepArbitrary, { minLength: 5, maxLength: 50, size: "max" });

export function createFakeQueueStorage() {
    let json = "null";
    return {
        load: async () => JSON.parse(json),
        save: async (state) => {
            json = JSON.stringify(state);
        },
    };
}

/** What the scorekeeper entered, tracked without the reducer under test. */
function createExpectedScore(targetPoints) {
    const score = { finishes: [], operationCount: 0, winnerId: null };
    return Object.assign(score, {
        addFinish(finish) {
            score.finishes.push(finish);
            score.operationCount += 1;
            const points = score.finishes
                .filter(({ scorerSideUserId }) => scorerSideUserId === finish.scorerSideUserId)
                .reduce((total, { type }) => total + FINISH_POINTS[type], 0);
            score.winnerId = points >= targetPoints ? finish.scorerSideUserId : null;
        },
        removeFinish() {
            score.finishes.pop();
            score.operationCount += 1;
        },
    });
}

/**
 * Plays `schedule` on the real score queue, then lets the network recover until the queue is empty.
 *
 * @param {Function} handleRequest The server: `({ matchId, operations }) => Promise<{ match }>`.
 * @returns {Promise<object>} `expected` (`finishes`, `operationCount`, `winnerId`) and the queue's `snapshot`.
 */
export async function runScoreSchedule(schedule, liveMatch, handleRequest) {
    const storage = createFakeQueueStorage();
    const expected = createExpectedScore(liveMatch.targetPoints);
    const sentRequests = [];
    const serverStates = [liveMatch];
    let pendingCall = null;
    let queue;

    async function restartQueue() {
        queue?.stop();
        pendingCall = null;
        queue = createScoreQueue({
            storage,
            createOperationId: randomUUID,
            submitOperations: (request) =>
                new Promise((resolve, reject) => {
                    sentRequests.push(request);
                    pendingCall = { request, resolve, reject };
                }),
        });
        await queue.start();
    }

    async function deliverRequest(request) {
        const response = await handleRequest(request);
        serverStates.push(response.match);
        return response;
    }

    async function completeCall({ reachesServer, reachesPhone }) {
        // Stands in for the retry timer.
        queue.flush();
        await setImmediate();
        const call = pendingCall;
        pendingCall = null;
        const response = call && reachesServer && (await deliverRequest(call.request));
        return reachesPhone ? call?.resolve(response) : call?.reject(new Error("The connection was lost."));
    }

    const actions = {
        record({ side, type }) {
            const finish = { scorerSideUserId: liveMatch[side], type };
            queue.recordFinish(finish);
            return expected.winnerId || expected.addFinish(finish);
        },
        undo() {
            queue.undoLastFinish();
            return expected.winnerId || expected.finishes.length === 0 || expected.removeFinish();
        },
        deliver: () => completeCall({ reachesServer: true, reachesPhone: true }),
        dropRequest: () => completeCall({ reachesServer: false, reachesPhone: false }),
        dropResponse: () => completeCall({ reachesServer: true, reachesPhone: false }),
        repeat: ({ index }) =>
            sentRequests.length > 0 && deliverRequest(sentRequests[index % sentRequests.length]),
        snapshot: ({ index }) => queue.receiveMatch(serverStates[index % serverStates.length]),
        restart: restartQueue,
    };

    await restartQueue();
    queue.receiveMatch(liveMatch);
    await setImmediate();
    for (const step of schedule) {
        await actions[step.action](step);
        await setImmediate();
    }
    while (queue.getSnapshot().operations.length > 0) {
        await actions.deliver();
        await setImmediate();
    }
    queue.stop();
    return { expected, snapshot: queue.getSnapshot() };
}

export function listFinishes({ events }) {
    return events.map(({ scorerSideUserId, type }) => ({ scorerSideUserId, type }));
}
