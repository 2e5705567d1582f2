import * as SecureStore from "expo-secure-store";

import { createSerialQueue } from "./createSerialQueue.js";

// Some iOS releases reject values above 2,048 bytes, and a code point takes at most 4.
const CHUNK_PATTERN = /[^]{1,500}/gu;

/** SecureStore keys allow only letters, digits, ".", "-" and "_", while Auth's keys hold ":" and "[". */
function encodeKey(key) {
    return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

function getChunkKeys(key, { generation, chunkCount }) {
    return Array.from({ length: chunkCount }, (_, index) => `${encodeKey(key)}.${generation}.${index}`);
}

async function readHeader(key) {
    return JSON.parse(await SecureStore.getItemAsync(encodeKey(key)));
}

async function deleteChunks(key, header) {
    if (header) {
        await Promise.all(getChunkKeys(key, header).map((chunkKey) => SecureStore.deleteItemAsync(chunkKey)));
    }
}

async function readItem(key) {
    const header = await readHeader(key);
    if (!header) {
        return null;
    }
    const chunks = await Promise.all(
        getChunkKeys(key, header).map((chunkKey) => SecureStore.getItemAsync(chunkKey)),
    );
    return chunks.join("");
}

/** Writes new chunks beside the old ones and then switches the header, so an interrupted write keeps the old value. */
async function writeItem(key, value) {
    const oldHeader = await readHeader(key);
    const chunks = value.match(CHUNK_PATTERN) ?? [];
    const header = { generation: oldHeader?.generation === 0 ? 1 : 0, chunkCount: chunks.length };
    await Promise.all(
        getChunkKeys(key, header).map((chunkKey, index) => SecureStore.setItemAsync(chunkKey, chunks[index])),
    );
    await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(header));
    await deleteChunks(key, oldHeader);
}

async function deleteItem(key) {
    const header = await readHeader(key);
    await SecureStore.deleteItemAsync(encodeKey(key));
    await deleteChunks(key, header);
}

/**
 * Creates the Keychain service: `getItem`, `setItem` and `removeItem` over encrypted device storage, for
 * strings of any length under any key. Operations run in call order.
 */
export function createKeychain() {
    const enqueueOperation = createSerialQueue();
    return {
        getItem: (key) => enqueueOperation(() => readItem(key)),
        setItem: (key, value) => enqueueOperation(() => writeItem(key, value)),
        removeItem: (key) => enqueueOperation(() => deleteItem(key)),
    };
}
