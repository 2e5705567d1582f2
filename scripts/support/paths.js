import path from "node:path";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

/** Returns the absolute path of a repository-relative path. */
export function resolvePath(...segments) {
    return path.join(ROOT_DIRECTORY, ...segments);
}
