import { profileSetupSchema } from "@spinward/domain";
import {
    createUserWithEmailAndPassword,
    deleteUser,
    sendPasswordResetEmail,
    signInWithCustomToken,
    signInWithEmailAndPassword,
    signOut,
    updateCurrentUser,
} from "firebase/auth";
import { useRef } from "react";

import { i18n } from "../locales/i18n.js";
import { useAction } from "./core/actions.js";
import { callFunction } from "./core/callFunction.js";
import { isRecoverableError, RequestError, runRequest } from "./core/requestErrors.js";

// A wrong password and an unknown address share one reason, with or without enumeration protection.
const REASONS_BY_AUTH_CODE = {
    "auth/admin-restricted-operation": "sign-in-disabled",
    "auth/email-already-in-use": "email-in-use",
    "auth/invalid-credential": "credentials-incorrect",
    "auth/invalid-email": "email-invalid",
    "auth/operation-not-allowed": "sign-in-disabled",
    "auth/password-does-not-meet-requirements": "password-weak",
    "auth/quota-exceeded": "too-many-attempts",
    "auth/too-many-requests": "too-many-attempts",
    "auth/user-disabled": "account-disabled",
    "auth/user-not-found": "credentials-incorrect",
    "auth/weak-password": "password-weak",
    "auth/wrong-password": "credentials-incorrect",
};

// The variables of these actions hold a password, which the mutation cache must not retain.
const ACTION_OPTIONS = { gcTime: 0 };

function runAuthRequest(startRequest) {
    return runRequest((signal) =>
        startRequest(signal).catch((error) => {
            const reason = REASONS_BY_AUTH_CODE[error.code];
            throw reason ? new RequestError(reason, {}, error) : error;
        }),
    );
}

/**
 * Authenticates on the in-memory sign-in client, and makes that user the app's only if it succeeds in time.
 * The Auth SDK cannot cancel a request, so on the app's own client a late answer would still sign in.
 */
async function startSession({ auth, signInClient }, authenticateUser) {
    const { user } = await runAuthRequest((signal) => authenticateUser(signInClient, signal));
    await updateCurrentUser(auth, user);
    await signOut(signInClient.auth);
}

export function useEmailSignIn() {
    return useAction(
        ({ email, password }, { firebase }) =>
            startSession(firebase, ({ auth }) => signInWithEmailAndPassword(auth, email, password)),
        ACTION_OPTIONS,
    );
}

/** Takes one of `services.signInProviders`. The timeout starts when its sheet closes; cancelling is no error. */
export function useProviderSignIn() {
    return useAction(async (provider, { firebase }) => {
        const credential = await provider.requestCredential().catch((error) => {
            throw new RequestError(error.reason ?? "provider-refused", {}, error);
        });
        if (credential) {
            await startSession(firebase, async (signInClient) => {
                const { customToken } = await callFunction(signInClient, "signInWithProvider", credential);
                return signInWithCustomToken(signInClient.auth, customToken);
            });
        }
    });
}

/** Creates the Auth user. A retry signs in instead, when the interrupted attempt did create that user. */
async function createOrResumeUser(auth, { email, password }, isRetry) {
    try {
        return await createUserWithEmailAndPassword(auth, email, password);
    } catch (error) {
        if (!isRetry || error.code !== "auth/email-already-in-use") {
            throw error;
        }
        return signInWithEmailAndPassword(auth, email, password).catch(() => Promise.reject(error));
    }
}

async function registerUser(signInClient, values, { isRetry, signal }) {
    const userCredential = await createOrResumeUser(signInClient.auth, values, isRetry);
    if (signal.aborted) {
        throw new RequestError("timeout");
    }
    try {
        // Parsing drops the email and the password from the payload.
        await callFunction(signInClient, "createProfile", profileSetupSchema.parse(values));
    } catch (error) {
        // A refused profile, such as one with an unknown invite code, leaves no new Auth user behind.
        if (!isRecoverableError(error) && !isRetry) {
            await deleteUser(userCredential.user);
        }
        throw error;
    }
    return userCredential;
}

/** Creates the Auth user and the profile, then signs in. */
export function useRegistration() {
    const interruptedEmailRef = useRef(null);
    return useAction(async (values, { firebase }) => {
        const isRetry = values.email === interruptedEmailRef.current;
        try {
            await startSession(firebase, (signInClient, signal) =>
                registerUser(signInClient, values, { isRetry, signal }),
            );
        } catch (error) {
            if (isRecoverableError(error)) {
                interruptedEmailRef.current = values.email;
            }
            throw error;
        }
    }, ACTION_OPTIONS);
}

/** Sends the reset email in the app's language. It succeeds alike for known and unknown addresses. */
export function usePasswordReset() {
    return useAction(({ email }, { firebase: { auth } }) =>
        runAuthRequest(() => {
            auth.languageCode = i18n.language;
            return sendPasswordResetEmail(auth, email).catch((error) => {
                if (error.code !== "auth/user-not-found") {
                    throw error;
                }
            });
        }),
    );
}
