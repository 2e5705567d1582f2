import { readdirSync } from "node:fs";
import path from "node:path";
import { resolvePath } from "./paths.js";

/** Returns the absolute paths of the files under a repository-relative directory, without tests and packages. */
export function listSourceFiles(directory) {
    return readdirSync(resolvePath(directory), { withFileTypes: true })
        .filter(({ name }) => !/^\.|^node_modules$|^dist$|\.test\.jsx?$/.test(name))
        .flatMap((entry) => {
            const entryPath = path.join(directory, entry.name);
            return entry.isDirectory() ? listSourceFiles(entryPath) : [resolvePath(entryPath)];
        });
}
