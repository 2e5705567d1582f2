import { getSignInRedirectUrl } from "@spinward/domain";
import { defineSecret, defineString } from "firebase-functions/params";

function defineOptionalString(name) {
    return defineString(name, { default: "" });
}

// .env.example describes each parameter. An empty optional parameter turns its service off.
const APPLICATION_ID = defineString("APPLICATION_ID");
const OPERATOR_NAME = defineString("OPERATOR_NAME");
const PUBLIC_PAGES_URL = defineString("PUBLIC_PAGES_URL");
const SUPPORT_EMAIL = defineString("SUPPORT_EMAIL");

const ANDROID_CERTIFICATE_FINGERPRINTS = defineOptionalString("ANDROID_CERTIFICATE_FINGERPRINTS");
const APP_STORE_ISSUER_ID = defineOptionalString("APP_STORE_ISSUER_ID");
const APP_STORE_KEY_ID = defineOptionalString("APP_STORE_KEY_ID");
const APP_STORE_URL = defineOptionalString("APP_STORE_URL");
const APPLE_SIGN_IN_KEY_ID = defineOptionalString("APPLE_SIGN_IN_KEY_ID");
const APPLE_TEAM_ID = defineOptionalString("APPLE_TEAM_ID");
const GOOGLE_CLIENT_ID = defineOptionalString("GOOGLE_CLIENT_ID");
const LINE_CHANNEL_ID = defineOptionalString("LINE_CHANNEL_ID");
const MEDIA_PUBLIC_URL = defineOptionalString("MEDIA_PUBLIC_URL");
const MEDIA_WRITE_URL = defineOptionalString("MEDIA_WRITE_URL");
const PLAY_CLIENT_EMAIL = defineOptionalString("PLAY_CLIENT_EMAIL");
const PLAY_STORE_URL = defineOptionalString("PLAY_STORE_URL");

const APP_STORE_PRIVATE_KEY = defineSecret("APP_STORE_PRIVATE_KEY");
const APPLE_SIGN_IN_PRIVATE_KEY = defineSecret("APPLE_SIGN_IN_PRIVATE_KEY");
const GOOGLE_CLIENT_SECRET = defineSecret("GOOGLE_CLIENT_SECRET");
const LINE_CHANNEL_SECRET = defineSecret("LINE_CHANNEL_SECRET");
const MEDIA_WRITE_TOKEN = defineSecret("MEDIA_WRITE_TOKEN");
const PLAY_PRIVATE_KEY = defineSecret("PLAY_PRIVATE_KEY");

/** A function can read only the secrets that it declares, so they are grouped by service. */
export const SECRETS = {
    media: [MEDIA_WRITE_TOKEN],
    billing: [APP_STORE_PRIVATE_KEY, PLAY_PRIVATE_KEY],
    identity: [APPLE_SIGN_IN_PRIVATE_KEY, GOOGLE_CLIENT_SECRET, LINE_CHANNEL_SECRET],
};

/** Trims the value, because a secret that is set from a file or a pipe ends in a line break. */
function readOptional(parameter) {
    return parameter.value().trim();
}

function readRequired(parameter) {
    const value = readOptional(parameter);
    if (!value) {
        throw new Error(`${parameter.name} is not set. See docs/deployment.md.`);
    }
    return value;
}

function readPublicPagesUrl() {
    return readRequired(PUBLIC_PAGES_URL).replace(/\/+$/, "");
}

export function getConfig() {
    return {
        applicationId: readRequired(APPLICATION_ID),
        operatorName: readRequired(OPERATOR_NAME),
        publicPagesUrl: readPublicPagesUrl(),
        supportEmail: readRequired(SUPPORT_EMAIL),
        appleTeamId: readOptional(APPLE_TEAM_ID),
        androidCertificateFingerprints: readOptional(ANDROID_CERTIFICATE_FINGERPRINTS).match(/[^\s,]+/g),
        appStoreUrl: readOptional(APP_STORE_URL),
        playStoreUrl: readOptional(PLAY_STORE_URL),
    };
}

/** Returns the settings that `readSettings` builds, or null when the service's `idParameter` is empty. */
function readServiceSettings(idParameter, readSettings) {
    const id = readOptional(idParameter);
    return id ? readSettings(id) : null;
}

export function getIdentitySettings(provider) {
    const readersByProvider = {
        line: () =>
            readServiceSettings(LINE_CHANNEL_ID, (channelId) => ({
                channelId,
                channelSecret: readRequired(LINE_CHANNEL_SECRET),
                redirectUrl: getSignInRedirectUrl(readPublicPagesUrl()),
            })),
        google: () =>
            readServiceSettings(GOOGLE_CLIENT_ID, (clientId) => ({
                clientId,
                clientSecret: readRequired(GOOGLE_CLIENT_SECRET),
                redirectUrl: getSignInRedirectUrl(readPublicPagesUrl()),
            })),
        apple: () =>
            readServiceSettings(APPLE_SIGN_IN_KEY_ID, (keyId) => ({
                keyId,
                bundleId: readRequired(APPLICATION_ID),
                teamId: readRequired(APPLE_TEAM_ID),
                privateKey: readRequired(APPLE_SIGN_IN_PRIVATE_KEY),
            })),
    };
    return readersByProvider[provider]();
}

export function getBillingSettings() {
    const appStore = readServiceSettings(APP_STORE_KEY_ID, (keyId) => ({
        keyId,
        issuerId: readRequired(APP_STORE_ISSUER_ID),
        privateKey: readRequired(APP_STORE_PRIVATE_KEY),
        bundleId: readRequired(APPLICATION_ID),
    }));
    const googlePlay = readServiceSettings(PLAY_CLIENT_EMAIL, (clientEmail) => ({
        clientEmail,
        privateKey: readRequired(PLAY_PRIVATE_KEY),
        packageName: readRequired(APPLICATION_ID),
    }));
    return { appStore: appStore ?? {}, googlePlay: googlePlay ?? {} };
}

export function getMediaSettings() {
    const settings = readServiceSettings(MEDIA_PUBLIC_URL, (publicUrl) => ({
        publicUrl,
        writeUrl: readRequired(MEDIA_WRITE_URL),
        writeToken: readRequired(MEDIA_WRITE_TOKEN),
    }));
    return settings ?? {};
}
