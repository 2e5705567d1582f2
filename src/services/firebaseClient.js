import { REGION } from "@spinward/domain";
import { initializeApp } from "firebase/app";
import { getReactNativePersistence, inMemoryPersistence, initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

/** Makes Auth keep its session in the keychain. */
export function createKeychainPersistence(keychain) {
    return getReactNativePersistence(keychain);
}

/**
 * Creates the Firebase service: the SDK handles that the data modules use. A sign-in runs on
 * `signInClient`, which stores nothing, so an attempt that succeeds after its timeout has no effect.
 */
export function createFirebaseClient({ options, authPersistence }) {
    const app = initializeApp(options);
    const signInApp = initializeApp(options, "signIn");
    return {
        auth: initializeAuth(app, { persistence: authPersistence }),
        firestore: getFirestore(app),
        functions: getFunctions(app, REGION),
        signInClient: {
            auth: initializeAuth(signInApp, { persistence: inMemoryPersistence }),
            functions: getFunctions(signInApp, REGION),
        },
    };
}
