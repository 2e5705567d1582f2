import { seedScene } from "../../dev/seed/index.js";
import { waitForQueuedTriggers } from "./callOverHttp.js";
import { clearProject, runWithoutTriggers } from "./emulatorData.js";

/** Replaces the main project's data with the seed data. */
export async function resetToSeedData() {
    await waitForQueuedTriggers();
    // Deletion triggers would otherwise run late and remove parts of the new data.
    await runWithoutTriggers(clearProject);
    await seedScene();
    await waitForQueuedTriggers();
}
