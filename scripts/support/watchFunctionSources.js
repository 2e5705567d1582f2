import { readdirSync, statSync, utimesSync } from "node:fs";
import path from "node:path";
import { resolvePath } from "./paths.js";

const POLL_INTERVAL_MILLISECONDS = 2000;

function listSourceFiles(directory, options) {
    return readdirSync(resolvePath(directory), options)
        .filter((fileName) => fileName.endsWith(".js") && !fileName.endsWith(".test.js"))
        .map((fileName) => resolvePath(path.join(directory, fileName)));
}

function getLatestModificationTime() {
    const filePaths = [
        ...listSourceFiles("functions/src", { recursive: true }),
        ...listSourceFiles("functions/domain", { recursive: true }),
        ...listSourceFiles("dev"),
    ];
    return Math.max(
        ...filePaths.map((filePath) => statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0),
    );
}

/** The Functions emulator watches only dev/functions, so touch its entry when an imported file changes. */
export function watchFunctionSources() {
    let previousTime = getLatestModificationTime();
    setInterval(() => {
        const latestTime = getLatestModificationTime();
        if (latestTime !== previousTime) {
            previousTime = latestTime;
            utimesSync(resolvePath("dev/functions/index.js"), new Date(), new Date());
        }
    }, POLL_INTERVAL_MILLISECONDS);
}
