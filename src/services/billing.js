/**
 * @typedef {object} Billing The store's own billing, for the consumable products of DIAMOND_PACKS.
 * @property {() => boolean} isAvailable
 * @property {() => Promise<Record<string, string>>} getPrices The store's formatted prices, by product ID.
 * @property {(productId: string, options: { accountToken: string }) => Promise<{ store, storeTransactionId }>} purchase
 *   Opens the store's sheet. `accountToken` is the UUID that binds the purchase to the user. `store` is
 *   "appStore" or "googlePlay"; on Google Play, `storeTransactionId` is the purchase token, also of a pending
 *   purchase. Rejects with the reason "purchase-cancelled", "purchase-failed" or "billing-unavailable".
 */

export function createBillingError(reason) {
    return Object.assign(new Error(`Billing failed with reason "${reason}".`), { details: { reason } });
}

/**
 * The app includes no billing library, so it cannot open a store's sheet and reports itself unavailable.
 *
 * @returns {Billing}
 */
export function createBilling() {
    return {
        isAvailable: () => false,
        getPrices: async () => ({}),
        purchase: () => Promise.reject(createBillingError("billing-unavailable")),
    };
}
