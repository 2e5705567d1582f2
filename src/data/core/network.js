import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useForegroundListener } from "./foreground.js";

// NetInfo would probe a Google address. The session's listener tells whether our own server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

const subscribeToNetwork = (onChange) => onlineManager.subscribe(onChange);
const getHasNetwork = () => onlineManager.isOnline();

/** Ends Firestore's backoff of up to 60 s, which grows while the phone denies a background app the network. */
export function restartConnection(firestore) {
    if (getHasNetwork()) {
        disableNetwork(firestore);
        enableNetwork(firestore);
    }
}

/** Passes the phone's network and foreground state to the queries and to Firestore, and returns the former. */
export function useNetworkState(firestore) {
    useEffect(() => {
        let hadNetwork = true;
        return NetInfo.addEventListener(({ isConnected }) => {
            const hasNetwork = isConnected !== false;
            if (hasNetwork !== hadNetwork) {
                hadNetwork = hasNetwork;
                // Left alone, Firestore backs off for up to 60 s before it tries the restored network.
                (hasNetwork ? enableNetwork : disableNetwork)(firestore);
            }
            onlineManager.setOnline(hasNetwork);
        });
    }, [firestore]);

    useEffect(() => {
        const subscription = AppState.addEventListener("change", (state) =>
            focusManager.setFocused(state === "active"),
        );
        return () => subscription.remove();
    }, []);

    // iOS does not report a change of network to an app in the background.
    useForegroundListener(NetInfo.refresh);

    return useSyncExternalStore(subscribeToNetwork, getHasNetwork);
}
