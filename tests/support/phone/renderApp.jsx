import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanup, render } from "@testing-library/react-native";
import { deleteApp, getApps } from "firebase/app";
import { signInWithEmailAndPassword } from "firebase/auth";
import { Linking } from "react-native";
import { createAppServices } from "../../../dev/createAppServices.js";
import { host, ports } from "../../../dev/environment.js";
import App from "../../../src/App.jsx";
import { setClockOffset } from "../../../src/data/core/serverTime.js";
import { secureStoreItems } from "./fakeSecureStore.js";

async function stopApp() {
    cleanup();
    await Promise.all(getApps().map(deleteApp));
    // A new process starts without it, whereas Jest keeps the module.
    setClockOffset(0);
}

afterEach(async () => {
    await stopApp();
    await AsyncStorage.clear();
    secureStoreItems.clear();
});

/**
 * Starts the whole app against the emulators and returns its services. A second call in one test
 * restarts the app: the keychain and AsyncStorage keep their content until the test ends.
 *
 * @param {object} [options] `player` signs in first; `path` is the link that launches the app;
 *   `services` replaces some of the dev entry's services.
 */
export async function renderApp({ player, path, services: serviceOverrides } = {}) {
    await stopApp();
    const services = { ...createAppServices({ host, ports }), ...serviceOverrides };
    if (player) {
        await signInWithEmailAndPassword(services.firebase.auth, player.email, player.password);
    }
    Linking.getInitialURL.mockResolvedValue(path ? `${services.config.publicPagesUrl}${path}` : null);
    render(<App services={services} />);
    return services;
}
