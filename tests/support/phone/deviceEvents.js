import NetInfo from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter } from "react-native";

const networkListeners = new Set();
const appStateListeners = new Set();
let isConnected = true;

function reportNetworkState() {
    networkListeners.forEach((listener) => listener({ isConnected }));
}

beforeEach(() => {
    isConnected = true;
    NetInfo.addEventListener.mockImplementation((listener) => {
        networkListeners.add(listener);
        listener({ isConnected });
        return () => networkListeners.delete(listener);
    });
    NetInfo.refresh.mockImplementation(async () => reportNetworkState());
    AppState.currentState = "active";
    AppState.addEventListener.mockImplementation((eventName, listener) => {
        if (eventName === "change") {
            appStateListeners.add(listener);
        }
        return { remove: () => appStateListeners.delete(listener) };
    });
});

/** As on iOS, an app in the background is not told of the change. */
export function setNetworkConnected(nextIsConnected) {
    isConnected = nextIsConnected;
    if (AppState.currentState === "active") {
        act(reportNetworkState);
    }
}

/** `appState` is "active" or "background". Unlike on a phone, timers keep running in the background. */
export function setAppState(appState) {
    AppState.currentState = appState;
    act(() => appStateListeners.forEach((listener) => listener(appState)));
}

/** Presses Android's back button. It has no effect under the iOS preset. */
export function pressAndroidBack() {
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
}
