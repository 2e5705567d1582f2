import { resolvePath } from "./paths.js";
import { CommandError } from "./runCommand.js";
import { startProcess } from "./startProcess.js";

/** Keeps the Expo CLI from contacting its servers, so every command works without internet access. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

/** Runs `expo export` in the repository-relative `projectDirectory`; prints its output only on failure. */
export async function runExpoExport(projectDirectory, exportArguments, environment) {
    const result = await startProcess("expo", ["export", ...exportArguments], {
        cwd: resolvePath(projectDirectory),
        env: { ...EXPO_ENVIRONMENT, ...environment },
        all: true,
    });
    if (result.failed) {
        throw new CommandError(`${result.all}\n${result.shortMessage}`);
    }
}
