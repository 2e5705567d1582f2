import { isMatchActive } from "@spinward/domain";
import { useCallback, useSyncExternalStore } from "react";

import { useScoreQueue } from "../context/scoreQueue.js";
import { waitForPaint } from "../utils/waitForPaint.js";
import { useServerMatch } from "./matches.js";

/** Returns one value of the score queue's snapshot, and renders again only when that value changes. */
export function useScoreQueueValue(selectValue) {
    const queue = useScoreQueue();
    return useSyncExternalStore(queue.subscribe, () => selectValue(queue.getSnapshot()));
}

/** Like useScoreQueueValue, but renders one frame later, so that a tap's first frame holds only the new total. */
export function useDeferredScoreQueueValue(selectValue) {
    const queue = useScoreQueue();
    const subscribe = useCallback(
        (listener) => queue.subscribe(() => waitForPaint().then(listener)),
        [queue],
    );
    return useSyncExternalStore(subscribe, () => selectValue(queue.getSnapshot()));
}

export function useUnsentScoreCount() {
    return useDeferredScoreQueueValue(({ operations }) => operations.length);
}

/**
 * The live query of a match. Until the server has ended the match, `data` comes from the score queue where
 * the queue has it, so it includes unsent operations and is available offline.
 */
export function useMatch(matchId) {
    const matchQuery = useServerMatch(matchId);
    const queuedMatch = useDeferredScoreQueueValue(({ match }) => (match?.id === matchId ? match : null));
    const { data } = matchQuery;
    const isServerStateFinal = data === null || (data !== undefined && !isMatchActive(data));
    return queuedMatch && !isServerStateFinal
        ? { ...matchQuery, data: queuedMatch, isPending: false }
        : matchQuery;
}
