import { useQueryClient } from "@tanstack/react-query";
import { signOut } from "firebase/auth";
import { useEffect, useState } from "react";

import { useServices } from "../context/services.js";
import { clearUserStorage } from "../services/userStorage.js";
import { useAction } from "./core/actions.js";
import { useForegroundListener } from "./core/foreground.js";
import { restartConnection } from "./core/network.js";
import { startQueryPersistence } from "./core/queryClient.js";
import { restoreClockOffset } from "./serverClock.js";
import { watchSession } from "./watchSession.js";

/** Returns the current session, or null before the first one is known. Keeps the caches to one user. */
export function useSessionState() {
    const services = useServices();
    const queryClient = useQueryClient();
    const [session, setSession] = useState(null);

    useEffect(() => {
        let userId = null;
        let persistence = null;
        let cacheRestored = null;

        async function handleSession(nextSession) {
            if (nextSession.userId !== userId) {
                if (userId) {
                    persistence.stop();
                    queryClient.getQueryCache().clear();
                    clearUserStorage(userId);
                }
                userId = nextSession.userId;
                persistence = userId ? startQueryPersistence(queryClient, userId) : null;
                // An unreadable cache is removed by the persister, and the lists load from the server.
                cacheRestored = persistence?.restored
                    .then(() => restoreClockOffset(queryClient))
                    .catch(() => {});
            }
            // Screens mount after the restore, so that their first render has the cached rows.
            await cacheRestored;
            if (nextSession.userId === userId) {
                setSession(nextSession);
            }
        }

        const stopWatchingSession = watchSession(services, handleSession);
        return () => {
            stopWatchingSession();
            persistence?.stop();
            queryClient.clear();
        };
    }, [services, queryClient]);

    useForegroundListener(() => {
        if (session?.isServerReachable === false) {
            restartConnection(services.firebase.firestore);
        }
    });

    return session;
}

/** Signs out, also offline. The keychain and the user's caches are cleared in response. */
export function useSignOut() {
    return useAction((_, { firebase }) => signOut(firebase.auth));
}
