import { createHash } from "node:crypto";

import { DAY_MS } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

// Google Play refunds a purchase that is not consumed within three days, so later attempts are pointless.
const CONSUME_DEADLINE_MS = 3 * DAY_MS;

/** One document per credited store transaction. It outlives its account, against replay. */
export function getPurchaseCollection() {
    return getFirestore().collection("storePurchases");
}

/** A purchase token can be too long for a ledger ID, so the ID is a digest. */
export function getPurchaseReference({ store, storeTransactionId }) {
    const digest = createHash("sha256").update(storeTransactionId).digest("hex");
    return getPurchaseCollection().doc(`${store}_${digest}`);
}

/** Reports a credited purchase to its store. The scheduled clean-up retries after a failure. */
export async function consumePurchase(receipt, receiptValidator) {
    const reference = getPurchaseReference(receipt);
    try {
        await receiptValidator.consumePurchase(receipt);
        await reference.update({ needsConsumption: false });
    } catch (error) {
        logger.warn("Consuming a purchase failed", { purchaseId: reference.id, cause: error.message });
    }
}

export async function consumeCreditedPurchases(now, receiptValidator) {
    const purchases = await getPurchaseCollection().where("needsConsumption", "==", true).get();
    for (const purchase of purchases.docs) {
        if (now - purchase.get("createdAt").toMillis() > CONSUME_DEADLINE_MS) {
            logger.error("A credited purchase was never consumed", { purchaseId: purchase.id });
            await purchase.ref.update({ needsConsumption: false });
        } else {
            await consumePurchase(purchase.data(), receiptValidator);
        }
    }
}
