import { COIN_CLAIM_AMOUNT, getNextCoinClaimTime, HOUR_MS, MINUTE_MS, parseSnapshot } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { readAccountWithDocuments } from "../core/readAccount.js";
import { getAccountReference, getProfileReference } from "../core/references.js";
import { createRefusal } from "../core/refusals.js";

const RETRY_WINDOW_MS = MINUTE_MS;

/** Credits a player at 0 star coins, once in 24 hours. A retry of a claim that succeeded changes nothing. */
export async function claimStarCoins({ userId, now }) {
    const profileReference = getProfileReference(userId);
    const accountReference = getAccountReference(userId);
    await getFirestore().runTransaction(async (transaction) => {
        const [account, profile] = (
            await readAccountWithDocuments(transaction, userId, profileReference)
        ).map(parseSnapshot);
        const { lastCoinClaimAt } = account;
        if (profile.starCoins === COIN_CLAIM_AMOUNT && now - lastCoinClaimAt < RETRY_WINDOW_MS) {
            return;
        }
        if (profile.starCoins > 0) {
            throw createRefusal("coins-remaining", `Expected starCoins 0, found ${profile.starCoins}.`);
        }
        const nextClaimAt = getNextCoinClaimTime(lastCoinClaimAt);
        if (now < nextClaimAt) {
            const hours = Math.ceil((nextClaimAt - now) / HOUR_MS);
            throw createRefusal("coin-claim-too-soon", `The next claim is allowed at ${nextClaimAt}.`, {
                hours,
            });
        }
        transaction.update(profileReference, { starCoins: COIN_CLAIM_AMOUNT });
        transaction.update(accountReference, { lastCoinClaimAt: Timestamp.fromMillis(now) });
    });
}
