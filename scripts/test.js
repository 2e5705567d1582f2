import "./support/separatePorts.js";
import { readFile, rm } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { portOffset } from "../dev/environment.js";
import { checkIndexes } from "./support/checkIndexes.js";
import { resolvePath } from "./support/paths.js";
import { findChromium } from "./support/prerequisites.js";
import { exportPreview } from "./support/preview.js";
import { runCommand } from "./support/runCommand.js";
import { startEmulators } from "./support/startEmulators.js";
import { startProcess } from "./support/startProcess.js";

const REPORT_PATH = resolvePath(".cache", `test-report-${portOffset}.json`);

// More workers than this only queue up behind the one Firestore emulator.
const MAX_WORKER_COUNT = 4;

/** Runs a test runner that writes its JSON report to REPORT_PATH. A failure outside any test counts as one. */
async function runTestRunner(command, commandArguments, countResults) {
    await rm(REPORT_PATH, { force: true });
    const result = await startProcess(command, commandArguments, {
        env: { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_PATH },
        stdout: "inherit",
        stderr: "inherit",
    });
    const { passedCount, failedCount } = countResults(JSON.parse(await readFile(REPORT_PATH, "utf8")));
    return { passedCount, failedCount: Math.max(failedCount, Number(result.failed)) };
}

function runJest() {
    const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT);
    return runTestRunner(
        "jest",
        [`--maxWorkers=${workerCount}`, "--json", `--outputFile=${REPORT_PATH}`],
        (report) => ({
            passedCount: report.numPassedTests,
            failedCount: report.numFailedTests + report.numRuntimeErrorTestSuites,
        }),
    );
}

function runPlaywright() {
    return runTestRunner("playwright", ["test", "--project=e2e", "--reporter=list,json"], ({ stats }) => ({
        passedCount: stats.expected,
        failedCount: stats.unexpected,
    }));
}

await runCommand(async () => {
    findChromium();
    console.log("Starting the emulators and exporting the preview…");
    const [jestResult] = await Promise.all([startEmulators().then(runJest), exportPreview()]);
    const playwrightResult = await runPlaywright();
    const hasAllIndexes = await checkIndexes();

    const passedCount = jestResult.passedCount + playwrightResult.passedCount + Number(hasAllIndexes);
    const failedCount = jestResult.failedCount + playwrightResult.failedCount + Number(!hasAllIndexes);
    console.log(`\n${passedCount} passed, ${failedCount} failed`);
    return failedCount > 0 ? 1 : 0;
});
