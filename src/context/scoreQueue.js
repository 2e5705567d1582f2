import { createContext, useContext } from "react";

export const ScoreQueueContext = createContext(null);

/** Returns the signed-in user's score queue. `src/data/scoring.js` has the hooks that read its state. */
export function useScoreQueue() {
    return useContext(ScoreQueueContext);
}
