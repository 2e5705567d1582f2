/**
 * Returns `enqueueItem(key, item)`. An item of an idle key runs at once; those that arrive while its batch
 * runs form the next batch. `runBatch(key, items)` resolves to one value, which each of its callers receives.
 */
export function createBatchQueue(runBatch) {
    const lastBatchesByKey = new Map();

    function scheduleBatch(key, previousResult = Promise.resolve()) {
        const batch = { items: [], isStarted: false };
        async function startBatch() {
            batch.isStarted = true;
            try {
                return await runBatch(key, batch.items);
            } finally {
                if (lastBatchesByKey.get(key) === batch) {
                    lastBatchesByKey.delete(key);
                }
            }
        }
        batch.result = previousResult.then(startBatch, startBatch);
        lastBatchesByKey.set(key, batch);
        return batch;
    }

    return function enqueueItem(key, item) {
        const lastBatch = lastBatchesByKey.get(key);
        const batch = lastBatch && !lastBatch.isStarted ? lastBatch : scheduleBatch(key, lastBatch?.result);
        batch.items.push(item);
        return batch.result;
    };
}
