import { once } from "node:events";
import { createServer } from "node:net";
import { execa } from "execa";
import which from "which";
import { CommandError } from "./runCommand.js";

// The headless shell comes first because it opens a page without building the browser window.
const CHROMIUM_COMMANDS = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

export async function checkEmulatorPrerequisites() {
    if (!which.sync("firebase", { nothrow: true })) {
        throw new CommandError(
            "The Firebase CLI is not on PATH. Install it: npm install -g firebase-tools@14",
        );
    }
    // macOS has a `java` launcher even without a runtime, so finding it on PATH proves nothing.
    if ((await execa("java", ["-version"], { reject: false })).failed) {
        throw new CommandError("Java is not on PATH. The Firestore emulator needs Java 17 or later.");
    }
}

export function findChromium() {
    const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
    const executablePath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new CommandError(
            "Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.",
        );
    }
    return executablePath;
}

/** Fails with one line that names the first port in `portsByName` that cannot be bound on `host`. */
export async function checkPortsAvailable(portsByName, host) {
    for (const [name, port] of Object.entries(portsByName)) {
        const server = createServer().listen(port, host);
        await once(server, "listening").catch((error) => {
            throw new CommandError(
                `Port ${port} (${name}) is unavailable (${error.code}). Stop the process that uses it, or set SPINWARD_PORT_OFFSET to another multiple of 100.`,
            );
        });
        await once(server.close(), "close");
    }
}
