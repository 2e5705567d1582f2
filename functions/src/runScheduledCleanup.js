import { AREAS } from "./areas.js";

/** Runs every area's clean-up for the time `now`, in epoch milliseconds. One failure does not stop the others. */
export async function runScheduledCleanup(now, services) {
    const errors = [];
    for (const area of AREAS) {
        try {
            await area.runCleanup?.(now, services);
        } catch (error) {
            errors.push(error);
        }
    }
    if (errors.length > 0) {
        throw new AggregateError(
            errors,
            `Clean-up failed: ${errors.map((error) => error.message).join("; ")}`,
        );
    }
}
