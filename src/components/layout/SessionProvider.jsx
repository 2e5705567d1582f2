import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { ConnectivityContext } from "../../context/connectivity.js";
import { useServices } from "../../context/services.js";
import { SessionContext } from "../../context/session.js";
import { useNetworkState } from "../../data/core/network.js";
import { useSessionState } from "../../data/session.js";

/** Provides the session and the connectivity. Renders nothing until the stored session has been read. */
export default function SessionProvider({ children }) {
    const { firebase } = useServices();
    const queryClient = useQueryClient();
    const session = useSessionState();
    const hasNetwork = useNetworkState(firebase.firestore);
    const isOnline = hasNetwork && session?.isServerReachable !== false;

    // A weak signal fails reads without any change of network, so nothing else would repeat them.
    useEffect(() => {
        if (isOnline) {
            queryClient.refetchQueries({
                type: "active",
                predicate: (query) => query.state.status === "error",
            });
        }
    }, [isOnline, queryClient]);

    return (
        session && (
            <SessionContext value={session}>
                <ConnectivityContext value={isOnline}>{children}</ConnectivityContext>
            </SessionContext>
        )
    );
}
