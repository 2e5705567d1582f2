import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";

import { createCameraScanner } from "../src/services/cameraScanner.js";
import { createFirebaseClient, createKeychainPersistence } from "../src/services/firebaseClient.js";
import { createKeychain } from "../src/services/keychain.js";
import { createMediaStore } from "../src/services/mediaStore.js";
import { createPhotoLibrary } from "../src/services/photoLibrary.js";
import { FIREBASE_OPTIONS, getDevConfig } from "./devConfig.js";
import { createFakeBilling } from "./fakeBilling.js";
import { createFakePushService } from "./fakePush.js";
import { createFakeSignInProviders } from "./fakeSignInProviders.js";

function connectEmulators(firebase, host, ports) {
    connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
    for (const { auth, functions } of [firebase, firebase.signInClient]) {
        connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
        connectFunctionsEmulator(functions, host, ports.functions);
    }
}

/** Builds the app's services on the emulators. The defaults suit a phone; a browser replaces what it lacks. */
export function createAppServices({
    host,
    ports,
    keychain = createKeychain(),
    authPersistence = createKeychainPersistence(keychain),
    scanner = createCameraScanner(),
}) {
    const firebase = createFirebaseClient({
        options: FIREBASE_OPTIONS,
        authPersistence,
    });
    connectEmulators(firebase, host, ports);
    return {
        firebase,
        keychain,
        scanner,
        config: getDevConfig({ host, ports }),
        photoLibrary: createPhotoLibrary(),
        mediaStore: createMediaStore({ firebase }),
        billing: createFakeBilling(),
        pushService: createFakePushService(),
        signInProviders: createFakeSignInProviders(),
    };
}
