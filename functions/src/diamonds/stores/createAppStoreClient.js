import { importPKCS8, SignJWT } from "jose";

import { createRefusal } from "../../core/refusals.js";
import { createStoreRefusal, requestStore } from "./requestStore.js";
import { verifySignedTransaction } from "./verifySignedTransaction.js";

const APP_STORE = {
    productionUrl: "https://api.storekit.apple.com",
    sandboxUrl: "https://api.storekit-sandbox.apple.com",
    // Apple Root CA - G3
    rootFingerprint:
        "63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79",
};
// App Review buys in the sandbox. Production answers 404 for such a purchase, and 401 until the first release.
const SANDBOX_FALLBACK_STATUSES = [401, 404];
const INVALID_TRANSACTION_STATUSES = [400, 404];

async function signBearerToken({ issuerId, keyId, privateKey, bundleId }) {
    return new SignJWT({ bid: bundleId })
        .setProtectedHeader({ alg: "ES256", kid: keyId, typ: "JWT" })
        .setIssuer(issuerId)
        .setAudience("appstoreconnect-v1")
        .setIssuedAt()
        .setExpirationTime("5m")
        .sign(await importPKCS8(privateKey, "ES256"));
}

async function fetchTransaction(transactionId, settings, { productionUrl, sandboxUrl, rootFingerprint }) {
    const path = `/inApps/v1/transactions/${encodeURIComponent(transactionId)}`;
    const options = { headers: { Authorization: `Bearer ${await signBearerToken(settings)}` } };
    let response = await requestStore(productionUrl + path, options);
    if (SANDBOX_FALLBACK_STATUSES.includes(response.status)) {
        response = await requestStore(sandboxUrl + path, options);
    }
    if (!response.ok) {
        throw createStoreRefusal(response, INVALID_TRANSACTION_STATUSES);
    }
    try {
        const { signedTransactionInfo } = await response.json();
        return await verifySignedTransaction(signedTransactionInfo, rootFingerprint);
    } catch (error) {
        // The response is at fault, not the receipt, so the app keeps the receipt and retries.
        throw createRefusal("store-unreachable", `The App Store response is unverified: ${error.message}`);
    }
}

/** A client of the App Store Server API. `settings` is `{ issuerId, keyId, privateKey, bundleId }`. */
export function createAppStoreClient(settings, endpoints = APP_STORE) {
    return {
        isConfigured: Boolean(
            settings.issuerId && settings.keyId && settings.privateKey && settings.bundleId,
        ),

        async validateReceipt({ productId, storeTransactionId }) {
            const transaction = await fetchTransaction(storeTransactionId, settings, endpoints);
            // Comparing the ID keeps another spelling of it, such as a leading zero, from crediting again.
            const expectedFields = {
                transactionId: storeTransactionId,
                bundleId: settings.bundleId,
                productId,
                type: "Consumable",
            };
            for (const [field, expectedValue] of Object.entries(expectedFields)) {
                if (transaction[field] !== expectedValue) {
                    throw createRefusal("receipt-invalid", `Transaction ${field} is not "${expectedValue}".`);
                }
            }
            if (transaction.revocationDate) {
                throw createRefusal("receipt-revoked", "The App Store has refunded the transaction.");
            }
            return {
                quantity: transaction.quantity,
                accountToken: transaction.appAccountToken ?? null,
                isTest: transaction.environment !== "Production",
            };
        },

        // StoreKit finishes a transaction on the phone.
        async consumePurchase() {},
    };
}
