import { setTimeout } from "node:timers/promises";

const POLL_INTERVAL_MILLISECONDS = 50;

/** Polls `getValue` until it resolves to a truthy value, and returns that value. */
export async function waitUntil(getValue, { timeoutMilliseconds = 30_000 } = {}) {
    const deadline = performance.now() + timeoutMilliseconds;
    while (performance.now() < deadline) {
        const value = await getValue();
        if (value) {
            return value;
        }
        await setTimeout(POLL_INTERVAL_MILLISECONDS);
    }
    throw new Error(`Condition still false after ${timeoutMilliseconds} ms: ${getValue}`);
}
