import { getFirestore } from "firebase-admin/firestore";
import { seedScene } from "../../dev/seed/index.js";
import { waitForQueuedTriggers } from "./callOverHttp.js";
import { clearAccounts, runWithoutTriggers } from "./emulatorData.js";

/** The emulator's own reset fails with status 499 while it holds a listener of a closed page. */
async function deleteAllDocuments() {
    const firestore = getFirestore();
    const collections = await firestore.listCollections();
    await Promise.all(collections.map((collection) => firestore.recursiveDelete(collection)));
}

/** Replaces the main project's data with the seed data. */
export async function resetToSeedData() {
    await waitForQueuedTriggers();
    // Deletion triggers would otherwise run late and remove parts of the new data.
    await runWithoutTriggers(deleteAllDocuments);
    await clearAccounts();
    await seedScene();
    await waitForQueuedTriggers();
}
