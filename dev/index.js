import Constants from "expo-constants";
import { browserSessionPersistence } from "firebase/auth";
import { Platform } from "react-native";

import { registerApp } from "../src/registerApp.jsx";
import { createAppServices } from "./createAppServices.js";
import { createFakeKeychain } from "./fakeKeychain.js";
import { createFakeScanner } from "./fakeScanner.js";
import { getPortsForPreviewPort } from "./ports.js";

/** The emulators run on the machine that served the app. */
function getEmulatorAddress(previewUrl) {
    const { hostname, port } = new URL(previewUrl);
    return { host: hostname, ports: getPortsForPreviewPort(Number(port)) };
}

function createBrowserServices() {
    return createAppServices({
        ...getEmulatorAddress(window.location.href),
        keychain: createFakeKeychain(),
        authPersistence: browserSessionPersistence,
        scanner: createFakeScanner(),
    });
}

function createPhoneServices() {
    return createAppServices(getEmulatorAddress(`http://${Constants.expoConfig.hostUri}`));
}

const services = Platform.OS === "web" ? createBrowserServices() : createPhoneServices();

registerApp(services);
