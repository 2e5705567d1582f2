import { DIAMOND_PRICES } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { readAccountWithDocuments } from "../core/readAccount.js";
import { createRefusal } from "../core/refusals.js";
import { appendLedgerEntry, getLedgerCollection } from "./ledger.js";

/** A refunded charge stays in the ledger, so a retry of its request takes the next attempt number. */
async function readAccountAndCharge(transaction, userId, requestKey, attemptNumber = 1) {
    const chargeReference = getLedgerCollection().doc(`${requestKey}_${attemptNumber}`);
    const [account, charge] = await readAccountWithDocuments(transaction, userId, chargeReference);
    return charge.get("status") === "refunded"
        ? readAccountAndCharge(transaction, userId, requestKey, attemptNumber + 1)
        : { account, charge };
}

/**
 * Deducts the price of `reason` as a pending charge, unless the request already has a pending or consumed one.
 *
 * @returns {Promise<string>} The ID of the charge's ledger entry.
 */
export function spendDiamonds({ userId, requestId, reason, now }) {
    const price = DIAMOND_PRICES[reason];
    return getFirestore().runTransaction(async (transaction) => {
        const { account, charge } = await readAccountAndCharge(
            transaction,
            userId,
            `${reason}_${userId}_${requestId}`,
        );
        if (charge.exists) {
            return charge.id;
        }
        const balance = account.get("redDiamonds");
        if (balance < price) {
            throw createRefusal("insufficient-diamonds", `Balance ${balance} is below price ${price}.`, {
                price,
                balance,
            });
        }
        appendLedgerEntry(transaction, account, {
            id: charge.id,
            userId,
            delta: -price,
            reason,
            status: "pending",
            now,
        });
        return charge.id;
    });
}
