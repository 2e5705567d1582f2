import { isMatchActive, SECOND_MS } from "@spinward/domain";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useIsOnline } from "../../context/connectivity.js";
import { useScoreQueue } from "../../context/scoreQueue.js";
import { useSession } from "../../context/session.js";
import { CHALLENGE_LISTS_QUERY_KEY } from "../../data/challenges.js";
import { getServerTime } from "../../data/core/serverTime.js";
import { MATCH_HISTORY_QUERY_KEY, useExpireMatch, useServerMatch } from "../../data/matches.js";
import { useHeartbeat } from "../../data/presence.js";
import { useScoreQueueValue } from "../../data/scoring.js";

const EXPIRY_CHECK_INTERVAL_MS = 3 * SECOND_MS;
// The end of a match adds to the history, and may close a challenge.
const AFFECTED_LIST_KEYS = [MATCH_HISTORY_QUERY_KEY, CHALLENGE_LISTS_QUERY_KEY];

/** Asks the server to end the match as soon as its time has run out. */
function useExpiryCheck(matchId, expiresAt) {
    const { mutate: expireMatch } = useExpireMatch();
    useEffect(() => {
        if (!expiresAt) {
            return undefined;
        }
        const timer = setInterval(() => {
            if (getServerTime() >= expiresAt) {
                expireMatch({ matchId });
            }
        }, EXPIRY_CHECK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [matchId, expiresAt, expireMatch]);
}

/** The background work of the active match: feeding the score queue, the heartbeat and the expiry. */
export default function ActiveMatchSync() {
    const { userId, account } = useSession();
    const isOnline = useIsOnline();
    const queryClient = useQueryClient();
    const queue = useScoreQueue();
    const isRestored = useScoreQueueValue((snapshot) => snapshot.isRestored);
    const hasSendFailed = useScoreQueueValue(
        (snapshot) => snapshot.hasSendFailed && snapshot.operations.length > 0,
    );
    // The queue must also learn the end of a match that the account no longer names.
    const queuedMatchId = useScoreQueueValue(({ serverMatch }) =>
        serverMatch && isMatchActive(serverMatch) ? serverMatch.id : null,
    );
    const matchId = account.activeMatchId ?? queuedMatchId;
    const { data: match } = useServerMatch(matchId);

    useEffect(() => {
        if (match && isRestored) {
            queue.receiveMatch(match);
        }
    }, [queue, match, isRestored]);

    useEffect(() => {
        if (isOnline) {
            queue.flush();
        }
    }, [queue, isOnline]);

    useEffect(() => {
        const refreshLists = () => {
            AFFECTED_LIST_KEYS.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
        };
        return account.activeMatchId ? refreshLists : undefined;
    }, [queryClient, account.activeMatchId]);

    // A heartbeat tells the guest that the score is current, so it pauses while operations cannot be sent.
    const isScorekeeping = match?.status === "live" && match.hostId === userId;
    useHeartbeat(isScorekeeping && isOnline && !hasSendFailed ? match : null);
    useExpiryCheck(matchId, match?.expiresAt);
    return null;
}
