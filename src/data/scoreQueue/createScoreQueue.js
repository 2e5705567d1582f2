import { applyScoreOperations, SECOND_MS } from "@spinward/domain";
import { discardOperations, EMPTY_QUEUE_STATE, projectMatch, reconcileQueue } from "./queueState.js";

const RETRY_DELAYS_MS = [1, 2, 4, 8].map((seconds) => seconds * SECOND_MS);

/**
 * The scorekeeper's outbox. A tap changes the visible match at once; one sender then replays the queue until
 * the server acknowledges it. Call `start` first and `stop` last.
 *
 * @param {object} storage `{ load(), save(state) }`, both asynchronous.
 * @param {Function} submitOperations `({ matchId, operations })`. Resolves to `{ match?, rejectionReason? }`
 *   for an answer, and rejects for a failure that a retry may overcome.
 * @param {Function} createOperationId Returns a unique ID.
 */
export function createScoreQueue({ storage, submitOperations, createOperationId }) {
    const listeners = new Set();
    let state = EMPTY_QUEUE_STATE;
    let status = { isRestored: false, hasSendFailed: false, hasSaveFailed: false };
    let snapshot = { ...state, ...status, match: null };
    let lastSave = Promise.resolve();
    let sending = null;
    let failureCount = 0;
    let retryTimer;
    let isStopped = false;

    function notifyListeners() {
        snapshot = { ...state, ...status, match: projectMatch(state) };
        listeners.forEach((listener) => listener());
    }

    function setStatus(name, value) {
        if (status[name] !== value) {
            status = { ...status, [name]: value };
            notifyListeners();
        }
    }

    function setState(nextState) {
        if (nextState === state) {
            return;
        }
        state = nextState;
        notifyListeners();
        // Sign-out clears the storage after `stop`, so a later save would leave the user's data behind.
        lastSave = lastSave
            .then(() => isStopped || storage.save(nextState))
            .then(
                () => setStatus("hasSaveFailed", false),
                () => setStatus("hasSaveFailed", true),
            );
    }

    async function sendOperations() {
        const { serverMatch, operations } = state;
        // An operation that was sent but not saved would have its `seq` reused after a restart.
        await lastSave;
        const { match, rejectionReason } = await submitOperations({ matchId: serverMatch.id, operations });
        if (match?.id === state.serverMatch.id) {
            setState(reconcileQueue(state, match));
        }
        if (rejectionReason && state.operations.includes(operations.at(-1))) {
            setState(discardOperations(state, rejectionReason));
        }
    }

    async function sendUntilEmpty() {
        try {
            do {
                await sendOperations();
            } while (state.operations.length > 0 && !isStopped);
            failureCount = 0;
        } catch {
            failureCount += 1;
            if (!isStopped) {
                retryTimer = setTimeout(flush, RETRY_DELAYS_MS[failureCount - 1] ?? RETRY_DELAYS_MS.at(-1));
            }
        }
        sending = null;
        setStatus("hasSendFailed", failureCount > 0);
    }

    /** Sends now instead of after the retry delay. Resolves when the queue is empty or a request has failed. */
    async function flush() {
        clearTimeout(retryTimer);
        if (state.operations.length > 0 && !isStopped) {
            sending ??= sendUntilEmpty();
        }
        await sending;
    }

    /** Returns the reason why the reducer rejects the operation, or null once it is queued. */
    function enqueueOperation(fields) {
        const { match } = snapshot;
        const operation = { operationId: createOperationId(), seq: match.lastAppliedSeq + 1, ...fields };
        const { rejectionReason } = applyScoreOperations(match, [operation]);
        if (!rejectionReason) {
            setState({ ...state, operations: [...state.operations, operation] });
            flush();
        }
        return rejectionReason;
    }

    return {
        async start() {
            isStopped = false;
            // An unreadable queue must not block the live match that the server still holds.
            state = (await storage.load().catch(() => null)) ?? EMPTY_QUEUE_STATE;
            setStatus("isRestored", true);
            flush();
        },
        stop() {
            isStopped = true;
            clearTimeout(retryTimer);
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        getSnapshot: () => snapshot,
        flush,
        receiveMatch: (match) => setState(reconcileQueue(state, match)),
        recordFinish: ({ scorerSideUserId, type }) =>
            enqueueOperation({ operationType: "record", scorerSideUserId, type }),
        undoLastFinish: () =>
            enqueueOperation({ operationType: "undo", eventSeq: snapshot.match.events.at(-1)?.seq ?? null }),
        dismissDiscarded: () => setState({ ...state, discarded: null }),
    };
}
