import { getUnlockedTitleLevel } from "../common/index.js";
import { getOpponentId } from "./selectors.js";

function countResult({ wins, losses }, isWinner) {
    return isWinner ? { wins: wins + 1, losses } : { wins, losses: losses + 1 };
}

function settleEntry(match, userId, entry, balanceChange) {
    const tokens = entry.tokens + balanceChange;
    return {
        changes: { tokens, ...countResult(entry, userId === match.winnerId) },
        outcome: { balanceBefore: entry.tokens, balanceAfter: tokens, titleLevel: null, isTitleNew: false },
    };
}

function settleProfile(match, userId, profile, balanceChange) {
    const isWinner = userId === match.winnerId;
    const starCoins = profile.starCoins + balanceChange;
    const titleLevel = getUnlockedTitleLevel(profile.titleLevel, starCoins);
    const currentStreak = isWinner ? profile.currentStreak + 1 : 0;
    const finishCounts = { ...profile.finishCounts };
    for (const event of match.events.filter(({ scorerSideUserId }) => scorerSideUserId === userId)) {
        finishCounts[event.type] += 1;
    }
    return {
        changes: {
            starCoins,
            titleLevel,
            ...countResult(profile, isWinner),
            currentStreak,
            longestStreak: Math.max(profile.longestStreak, currentStreak),
            finishCounts,
        },
        outcome: {
            balanceBefore: profile.starCoins,
            balanceAfter: starCoins,
            titleLevel,
            isTitleNew: titleLevel > profile.titleLevel,
        },
    };
}

/** A standing is the document that holds a player's balance: the tournament entry, or else the profile. */
export function getStandingBalance(match, standing) {
    return match.tournamentId ? standing.tokens : standing.starCoins;
}

/**
 * Calculates what a finished match does to its players.
 *
 * @param {object} standings Standings by user ID; null for a deleted player, who is left out of the result.
 * @returns {{ userId: string, changes: object, outcome: object }[]} `changes` updates the standing, and
 *   `outcome` is what the match records for its result screen.
 */
export function calculateSettlement(match, standings) {
    const loserStanding = standings[getOpponentId(match, match.winnerId)];
    const amount = Math.min(
        match.hostStake,
        loserStanding ? getStandingBalance(match, loserStanding) : Infinity,
    );
    const settleStanding = match.tournamentId ? settleEntry : settleProfile;
    return match.playerIds
        .filter((userId) => standings[userId])
        .map((userId) => ({
            userId,
            ...settleStanding(match, userId, standings[userId], userId === match.winnerId ? amount : -amount),
        }));
}
