import { readdirSync, readFileSync } from "node:fs";
import { PROJECT_ID } from "../../dev/ports.js";
import { readIndexUsage } from "../../tests/support/emulatorData.js";
import { getTestProjectId } from "../../tests/support/projectIds.js";
import { findMissingIndexes, parseReportedIndex } from "./indexes.js";
import { resolvePath } from "./paths.js";

/**
 * The emulator runs a query without its index, but reports which indexes its queries would need.
 * Returns whether firestore.indexes.json declares all of those that the tests have caused so far.
 */
export async function checkIndexes() {
    const testProjectIds = readdirSync(resolvePath("tests/functions"), { recursive: true }).map((fileName) =>
        getTestProjectId(resolvePath("tests/functions", fileName)),
    );
    const reports = await Promise.all([PROJECT_ID, ...testProjectIds].map(readIndexUsage));
    const requiredIndexes = reports.flat().map(({ index }) => parseReportedIndex(index));
    const indexConfig = JSON.parse(readFileSync(resolvePath("firestore.indexes.json"), "utf8"));

    const missingIndexes = findMissingIndexes(requiredIndexes, indexConfig);
    missingIndexes.forEach((index) => console.error(`firestore.indexes.json lacks ${index}`));
    if (requiredIndexes.length === 0) {
        console.error("The Firestore emulator reported no index usage, so the indexes are unchecked.");
    }
    return requiredIndexes.length > 0 && missingIndexes.length === 0;
}
