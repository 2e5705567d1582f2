import "./support/lanHost.js";
import { parseArgs } from "node:util";
import { MINUTE_MS } from "@spinward/domain";
import QRCode from "qrcode";
import { connectAdminSdk } from "../dev/connectAdminSdk.js";
import { createServerServices } from "../dev/createServerServices.js";
import { bindHost, host, LOOPBACK_HOST, ports } from "../dev/environment.js";
import { seedScene } from "../dev/seed/index.js";
import { TEST_LOGINS } from "../dev/seed/players.js";
import { runScheduledCleanup } from "../functions/src/runScheduledCleanup.js";
import { waitUntil } from "../tests/support/waitUntil.js";
import { EXPO_ENVIRONMENT } from "./support/expo.js";
import { checkPortsAvailable } from "./support/prerequisites.js";
import { CommandError, failCommand, runCommand, waitForShutdown } from "./support/runCommand.js";
import { EMULATOR_LOG_PATH, startEmulators } from "./support/startEmulators.js";
import { startProcess } from "./support/startProcess.js";
import { watchFunctionSources } from "./support/watchFunctionSources.js";

const PREVIEW_URL = `http://${LOOPBACK_HOST}:${ports.preview}`;
const IS_LAN = host !== LOOPBACK_HOST;

async function startExpo() {
    const expoProcess = startProcess(
        "expo",
        ["start", "dev", "--go", `--port=${ports.preview}`, IS_LAN ? "--lan" : "--localhost"],
        {
            env: {
                ...EXPO_ENVIRONMENT,
                REACT_NATIVE_PACKAGER_HOSTNAME: host,
                // Expo binds "localhost", which must be the IPv4 address that the emulators use.
                NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ""} --dns-result-order=ipv4first`,
            },
            buffer: false,
        },
    );
    // Through a pipe, Expo leaves out its own QR code and key menu, which need the terminal's input.
    expoProcess.stdout.pipe(process.stdout);
    expoProcess.stderr.pipe(process.stderr);
    expoProcess.then(() => failCommand(new CommandError("Expo exited.")));
    await waitUntil(() => fetch(`${PREVIEW_URL}/status`).catch(() => null), {
        timeoutMilliseconds: 5 * MINUTE_MS,
    });
}

/** The Functions emulator ignores `onSchedule`, so this process runs the clean-up. */
function scheduleCleanup() {
    const services = createServerServices();
    setInterval(() => runScheduledCleanup(Date.now(), services).catch(console.error), MINUTE_MS);
}

async function startBackend() {
    await startEmulators();
    connectAdminSdk();
    await seedScene();
    scheduleCleanup();
    watchFunctionSources();
}

async function printInstructions() {
    const phoneUrl = `exp://${host}:${ports.preview}`;
    const phoneAdvice = IS_LAN
        ? "Scan it on a phone with Expo Go, on this network. Anyone on the network can reach the emulators."
        : "This address serves only this computer. For a phone on your Wi-Fi, run: npm run dev -- --lan";
    const emailWidth = Math.max(...TEST_LOGINS.map(({ email }) => email.length));
    const lines = [
        "",
        await QRCode.toString(phoneUrl, {
            type: "utf8",
            margin: 2,
            color: { dark: "#ffffff", light: "#000000" },
        }),
        "Spinward is ready.",
        "",
        `Phone:    ${phoneUrl}`,
        `          ${phoneAdvice}`,
        `Preview:  ${PREVIEW_URL}`,
        "          Each browser tab signs in separately, so two tabs are two players.",
        `Logs:     ${EMULATOR_LOG_PATH}`,
        "",
        "Test logins:",
        ...TEST_LOGINS.map(
            ({ email, password, description }) =>
                `  ${email.padEnd(emailWidth)}  ${password}  ${description}`,
        ),
        "",
        "Press Ctrl-C to stop. The data is discarded.",
    ];
    console.log(lines.join("\n"));
}

await runCommand(async () => {
    parseArgs({ options: { lan: { type: "boolean" } } });
    await checkPortsAvailable({ preview: ports.preview }, bindHost);
    console.log("Starting the emulators and writing the seed data…");
    await startBackend();
    await startExpo();
    await printInstructions();
    await waitForShutdown();
});
