import { exportPreview, servePreview } from "./support/preview.js";
import { runCommand, waitForShutdown } from "./support/runCommand.js";

await runCommand(async () => {
    await exportPreview();
    await servePreview();
    await waitForShutdown();
});
