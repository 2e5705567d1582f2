import { FINISH_TYPES } from "./finishes.js";

export const INITIAL_STAR_COINS = 100;

/** Builds the public document of a new player, without its creation time. */
export function buildInitialProfile({ nickname, homeCity }) {
    return {
        nickname,
        homeCity,
        starCoins: INITIAL_STAR_COINS,
        titleLevel: 1,
        wins: 0,
        losses: 0,
        currentStreak: 0,
        longestStreak: 0,
        finishCounts: Object.fromEntries(FINISH_TYPES.map((type) => [type, 0])),
        socialCount: 0,
    };
}

/** Builds the private document of a new player, without the time at which the terms were accepted. */
export function buildInitialAccount({ email, authMethods, inviteCode, invitedBy = null }) {
    return {
        email,
        authMethods,
        inviteCode,
        invitedBy,
        redDiamonds: 0,
        roles: [],
        activeMatchId: null,
        suspendedAt: null,
        writeBlockedUntil: null,
        lastCoinClaimAt: null,
        mediaUrlPrefix: null,
    };
}

/** Returns the share of wins as a whole percentage, or null for a player without matches. */
export function getWinPercentage({ wins, losses }) {
    const matchCount = wins + losses;
    return matchCount === 0 ? null : Math.round((100 * wins) / matchCount);
}
