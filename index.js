import Constants from "expo-constants";

import { registerApp } from "./src/registerApp.jsx";
import { parseAppConfig } from "./src/services/appConfig.js";
import { createBilling } from "./src/services/billing.js";
import { createCameraScanner } from "./src/services/cameraScanner.js";
import { createFirebaseClient, createKeychainPersistence } from "./src/services/firebaseClient.js";
import { createKeychain } from "./src/services/keychain.js";
import { createMediaStore } from "./src/services/mediaStore.js";
import { createPhotoLibrary } from "./src/services/photoLibrary.js";
import { createPushService } from "./src/services/pushService.js";
import { createSignInProviders } from "./src/services/signInProviders.js";

const config = parseAppConfig(Constants.expoConfig.extra.variables);
const keychain = createKeychain();
const firebase = createFirebaseClient({
    options: config.firebase,
    authPersistence: createKeychainPersistence(keychain),
});

const services = {
    firebase,
    keychain,
    config,
    scanner: createCameraScanner(),
    photoLibrary: createPhotoLibrary(),
    mediaStore: createMediaStore({ firebase }),
    billing: createBilling(),
    pushService: createPushService(),
    signInProviders: createSignInProviders({ config }),
};

registerApp(services);
