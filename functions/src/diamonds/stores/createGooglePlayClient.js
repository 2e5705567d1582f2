import { importPKCS8, SignJWT } from "jose";

import { createRefusal } from "../../core/refusals.js";
import { createStoreRefusal, requestStore } from "./requestStore.js";

const GOOGLE_PLAY = {
    apiUrl: "https://androidpublisher.googleapis.com",
    tokenUrl: "https://oauth2.googleapis.com/token",
};
const PURCHASE_STATES = { purchased: 0, pending: 2 };
const CONSUMED_STATE = 1;
const TEST_PURCHASE_TYPE = 0;
const INVALID_TOKEN_STATUSES = [400, 404, 410];

async function fetchAuthorizationHeader({ clientEmail, privateKey }, tokenUrl) {
    const assertion = await new SignJWT({ scope: "https://www.googleapis.com/auth/androidpublisher" })
        .setProtectedHeader({ alg: "RS256", typ: "JWT" })
        .setIssuer(clientEmail)
        .setAudience(tokenUrl)
        .setIssuedAt()
        .setExpirationTime("5m")
        .sign(await importPKCS8(privateKey, "RS256"));
    const response = await requestStore(tokenUrl, {
        method: "POST",
        body: new URLSearchParams({ grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer", assertion }),
    });
    if (!response.ok) {
        throw createStoreRefusal(response);
    }
    return { Authorization: `Bearer ${(await response.json()).access_token}` };
}

/** A client of the Google Play Developer API. `settings` is `{ packageName, clientEmail, privateKey }`. */
export function createGooglePlayClient(settings, { apiUrl, tokenUrl } = GOOGLE_PLAY) {
    async function fetchPurchase({ productId, storeTransactionId }) {
        const url =
            `${apiUrl}/androidpublisher/v3/applications/${settings.packageName}` +
            `/purchases/products/${productId}/tokens/${encodeURIComponent(storeTransactionId)}`;
        const headers = await fetchAuthorizationHeader(settings, tokenUrl);
        const response = await requestStore(url, { headers });
        if (!response.ok) {
            throw createStoreRefusal(response, INVALID_TOKEN_STATUSES);
        }
        return { purchase: await response.json(), url, headers };
    }

    return {
        isConfigured: Boolean(settings.packageName && settings.clientEmail && settings.privateKey),

        async validateReceipt(receipt) {
            const { purchase } = await fetchPurchase(receipt);
            if ((purchase.productId ?? receipt.productId) !== receipt.productId) {
                throw createRefusal("receipt-invalid", `Purchase productId is not "${receipt.productId}".`);
            }
            if (purchase.purchaseState === PURCHASE_STATES.pending) {
                throw createRefusal("purchase-pending", "Google Play has not received the payment yet.");
            }
            if (purchase.purchaseState !== PURCHASE_STATES.purchased) {
                throw createRefusal("receipt-revoked", `purchaseState is ${purchase.purchaseState}.`);
            }
            return {
                quantity: purchase.quantity ?? 1,
                accountToken: purchase.obfuscatedExternalAccountId ?? null,
                isTest: purchase.purchaseType === TEST_PURCHASE_TYPE,
            };
        },

        async consumePurchase(receipt) {
            const { purchase, url, headers } = await fetchPurchase(receipt);
            if (purchase.consumptionState === CONSUMED_STATE) {
                return;
            }
            const response = await requestStore(`${url}:consume`, { method: "POST", headers });
            if (!response.ok) {
                throw createStoreRefusal(response);
            }
        },
    };
}
