const KEY_PATTERN = /^[\w.-]+$/;
const MAX_VALUE_BYTES = 2048;

/** The content of the phone's keychain. */
export const secureStoreItems = new Map();

function checkKey(key) {
    if (!KEY_PATTERN.test(key)) {
        throw new Error(
            `SecureStore key "${key}" has a character other than letters, digits, ".", "-" and "_".`,
        );
    }
}

export async function getItemAsync(key) {
    checkKey(key);
    return secureStoreItems.get(key) ?? null;
}

export async function setItemAsync(key, value) {
    checkKey(key);
    if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
        throw new Error(`SecureStore value of "${key}" exceeds ${MAX_VALUE_BYTES} bytes.`);
    }
    secureStoreItems.set(key, value);
}

export async function deleteItemAsync(key) {
    checkKey(key);
    secureStoreItems.delete(key);
}
