import { statSync, utimesSync } from "node:fs";
import { listSourceFiles } from "./listSourceFiles.js";
import { resolvePath } from "./paths.js";

const POLL_INTERVAL_MILLISECONDS = 2000;
const WATCHED_PATH = resolvePath("dev/functions/package.json");

function getLatestModificationTime() {
    const modificationTimes = ["functions", "dev"]
        .flatMap(listSourceFiles)
        .filter((filePath) => filePath !== WATCHED_PATH)
        .map((filePath) => statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0);
    return Math.max(...modificationTimes);
}

/** The Functions emulator watches only dev/functions, so touch a file there when an imported file changes. */
export function watchFunctionSources() {
    let previousTime = getLatestModificationTime();
    setInterval(() => {
        const latestTime = getLatestModificationTime();
        if (latestTime !== previousTime) {
            previousTime = latestTime;
            utimesSync(WATCHED_PATH, new Date(), new Date());
        }
    }, POLL_INTERVAL_MILLISECONDS);
}
