import { getAccountReference } from "./references.js";
import { createProfileRequiredRefusal } from "./refusals.js";

/** Reads the account in a transaction, which then cannot commit after the account's deletion. */
export async function readAccount(transaction, userId) {
    const account = await transaction.get(getAccountReference(userId));
    if (!account.exists) {
        throw createProfileRequiredRefusal();
    }
    return account;
}
