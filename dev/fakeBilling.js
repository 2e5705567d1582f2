import { randomUUID } from "expo-crypto";

import { createBillingError } from "../src/services/billing.js";

const PRICES = { diamonds_10: "NT$30", diamonds_30: "NT$90", diamonds_100: "NT$270" };
const DEFAULT_PENDING_MS = 60_000;

/**
 * Approves every purchase. For another result, set `globalThis.fakeBilling = { outcome }` in a test or in the
 * browser's console: "cancelled", "failed", "unavailable", "invalid" (a receipt that the server rejects) or
 * "pending" (paid after `pendingMs`).
 */
export function createFakeBilling() {
    return {
        isAvailable: () => globalThis.fakeBilling?.outcome !== "unavailable",
        getPrices: async () => PRICES,
        async purchase(productId) {
            const { outcome, pendingMs = DEFAULT_PENDING_MS } = globalThis.fakeBilling ?? {};
            if (outcome === "cancelled" || outcome === "failed") {
                throw createBillingError(`purchase-${outcome}`);
            }
            const paidProductId = outcome === "invalid" ? "none" : productId;
            const paidAt = outcome === "pending" ? Date.now() + pendingMs : 0;
            return {
                store: "googlePlay",
                storeTransactionId: `fake.${paidProductId}.${paidAt}.${randomUUID()}`,
            };
        },
    };
}
