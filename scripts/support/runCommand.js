import { constants } from "node:os";

const cleanupTasks = [];
let exitPromise;

/** An expected failure, which is printed as one line without a stack trace. */
export class CommandError extends Error {}

/** Registers a task that runs when the command ends for any reason. Tasks run in reverse order. */
export function registerCleanup(cleanupTask) {
    cleanupTasks.push(cleanupTask);
}

function exitCommand(exitCode) {
    exitPromise ??= (async () => {
        while (cleanupTasks.length > 0) {
            await Promise.resolve().then(cleanupTasks.pop()).catch(console.error);
        }
        process.exit(exitCode);
    })();
    return exitPromise;
}

export function failCommand(error) {
    // Stopping the child processes rejects whatever still awaits them, which is not a new failure.
    if (!exitPromise) {
        console.error(error instanceof CommandError ? error.message : error);
    }
    return exitCommand(1);
}

/** Runs a script's main function, then the clean-up tasks. `main` may resolve to an exit code. */
export async function runCommand(main) {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
        process.on(signal, () => exitCommand(128 + constants.signals[signal]));
    }
    process.on("uncaughtException", failCommand);
    await main().then((exitCode) => exitCommand(exitCode ?? 0), failCommand);
}

/** Keeps a long-lived command running until a signal or a failure ends it. */
export function waitForShutdown() {
    return new Promise(() => {});
}
