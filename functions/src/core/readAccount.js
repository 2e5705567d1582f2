import { getAccountReference } from "./references.js";
import { createProfileRequiredRefusal } from "./refusals.js";

/** Like readAccount, and reads `references` in the same round trip. Returns the snapshots, the account first. */
export async function readAccountWithDocuments(transaction, userId, ...references) {
    const snapshots = await transaction.getAll(getAccountReference(userId), ...references);
    if (!snapshots[0].exists) {
        throw createProfileRequiredRefusal();
    }
    return snapshots;
}

/** Reads the account in a transaction, which then cannot commit after the account's deletion. */
export async function readAccount(transaction, userId) {
    const [account] = await readAccountWithDocuments(transaction, userId);
    return account;
}
