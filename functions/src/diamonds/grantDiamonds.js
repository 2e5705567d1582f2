import { randomUUID } from "node:crypto";

import { getFirestore } from "firebase-admin/firestore";

import { readAccount } from "../core/readAccount.js";
import { appendLedgerEntry } from "./ledger.js";

/** Credits an operator's grant: a `purchase` entry without a store transaction. Returns the new balance. */
export function grantDiamonds({ userId, diamondCount, now }) {
    const id = `grant_${randomUUID()}`;
    return getFirestore().runTransaction(async (transaction) => {
        const account = await readAccount(transaction, userId);
        return appendLedgerEntry(transaction, account, {
            id,
            userId,
            delta: diamondCount,
            reason: "purchase",
            now,
        });
    });
}
