import { randomUUID } from "expo-crypto";
import { httpsCallable } from "firebase/functions";

import { convertToJpeg } from "./convertToJpeg.js";
import { createSerialQueue } from "./createSerialQueue.js";

/**
 * @typedef {object} MediaStore An error with a known cause has `details.reason`, like a function's refusal.
 * @property {(localUri: string, options?: object) => Promise<{ url: string }>} upload Converts and stores a photo.
 *   `options.onProgress` receives "converting", then "uploading"; `options.signal` cancels the steps not yet begun.
 * @property {(url: string) => Promise<void>} remove Deletes an own image that no post or tournament uses.
 */

/** @returns {MediaStore} */
export function createMediaStore({ firebase }) {
    // Parallel conversions would exhaust the memory, and parallel transfers would all time out on a weak signal.
    const enqueueConversion = createSerialQueue();
    const enqueueTransfer = createSerialQueue();

    return {
        async upload(localUri, { onProgress, signal } = {}) {
            function beginStep(stepName) {
                if (signal?.aborted) {
                    throw new Error(`The upload was cancelled before the step "${stepName}".`);
                }
                onProgress?.(stepName);
            }

            const base64 = await enqueueConversion(() => {
                beginStep("converting");
                return convertToJpeg(localUri);
            });
            const response = await enqueueTransfer(() => {
                beginStep("uploading");
                return httpsCallable(firebase.functions, "uploadImage")({ requestId: randomUUID(), base64 });
            });
            return { url: response.data.url };
        },
        async remove(url) {
            await httpsCallable(firebase.functions, "removeImage")({ url });
        },
    };
}
