import { execa } from "execa";
import { resolvePath } from "./paths.js";
import { registerCleanup } from "./runCommand.js";

const SHUTDOWN_TIMEOUT_MILLISECONDS = 20_000;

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
    registerCleanup(async () => {
        subprocess.kill("SIGINT");
        const timer = setTimeout(() => subprocess.kill("SIGKILL"), SHUTDOWN_TIMEOUT_MILLISECONDS);
        await subprocess;
        clearTimeout(timer);
    });
    return subprocess;
}
