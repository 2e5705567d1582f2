import { parseArgs } from "node:util";
import { ports } from "../dev/environment.js";
import { runCommand, waitForShutdown } from "./support/runCommand.js";
import { EMULATOR_LOG_PATH, startEmulators } from "./support/startEmulators.js";
import { watchFunctionSources } from "./support/watchFunctionSources.js";

await runCommand(async () => {
    const { values } = parseArgs({ options: { parallel: { type: "boolean" } } });
    await startEmulators({ isParallel: values.parallel });
    watchFunctionSources();
    console.log(
        `Emulators ready (pid ${process.pid}): Auth ${ports.auth}, Firestore ${ports.firestore}, Functions ${ports.functions}, media ${ports.media}.`,
    );
    console.log(`Function logs: ${EMULATOR_LOG_PATH}`);
    await waitForShutdown();
});
