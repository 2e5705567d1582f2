import { parseSnapshot } from "@spinward/domain";

import { getLedgerCollection } from "../../functions/src/diamonds/ledger.js";
import { readDocument } from "./documents.js";

/** Returns the player's ledger entries, oldest first. */
export async function readLedger({ userId }) {
    const snapshot = await getLedgerCollection().where("userId", "==", userId).get();
    return snapshot.docs.map(parseSnapshot).sort((first, second) => first.createdAt - second.createdAt);
}

/** Asserts that the balance and the sum of the ledger are both `expectedBalance`. */
export async function expectDiamondBalance(player, expectedBalance) {
    const { redDiamonds } = await readDocument(`users/${player.userId}/private/account`);
    const ledgerSum = (await readLedger(player)).reduce((sum, entry) => sum + entry.delta, 0);
    expect({ redDiamonds, ledgerSum }).toEqual({ redDiamonds: expectedBalance, ledgerSum: expectedBalance });
}
