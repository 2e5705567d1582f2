import { getAccountReference } from "../core/references.js";
import { createRefusal } from "../core/refusals.js";

/** Reads the account in a transaction, which then cannot commit after the account's deletion. */
export async function readAccount(transaction, userId) {
    const account = await transaction.get(getAccountReference(userId));
    if (!account.exists) {
        throw createRefusal("profile-required", `User ${userId} has no active profile.`);
    }
    return account;
}
