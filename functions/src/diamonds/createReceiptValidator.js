import { createRefusal } from "../core/refusals.js";
import { createAppStoreClient } from "./stores/createAppStoreClient.js";
import { createGooglePlayClient } from "./stores/createGooglePlayClient.js";

const CLIENT_FACTORIES = { appStore: createAppStoreClient, googlePlay: createGooglePlayClient };

/**
 * @typedef {object} ReceiptValidator A receipt is `{ store, productId, storeTransactionId }`.
 * @property {(receipt) => Promise<{ quantity, accountToken, isTest }>} validateReceipt Asks the store about a
 *   purchase, and refuses one that is unknown, unpaid or refunded. It does not detect a replay.
 * @property {(receipt) => Promise<void>} consumePurchase Tells the store that it was delivered. Safe to repeat.
 */

/**
 * @param {Function} getSettings Returns `{ appStore: { issuerId, keyId, privateKey, bundleId },
 *   googlePlay: { packageName, clientEmail, privateKey } }`. A store with an empty setting is unavailable.
 * @param {object} [endpoints] Replaces a store's addresses, by store.
 * @returns {ReceiptValidator}
 */
export function createReceiptValidator(getSettings, endpoints = {}) {
    function createClient(store) {
        const client = CLIENT_FACTORIES[store](getSettings()[store], endpoints[store]);
        if (!client.isConfigured) {
            throw createRefusal("store-unavailable", `Store "${store}" is not configured.`);
        }
        return client;
    }

    return {
        validateReceipt: async (receipt) => createClient(receipt.store).validateReceipt(receipt),
        consumePurchase: async (receipt) => createClient(receipt.store).consumePurchase(receipt),
    };
}
