import { SECOND_MS } from "@spinward/domain";

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

function joinUrl(baseUrl, fileKey) {
    return `${baseUrl.replace(/\/+$/, "")}/${fileKey}`;
}

/**
 * @typedef {object} MediaStorage The server's file store. A file key is `<user ID>/<image ID>.jpg`.
 * @property {() => boolean} isAvailable
 * @property {(fileKey: string) => string} getPublicUrl
 * @property {(fileKey: string, bytes: Buffer) => Promise<void>} putFile
 * @property {(fileKey: string) => Promise<void>} deleteFile Succeeds for a file that does not exist.
 */

/**
 * Stores files by HTTP PUT and DELETE on the operator's file server (docs/media-server.md).
 *
 * @param {() => { publicUrl?: string, writeUrl?: string, writeToken?: string }} getSettings
 * @returns {MediaStorage}
 */
export function createHttpMediaStorage(getSettings) {
    async function sendRequest(method, fileKey, body) {
        const { writeUrl, writeToken } = getSettings();
        const response = await fetch(joinUrl(writeUrl, fileKey), {
            method,
            body,
            headers: { Authorization: `Bearer ${writeToken}`, "Content-Type": "image/jpeg" },
            redirect: "error",
            signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
        });
        await response.body?.cancel();
        const isAlreadyDeleted = method === "DELETE" && response.status === 404;
        if (!response.ok && !isAlreadyDeleted) {
            throw new Error(`The media server answered ${method} with status ${response.status}.`);
        }
    }

    return {
        isAvailable() {
            const { publicUrl, writeUrl, writeToken } = getSettings();
            return Boolean(publicUrl && writeUrl && writeToken);
        },
        getPublicUrl: (fileKey) => joinUrl(getSettings().publicUrl, fileKey),
        putFile: (fileKey, bytes) => sendRequest("PUT", fileKey, bytes),
        deleteFile: (fileKey) => sendRequest("DELETE", fileKey),
    };
}
