import { receiveScoreOperations } from "@spinward/domain";

import { transitionMatch } from "./transitionMatch.js";

/** Applies the host's queue. The deciding operation and the settlement commit in the same transaction. */
export async function submitScoreOperations({ data: { matchId, operations }, userId, now }) {
    return {
        match: await transitionMatch({ matchId, userId, now }, (match) =>
            receiveScoreOperations(match, { userId, operations, now }),
        ),
    };
}
