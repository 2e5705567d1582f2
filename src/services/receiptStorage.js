import { createSerialQueue } from "./createSerialQueue.js";

const enqueueUpdate = createSerialQueue();

function getReceiptsKey(userId) {
    return `spinward-receipts-${userId}`;
}

/** Returns the user's uncredited receipts. They stand for money paid, so they outlast a sign-out. */
export async function readStoredReceipts(keychain, userId) {
    return JSON.parse(await keychain.getItem(getReceiptsKey(userId))) ?? [];
}

/** Stores `transformReceipts(receipts)` and returns it. Updates run in turn, so none overwrites another. */
export function updateStoredReceipts(keychain, userId, transformReceipts) {
    return enqueueUpdate(async () => {
        const receipts = transformReceipts(await readStoredReceipts(keychain, userId));
        const key = getReceiptsKey(userId);
        await (receipts.length > 0
            ? keychain.setItem(key, JSON.stringify(receipts))
            : keychain.removeItem(key));
        return receipts;
    });
}

export function clearStoredReceipts(keychain, userId) {
    return updateStoredReceipts(keychain, userId, () => []);
}
