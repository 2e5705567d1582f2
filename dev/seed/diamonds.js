import { DAY_MS, DIAMOND_PRICES, SECOND_MS } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { appendLedgerEntry } from "../../functions/src/diamonds/ledger.js";
import { readAccount } from "../../functions/src/core/readAccount.js";

// The entries sum to 0, so the balance stays as players.js sets it.
const HISTORY = [
    { ageMs: 71 * DAY_MS, reason: "purchase", delta: 10, storeTransactionId: "2000000481516234" },
    { ageMs: 70 * DAY_MS, reason: "tournament", delta: -DIAMOND_PRICES.tournament, status: "consumed" },
    { ageMs: 12 * DAY_MS, reason: "purchase", delta: 2 },
    { ageMs: 9 * DAY_MS, reason: "post", delta: -DIAMOND_PRICES.post, status: "consumed" },
    { ageMs: 3 * DAY_MS, reason: "post", delta: -DIAMOND_PRICES.post, status: "refunded" },
    { ageMs: 3 * DAY_MS - SECOND_MS, reason: "refund", delta: DIAMOND_PRICES.post },
    { ageMs: 2 * DAY_MS, reason: "post", delta: -DIAMOND_PRICES.post, status: "consumed" },
];

export async function seedDiamonds({ players, now }) {
    const { userId } = players.mei;
    for (const [index, { ageMs, ...fields }] of HISTORY.entries()) {
        await getFirestore().runTransaction(async (transaction) => {
            const account = await readAccount(transaction, userId);
            appendLedgerEntry(transaction, account, {
                id: `seed-${index}`,
                userId,
                now: now - ageMs,
                ...fields,
            });
        });
    }
}
