import { parseSnapshot } from "@spinward/domain";

import { getResultsCollection } from "../references.js";

const MAX_CACHED_LOG_COUNT = 200;

/**
 * Returns `readResultLog(bracket)`. A log only grows, so the reader keeps the logs it has read and queries only
 * the results after the last one seen.
 */
export function createResultLogReader() {
    // In insertion order, so the first key is the least recently used.
    const logsByKey = new Map();

    return async function readResultLog({ shareSlug, createdAt }) {
        const key = `${shareSlug}_${createdAt}`;
        const seenResults = logsByKey.get(key) ?? [];
        const snapshot = await getResultsCollection(shareSlug)
            .where("sequence", ">", seenResults.length)
            .orderBy("sequence")
            .get();
        const results = [...seenResults, ...snapshot.docs.map(parseSnapshot)];

        logsByKey.delete(key);
        logsByKey.set(key, results);
        if (logsByKey.size > MAX_CACHED_LOG_COUNT) {
            logsByKey.delete(logsByKey.keys().next().value);
        }
        return results;
    };
}
