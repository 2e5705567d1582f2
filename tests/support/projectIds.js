import { createHash } from "node:crypto";

/** Returns the ID of the emulator project that belongs to one test file. */
export function getTestProjectId(testFilePath) {
    return `demo-${createHash("sha256").update(testFilePath).digest("hex").slice(0, 12)}`;
}
