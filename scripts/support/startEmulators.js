import { appendFileSync } from "node:fs";
import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { bindHost, LOOPBACK_HOST, portOffset, ports } from "../../dev/environment.js";
import { startMediaServer } from "../../dev/mediaServer.js";
import { PROJECT_ID } from "../../dev/ports.js";
import { resolvePath } from "./paths.js";
import { checkEmulatorPrerequisites, checkPortsAvailable } from "./prerequisites.js";
import { CommandError, failCommand, registerCleanup } from "./runCommand.js";
import { startProcess } from "./startProcess.js";

const STATE_DIRECTORY = resolvePath(".cache", `emulators-${portOffset}`);
const READY_LINE = "All emulators ready";
const LOAD_FAILURE_LINE = "Failed to load function definition";
const KEEP_ALIVE_PRELOAD_URL = new URL("./disableKeepAlive.js", import.meta.url);

export const EMULATOR_LOG_PATH = path.join(STATE_DIRECTORY, "emulators.log");

/** The Firebase CLI takes ports only from a config file, which must be in the repository root. */
async function writeConfig() {
    const config = JSON.parse(await readFile(resolvePath("firebase.dev.json"), "utf8"));
    Object.assign(config.emulators, {
        auth: { host: bindHost, port: ports.auth },
        firestore: { host: bindHost, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
        functions: { host: bindHost, port: ports.functions },
        hub: { host: LOOPBACK_HOST, port: ports.hub },
        logging: { host: LOOPBACK_HOST, port: ports.logging },
        eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
        tasks: { host: LOOPBACK_HOST, port: ports.tasks },
    });
    const configPath = resolvePath(`firebase.generated-${portOffset}.json`);
    await writeFile(configPath, JSON.stringify(config));
    registerCleanup(() => rm(configPath, { force: true }));
    return configPath;
}

async function createEnvironment() {
    // The CLI keeps one hub locator file per project in TMPDIR, which two offsets must not share.
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "spinward-"));
    registerCleanup(() => rm(temporaryDirectory, { recursive: true, force: true }));
    return {
        TMPDIR: temporaryDirectory,
        // Unlike JAVA_TOOL_OPTIONS, this overrides the CLI's arguments, which log every request.
        _JAVA_OPTIONS:
            "-Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1 -Dgoogle.cloud_firestore.debug_log_level=WARNING",
        NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ""} --import=${KEEP_ALIVE_PRELOAD_URL}`,
        METADATA_SERVER_DETECTION: "none",
        FUNCTIONS_DISCOVERY_TIMEOUT: "120",
        // Discovery over HTTP binds a random port from 8000 to 9000, which can be one of `ports`.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
        // The CLI otherwise waits for `npm show firebase-functions` each time it loads the functions.
        npm_config_offline: "true",
        NO_UPDATE_NOTIFIER: "1",
    };
}

/** The CLI starts Java in a process group of its own, so the Firestore emulator outlives a CLI that is killed. */
async function stopFirestoreEmulator() {
    // The connection is refused when the CLI has stopped the emulator.
    await fetch(`http://${LOOPBACK_HOST}:${ports.firestore}/shutdown`, { method: "POST" }).catch(() => {});
}

function waitUntilReady(emulatorProcess) {
    return new Promise((resolve) => {
        createInterface({ input: emulatorProcess.all }).on("line", (line) => {
            appendFileSync(EMULATOR_LOG_PATH, `${line}\n`);
            if (line.includes(READY_LINE)) {
                resolve();
            } else if (line.includes(LOAD_FAILURE_LINE)) {
                console.error(`dev/functions/index.js failed to load. See ${EMULATOR_LOG_PATH}`);
            }
        });
    });
}

/**
 * Starts the Auth, Firestore and Functions emulators and the media server until the command ends.
 * Functions run one at a time in one process; `isParallel` forks a process per function and
 * concurrent call instead, at about 130 MB each.
 */
export async function startEmulators({ isParallel = false } = {}) {
    const { preview, ...emulatorPorts } = ports;
    await checkEmulatorPrerequisites();
    await checkPortsAvailable(emulatorPorts, bindHost);
    await rm(STATE_DIRECTORY, { recursive: true, force: true });
    await mkdir(STATE_DIRECTORY, { recursive: true });

    const mediaServer = await startMediaServer({ host: bindHost, port: ports.media });
    registerCleanup(() => mediaServer.close());

    registerCleanup(stopFirestoreEmulator);
    const emulatorProcess = startProcess(
        "firebase",
        [
            "emulators:start",
            "--only=auth,firestore,functions",
            `--project=${PROJECT_ID}`,
            `--config=${await writeConfig()}`,
            ...(isParallel ? [] : [`--inspect-functions=${ports.inspector}`]),
        ],
        { cwd: STATE_DIRECTORY, env: await createEnvironment(), all: true, buffer: false },
    );
    emulatorProcess.then(() =>
        failCommand(new CommandError(`The emulators exited. See ${EMULATOR_LOG_PATH}`)),
    );
    await waitUntilReady(emulatorProcess);
}
