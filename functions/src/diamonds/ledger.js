import { getFirestore, Timestamp } from "firebase-admin/firestore";

export function getLedgerCollection() {
    return getFirestore().collection("diamondLedger");
}

/**
 * Creates a ledger entry and moves the balance by its `delta`. It is the only writer of a balance, so the
 * balance always equals the sum of the ledger.
 *
 * @param {object} account The account's snapshot, read in the same transaction.
 * @param {object} entry `{ id, userId, delta, reason, now }` and any further field, such as `status`.
 * @returns {number} The new balance.
 */
export function appendLedgerEntry(transaction, account, { id, now, ...fields }) {
    const redDiamonds = account.get("redDiamonds") + fields.delta;
    transaction.create(getLedgerCollection().doc(id), {
        storeTransactionId: null,
        status: null,
        ...fields,
        createdAt: Timestamp.fromMillis(now),
    });
    transaction.update(account.ref, { redDiamonds });
    return redDiamonds;
}
