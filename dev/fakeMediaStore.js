import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";

/** Each media port has its own directory, so `npm run dev` and the tests can run at the same time. */
export function getMediaDirectory(port) {
    return path.join(path.dirname(fileURLToPath(import.meta.url)), "../.cache/media", String(port));
}

/** A MediaStorage on the local file system. mediaServer.js serves its files to every device. */
export function createFakeMediaStorage({ host, port }) {
    const getFilePath = (fileKey) => path.join(getMediaDirectory(port), fileKey);
    return {
        isAvailable: () => true,
        getPublicUrl: (fileKey) => `http://${host}:${port}/${fileKey}`,
        async putFile(fileKey, bytes) {
            await mkdir(path.dirname(getFilePath(fileKey)), { recursive: true });
            await writeFile(getFilePath(fileKey), bytes);
        },
        deleteFile: (fileKey) => rm(getFilePath(fileKey), { force: true }),
    };
}
