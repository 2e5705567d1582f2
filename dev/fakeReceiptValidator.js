import { createRefusal } from "../functions/src/core/refusals.js";

// fakeBilling.js writes the product and the time of the payment into the ID: "fake.<product>.<time>.<UUID>".
const FAKE_TRANSACTION_ID = /^fake\.(\w+)\.(\d+)\.[\w-]+$/;

/** Accepts the receipts of fakeBilling.js, each from the time of its payment. */
export function createFakeReceiptValidator() {
    return {
        async validateReceipt({ productId, storeTransactionId }) {
            const [, paidProductId, paidAt] = FAKE_TRANSACTION_ID.exec(storeTransactionId) ?? [];
            if (paidProductId !== productId) {
                throw createRefusal("receipt-invalid", `The ID is not a fake purchase of "${productId}".`);
            }
            if (Number(paidAt) > Date.now()) {
                throw createRefusal("purchase-pending", `The fake payment arrives at ${paidAt}.`);
            }
            return { quantity: 1, accountToken: null, isTest: true };
        },
        async consumePurchase() {},
    };
}
