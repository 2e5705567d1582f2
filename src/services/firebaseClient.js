import { initializeApp } from "firebase/app";
import { getReactNativePersistence, initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

const FUNCTIONS_REGION = "asia-east1";

/** Makes Auth keep its session in the keychain. */
export function createKeychainPersistence(keychain) {
    return getReactNativePersistence(keychain);
}

/** Creates the Firebase service: the SDK handles that the data modules use. */
export function createFirebaseClient({ options, authPersistence }) {
    const app = initializeApp(options);
    return {
        app,
        auth: initializeAuth(app, { persistence: authPersistence }),
        firestore: getFirestore(app),
        functions: getFunctions(app, FUNCTIONS_REGION),
    };
}
