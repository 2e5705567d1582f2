import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from "firebase/auth";
import { FIREBASE_OPTIONS } from "../../../dev/devConfig.js";
import { LOOPBACK_HOST, ports } from "../../../dev/environment.js";

const SESSION_KEY = `firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`;

async function createSession({ email, password }) {
    const app = initializeApp(FIREBASE_OPTIONS, crypto.randomUUID());
    const auth = initializeAuth(app);
    connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
    const { user } = await signInWithEmailAndPassword(auth, email, password);
    const session = JSON.stringify(user);
    await deleteApp(app);
    return session;
}

/** Makes the page's first load start signed in as `player`, as it does after an earlier sign-in. */
export async function storeSession(page, player) {
    await page.addInitScript(
        ([key, session]) => {
            // The marker keeps a reload after a sign-out from signing the player in again.
            if (location.protocol === "http:" && !sessionStorage.getItem("isSessionStored")) {
                sessionStorage.setItem("isSessionStored", "true");
                sessionStorage.setItem(key, session);
            }
        },
        [SESSION_KEY, await createSession(player)],
    );
}
