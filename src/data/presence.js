import { HEARTBEAT_INTERVAL_MS, isHeartbeatStale, SECOND_MS } from "@spinward/domain";
import { doc, runTransaction, serverTimestamp } from "firebase/firestore";
import { useEffect } from "react";

import { useServices } from "../context/services.js";
import { useForegroundListener } from "./core/foreground.js";
import { useLiveDocument } from "./core/liveQueries.js";
import { useServerTime } from "./core/serverTime.js";

function getPresencePath({ id, hostId }) {
    return `matches/${id}/presence/${hostId}`;
}

/** A transaction fails offline, whereas a plain write would be queued and report contact that never existed. */
function writeHeartbeat(firestore, path) {
    const setHeartbeat = async (transaction) =>
        transaction.set(doc(firestore, path), { heartbeatAt: serverTimestamp() });
    // A failure needs no handling: the missing heartbeat is what tells the guest.
    runTransaction(firestore, setHeartbeat, { maxAttempts: 1 }).catch(() => {});
}

/** Writes the host's heartbeat while `match` is not null. */
export function useHeartbeat(match) {
    const { firebase } = useServices();
    const path = match && getPresencePath(match);
    useForegroundListener(() => path && writeHeartbeat(firebase.firestore, path));
    useEffect(() => {
        if (!path) {
            return undefined;
        }
        writeHeartbeat(firebase.firestore, path);
        const timer = setInterval(() => writeHeartbeat(firebase.firestore, path), HEARTBEAT_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [firebase, path]);
}

/** For the guest of a live match: true once the server has shown that the host's heartbeat is stale. */
export function useIsHostOutOfContact(match) {
    const now = useServerTime(SECOND_MS);
    const { data: presence } = useLiveDocument({
        queryKey: ["presence", match.id],
        path: getPresencePath(match),
    });
    return presence !== undefined && isHeartbeatStale(match, presence?.heartbeatAt, now);
}
