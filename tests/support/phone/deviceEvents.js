import NetInfo from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter } from "react-native";

const networkListeners = new Set();
let isConnected = true;

beforeEach(() => {
    isConnected = true;
    AppState.currentState = "active";
    NetInfo.addEventListener.mockImplementation((listener) => {
        networkListeners.add(listener);
        listener({ isConnected });
        return () => networkListeners.delete(listener);
    });
});

export function setNetworkConnected(nextIsConnected) {
    isConnected = nextIsConnected;
    act(() => networkListeners.forEach((listener) => listener({ isConnected })));
}

/** Presses Android's back button. It has no effect under the iOS preset. */
export function pressAndroidBack() {
    act(() => DeviceEventEmitter.emit("hardwareBackPress"));
}
