import { initializeApp } from "firebase-admin/app";
import { LOOPBACK_HOST, ports } from "./environment.js";
import { PROJECT_ID } from "./ports.js";

/** Initializes the default Admin SDK app against the emulators. */
export function connectAdminSdk(projectId = PROJECT_ID) {
    Object.assign(process.env, {
        GCLOUD_PROJECT: projectId,
        FIREBASE_CONFIG: JSON.stringify({ projectId }),
        FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
        FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
        METADATA_SERVER_DETECTION: "none",
    });
    return initializeApp();
}
