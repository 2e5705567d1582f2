import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { runExpoExport } from "./support/expo.js";
import { resolvePath } from "./support/paths.js";
import { CommandError, runCommand } from "./support/runCommand.js";

const PLATFORMS = ["ios", "android"];
const MAX_BYTECODE_MEGABYTES = 6;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests)\/|\/node_modules\/(react-native-web|react-dom)\//;

// React Native ships the Hermes compiler for Linux only as an x64 binary.
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

function findBundlePath(platform) {
    const directory = resolvePath("dist/_expo/static/js", platform);
    return path.join(
        directory,
        readdirSync(directory).find((fileName) => !fileName.endsWith(".map")),
    );
}

function checkBundleSources(bundlePath) {
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
    // Guards the pattern against a change in how the source map writes paths.
    if (!sources.includes("/src/App.jsx")) {
        throw new CommandError(`The source map of ${bundlePath} does not list /src/App.jsx.`);
    }
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    if (developmentSources.length > 0) {
        throw new CommandError(`${bundlePath} holds development code: ${developmentSources.join(", ")}`);
    }
}

await runCommand(async () => {
    console.log("Building the production bundles…");
    await runExpoExport(".", [
        ...PLATFORMS.map((platform) => `--platform=${platform}`),
        "--source-maps",
        ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
    ]);
    for (const platform of PLATFORMS) {
        const bundlePath = findBundlePath(platform);
        checkBundleSources(bundlePath);
        const megabytes = statSync(bundlePath).size / 1e6;
        console.log(
            `${platform}: ${megabytes.toFixed(2)} MB, nothing from dev/ (${path.relative(resolvePath(), bundlePath)})`,
        );
        if (HAS_HERMES_COMPILER && megabytes > MAX_BYTECODE_MEGABYTES) {
            throw new CommandError(`The ${platform} bundle exceeds ${MAX_BYTECODE_MEGABYTES} MB.`);
        }
    }
});
