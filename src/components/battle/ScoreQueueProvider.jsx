import { useEffect, useMemo } from "react";

import { ScoreQueueContext } from "../../context/scoreQueue.js";
import { useServices } from "../../context/services.js";
import { useSession } from "../../context/session.js";
import { connectScoreQueue } from "../../data/scoreQueue/connectScoreQueue.js";
import ActiveMatchSync from "./ActiveMatchSync.jsx";

/** Runs the user's score queue on every screen, so that scores are sent wherever the user goes. */
export default function ScoreQueueProvider({ children }) {
    const { firebase } = useServices();
    const { userId, status } = useSession();
    const queue = useMemo(() => connectScoreQueue(firebase, userId), [firebase, userId]);

    useEffect(() => {
        if (userId) {
            queue.start();
        }
        return queue.stop;
    }, [queue, userId]);

    return (
        <ScoreQueueContext value={queue}>
            {children}
            {status === "ready" && <ActiveMatchSync />}
        </ScoreQueueContext>
    );
}
