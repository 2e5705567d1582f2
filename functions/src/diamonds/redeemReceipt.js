import { createHash } from "node:crypto";

import { findDiamondPack, formatAccountToken, MINUTE_MS } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { consumeRateLimit } from "../core/rateLimits.js";
import { readAccountWithDocuments } from "../core/readAccount.js";
import { createRefusal } from "../core/refusals.js";
import { appendLedgerEntry } from "./ledger.js";
import { consumePurchase, getPurchaseReference } from "./storePurchases.js";

const STORE_LOOKUP_LIMIT = { name: "storeLookup", maxCount: 40, windowMs: 10 * MINUTE_MS };

/** A retry by the buyer gets the first answer again; anyone else is refused. */
function getCreditedCount(purchase, userId) {
    if (purchase.get("userId") !== userId) {
        throw createRefusal("receipt-used", "The store transaction was credited to another account.");
    }
    return purchase.get("diamondCount");
}

/** A purchase that was made outside the app, such as with a promotion code, has no token. */
function assertBuyer(accountToken, userId) {
    const expectedToken = formatAccountToken(createHash("sha256").update(userId).digest("hex"));
    if (accountToken !== null && accountToken.toLowerCase() !== expectedToken) {
        throw createRefusal("receipt-used", "The purchase's account token belongs to another account.");
    }
}

function creditPurchase({ receipt, userId, diamondCount, isTest, now }) {
    return getFirestore().runTransaction(async (transaction) => {
        const [account, purchase] = await readAccountWithDocuments(
            transaction,
            userId,
            getPurchaseReference(receipt),
        );
        if (purchase.exists) {
            return getCreditedCount(purchase, userId);
        }
        transaction.create(purchase.ref, {
            ...receipt,
            userId,
            diamondCount,
            isTest,
            needsConsumption: true,
            createdAt: Timestamp.fromMillis(now),
        });
        appendLedgerEntry(transaction, account, {
            id: purchase.id,
            userId,
            delta: diamondCount,
            reason: "purchase",
            storeTransactionId: receipt.storeTransactionId,
            now,
        });
        return diamondCount;
    });
}

/** Validates a receipt with its store, credits it once by the catalogue, then consumes it. */
export async function redeemReceipt({ data: receipt, userId, now }, { receiptValidator }) {
    const purchase = await getPurchaseReference(receipt).get();
    if (purchase.exists) {
        return { diamondCount: getCreditedCount(purchase, userId) };
    }
    await consumeRateLimit(userId, STORE_LOOKUP_LIMIT, now);
    const { quantity, accountToken, isTest } = await receiptValidator.validateReceipt(receipt);
    assertBuyer(accountToken, userId);
    const diamondCount = await creditPurchase({
        receipt,
        userId,
        diamondCount: quantity * findDiamondPack(receipt.productId).diamondCount,
        isTest,
        now,
    });
    await consumePurchase(receipt, receiptValidator);
    return { diamondCount };
}
