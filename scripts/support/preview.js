import { createHash } from "node:crypto";
import { once } from "node:events";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import express from "express";
import { LOOPBACK_HOST, ports } from "../../dev/environment.js";
import { runExpoExport } from "./expo.js";
import { listSourceFiles } from "./listSourceFiles.js";
import { resolvePath } from "./paths.js";
import { checkPortsAvailable } from "./prerequisites.js";

const OUTPUT_DIRECTORY = resolvePath("dev/dist");
const SOURCE_DIRECTORIES = ["src", "assets", "functions/domain", "dev"];
const CONFIG_FILES = ["app.config.js", "babel.config.cjs", "metro.config.cjs", "package-lock.json"];

function hashSources() {
    const filePaths = [
        ...SOURCE_DIRECTORIES.flatMap(listSourceFiles),
        ...CONFIG_FILES.map((name) => resolvePath(name)),
    ];
    const hash = createHash("sha256");
    filePaths.forEach((filePath) => hash.update(filePath).update(readFileSync(filePath)));
    return hash.digest("hex");
}

/** Exports dev/ for the browser, unless the previous export was made from the same sources. */
export async function exportPreview() {
    const markerPath = path.join(OUTPUT_DIRECTORY, `${hashSources()}.sources`);
    if (!existsSync(markerPath)) {
        await runExpoExport("dev", ["--platform=web", "--no-minify", `--output-dir=${OUTPUT_DIRECTORY}`]);
        writeFileSync(markerPath, "");
    }
}

/** Serves the export on the preview port. Every path without a file gets the app, so deep links work. */
export async function servePreview() {
    await checkPortsAvailable({ preview: ports.preview }, LOOPBACK_HOST);
    const server = express()
        .use(express.static(OUTPUT_DIRECTORY))
        .use((request, response) => response.sendFile("index.html", { root: OUTPUT_DIRECTORY }))
        .listen(ports.preview, LOOPBACK_HOST);
    await once(server, "listening");
}
