import { abandonMatch, isMatchActive } from "@spinward/domain";

import { createProfileRequiredRefusal, createRefusal } from "../core/refusals.js";
import { transitionMatch } from "./transitionMatch.js";

const ACTIVE_MATCH_REASON = "match-already-active";

/** A player has at most one active match, so that a stake cannot be spent twice. */
export function assertNoActiveMatch(account) {
    if (!account) {
        throw createProfileRequiredRefusal();
    }
    if (account.activeMatchId) {
        throw createRefusal(ACTIVE_MATCH_REASON, `Match ${account.activeMatchId} is still active.`, {
            matchId: account.activeMatchId,
        });
    }
}

/**
 * Runs `enterMatch`. If the player's active match prevents it, and that match is overdue or still has no
 * guest, abandons that match and runs `enterMatch` again.
 */
export async function replaceIdleMatch({ userId, now }, enterMatch) {
    try {
        return await enterMatch();
    } catch (error) {
        if (error.details?.reason !== ACTIVE_MATCH_REASON) {
            throw error;
        }
        const activeMatch = await transitionMatch(
            { matchId: error.details.matchId, userId, now },
            (match) => ({
                match:
                    match.status === "waiting"
                        ? abandonMatch(match, { endReason: "left", leaverId: userId, now })
                        : match,
            }),
        );
        if (isMatchActive(activeMatch)) {
            throw error;
        }
        return enterMatch();
    }
}
