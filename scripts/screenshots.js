import "./support/separatePorts.js";
import { parseArgs } from "node:util";
import { findChromium } from "./support/prerequisites.js";
import { exportPreview } from "./support/preview.js";
import { runCommand } from "./support/runCommand.js";
import { startEmulators } from "./support/startEmulators.js";
import { startProcess } from "./support/startProcess.js";

await runCommand(async () => {
    const { values, positionals: areas } = parseArgs({
        allowPositionals: true,
        options: { language: { type: "string", multiple: true, default: ["en", "zh-TW"] } },
    });
    findChromium();
    console.log("Starting the emulators and exporting the preview…");
    await Promise.all([startEmulators(), exportPreview()]);

    const fileFilters = areas.map((area) => `${area}.scenes.js`);
    const projectOptions = values.language.map((language) => `--project=${language}`);
    const result = await startProcess("playwright", ["test", ...fileFilters, ...projectOptions], {
        stdout: "inherit",
        stderr: "inherit",
    });
    console.log("The images are in screenshots/.");
    return result.failed ? 1 : 0;
});
