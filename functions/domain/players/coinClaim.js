import { DAY_MS } from "../common/durations.js";

export const COIN_CLAIM_AMOUNT = 10;

/** Returns the earliest time of the next claim. `lastCoinClaimAt` is null for a player who never claimed. */
export function getNextCoinClaimTime(lastCoinClaimAt) {
    return lastCoinClaimAt === null ? 0 : lastCoinClaimAt + DAY_MS;
}
