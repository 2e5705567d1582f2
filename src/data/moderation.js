import { useCallable } from "./core/actions.js";
import { callFunction } from "./core/callFunction.js";
import { usePagedServerQuery } from "./core/serverQueries.js";

const QUEUE_KEY = ["moderationQueue"];
// A decision can hide or clear content in any list, and the empty key matches every query.
const ALL_QUERIES_KEY = [];

export function useSubmitReport(options) {
    return useCallable("submitReport", { invalidates: [QUEUE_KEY], ...options });
}

/** `view` is "open" or "hidden" for reports, or "suspended" for players. Reports are private, so never persisted. */
export function useModerationQueue(view) {
    return usePagedServerQuery({
        queryKey: [...QUEUE_KEY, view],
        readPage: (firebase, cursor) => callFunction(firebase, "listModerationQueue", { view, cursor }),
    });
}

export function useResolveReport(options) {
    return useCallable("resolveReport", { invalidates: [ALL_QUERIES_KEY], ...options });
}

export function useLiftSuspension(options) {
    return useCallable("liftSuspension", { invalidates: [QUEUE_KEY], ...options });
}
