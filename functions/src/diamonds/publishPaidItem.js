import { getFirestore } from "firebase-admin/firestore";

import { readAccountWithDocuments } from "../core/readAccount.js";
import { createRefusal } from "../core/refusals.js";
import { getLedgerCollection } from "./ledger.js";
import { refundDiamonds } from "./refundDiamonds.js";
import { spendDiamonds } from "./spendDiamonds.js";

function consumeCharge({ userId, chargeId, writeItem }) {
    return getFirestore().runTransaction(async (transaction) => {
        const [, charge] = await readAccountWithDocuments(
            transaction,
            userId,
            getLedgerCollection().doc(chargeId),
        );
        if (charge.get("status") === "consumed") {
            return charge.get("itemId");
        }
        if (charge.get("status") !== "pending") {
            throw createRefusal("publish-interrupted", `Charge ${chargeId} was refunded before its use.`);
        }
        const itemId = await writeItem(transaction);
        transaction.update(charge.ref, { status: "consumed", itemId });
        return itemId;
    });
}

/**
 * Charges for an item and creates it, or refunds the charge. Calls with the same `requestId` end with one
 * item and one net charge. Validate before calling. A low balance is refused as "insufficient-diamonds".
 *
 * @param {object} request
 * @param {"post" | "tournament"} request.reason Selects the price.
 * @param {(transaction) => string | Promise<string>} request.writeItem Writes the item in the transaction that
 *   consumes the charge, and returns the item's ID. It may read first, and may run more than once.
 * @returns {Promise<string>} The item's ID.
 */
export async function publishPaidItem({ userId, requestId, reason, now, writeItem }) {
    const chargeId = await spendDiamonds({ userId, requestId, reason, now });
    try {
        return await consumeCharge({ userId, chargeId, writeItem });
    } catch (error) {
        // The refund is dated after its charge, which keeps the history in order.
        await refundDiamonds({ userId, chargeId, now: Math.max(Date.now(), now + 1) });
        throw error;
    }
}
