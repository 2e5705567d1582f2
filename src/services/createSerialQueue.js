/** Returns a function that runs asynchronous tasks one after the other. */
export function createSerialQueue() {
    let lastTask = Promise.resolve();
    return function enqueueTask(runTask) {
        const task = lastTask.then(runTask);
        // The caller receives the rejection; the next task only waits for it.
        lastTask = task.catch(() => {});
        return task;
    };
}
