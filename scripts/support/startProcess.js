import { execa } from "execa";
import { resolvePath } from "./paths.js";
import { registerCleanup } from "./runCommand.js";

const SHUTDOWN_TIMEOUT_MILLISECONDS = 20_000;

function killProcessGroup(groupId) {
    try {
        process.kill(-groupId, "SIGKILL");
    } catch {
        // The group is empty after an orderly exit.
    }
}

/**
 * Starts a child process that the command stops when it ends. The result never rejects.
 * The child gets its own process group, so Ctrl-C reaches it once, through the clean-up task:
 * after a second signal the Firebase CLI exits without stopping the Firestore emulator.
 */
export function startProcess(command, commandArguments, options) {
    const subprocess = execa(command, commandArguments, {
        cwd: resolvePath(),
        preferLocal: true,
        detached: process.platform !== "win32",
        reject: false,
        stdin: "ignore",
        ...options,
    });
    // A child that crashes or is killed leaves its own children, such as the Functions runtime, in its group.
    subprocess.once("exit", () => killProcessGroup(subprocess.pid));
    registerCleanup(async () => {
        subprocess.kill("SIGINT");
        const timer = setTimeout(() => subprocess.kill("SIGKILL"), SHUTDOWN_TIMEOUT_MILLISECONDS);
        await subprocess;
        clearTimeout(timer);
    });
    return subprocess;
}
