import { statSync, utimesSync } from "node:fs";
import { listSourceFiles } from "./listSourceFiles.js";
import { resolvePath } from "./paths.js";

const POLL_INTERVAL_MILLISECONDS = 2000;
const ENTRY_PATH = resolvePath("dev/functions/index.js");

function getLatestModificationTime() {
    const modificationTimes = ["functions", "dev"]
        .flatMap(listSourceFiles)
        .filter((filePath) => filePath !== ENTRY_PATH)
        .map((filePath) => statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0);
    return Math.max(...modificationTimes);
}

/** The Functions emulator watches only dev/functions, so touch its entry when an imported file changes. */
export function watchFunctionSources() {
    let previousTime = getLatestModificationTime();
    setInterval(() => {
        const latestTime = getLatestModificationTime();
        if (latestTime !== previousTime) {
            previousTime = latestTime;
            utimesSync(ENTRY_PATH, new Date(), new Date());
        }
    }, POLL_INTERVAL_MILLISECONDS);
}
