import { MINUTE_MS } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { getAccountReference } from "../core/references.js";
import { appendLedgerEntry, getLedgerCollection } from "./ledger.js";

// Longer than a callable's 60 s timeout, so the request that made the charge has ended.
const PENDING_CHARGE_TIMEOUT_MS = 2 * MINUTE_MS;

/** Returns a pending charge through a `refund` entry. A consumed or refunded charge is left as it is. */
export function refundDiamonds({ userId, chargeId, now }) {
    return getFirestore().runTransaction(async (transaction) => {
        const [account, charge] = await transaction.getAll(
            getAccountReference(userId),
            getLedgerCollection().doc(chargeId),
        );
        if (!account.exists || charge.get("status") !== "pending") {
            return;
        }
        transaction.update(charge.ref, { status: "refunded" });
        appendLedgerEntry(transaction, account, {
            id: `refund_${chargeId}`,
            userId,
            delta: -charge.get("delta"),
            reason: "refund",
            now,
        });
    });
}

/** Refunds the charges of requests that crashed between the charge and the item's creation. */
export async function refundExpiredCharges(now) {
    const charges = await getLedgerCollection()
        .where("status", "==", "pending")
        .where("createdAt", "<=", Timestamp.fromMillis(now - PENDING_CHARGE_TIMEOUT_MS))
        .get();
    for (const charge of charges.docs) {
        await refundDiamonds({ userId: charge.get("userId"), chargeId: charge.id, now });
    }
}
