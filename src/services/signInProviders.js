import { getSignInRedirectUrl, SIGN_IN_RETURN_URL } from "@spinward/domain";
import * as AppleAuthentication from "expo-apple-authentication";
import { AuthRequest } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

const LINE_AUTHORIZATION_URL = "https://access.line.me/oauth2/v2.1/authorize";
const GOOGLE_AUTHORIZATION_URL = "https://accounts.google.com/o/oauth2/v2/auth";

function createProviderError(reason, message) {
    return Object.assign(new Error(message), { reason });
}

/** The provider gets only the digest, so a copied token does not reveal the nonce that the server asks for. */
async function createNonce() {
    const nonce = randomUUID();
    return { nonce, nonceDigest: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}

/** Runs the authorization code flow with PKCE in the system browser. The server exchanges the code. */
async function authorizeInBrowser({
    provider,
    authorizationEndpoint,
    clientId,
    publicPagesUrl,
    extraParams,
}) {
    if (!clientId) {
        throw createProviderError("provider-unavailable", `Provider "${provider}" has no client ID.`);
    }
    const { nonce, nonceDigest } = await createNonce();
    const request = new AuthRequest({
        clientId,
        redirectUri: getSignInRedirectUrl(publicPagesUrl),
        scopes: ["openid"],
        extraParams: { ...extraParams, nonce: nonceDigest },
    });
    // promptAsync would wait for redirectUri itself, while the app is reached through a second redirect.
    const authorizationUrl = await request.makeAuthUrlAsync({ authorizationEndpoint });
    const browserResult = await openAuthSessionAsync(authorizationUrl, SIGN_IN_RETURN_URL);
    if (browserResult.type !== "success") {
        return null;
    }
    const { error, params } = request.parseReturnUrl(browserResult.url);
    // LINE writes its error codes in upper case.
    if (error?.code.toLowerCase() === "access_denied") {
        return null;
    }
    if (error) {
        throw Object.assign(createProviderError("provider-refused", error.message), { code: error.code });
    }
    return { provider, authorizationCode: params.code, codeVerifier: request.codeVerifier, nonce };
}

async function requestLineCredential({ lineChannelId, publicPagesUrl }) {
    const options = {
        provider: "line",
        authorizationEndpoint: LINE_AUTHORIZATION_URL,
        clientId: lineChannelId,
        publicPagesUrl,
    };
    try {
        return await authorizeInBrowser(options);
    } catch (error) {
        // LINE reports a failed automatic login as a mismatched state, and documents this retry.
        if (error.code === "state_mismatch") {
            return authorizeInBrowser({ ...options, extraParams: { disable_auto_login: "true" } });
        }
        throw error;
    }
}

function requestGoogleCredential({ googleClientId, publicPagesUrl }) {
    return authorizeInBrowser({
        provider: "google",
        authorizationEndpoint: GOOGLE_AUTHORIZATION_URL,
        clientId: googleClientId,
        publicPagesUrl,
        // Offline access yields the refresh token that account deletion revokes.
        extraParams: { access_type: "offline", prompt: "select_account" },
    });
}

async function requestAppleCredential() {
    const { nonce, nonceDigest } = await createNonce();
    try {
        const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
            requestedScopes: [],
            nonce: nonceDigest,
        });
        return { provider: "apple", identityToken, authorizationCode, nonce };
    } catch (error) {
        if (error.code === "ERR_REQUEST_CANCELED") {
            return null;
        }
        throw createProviderError("provider-refused", error.message);
    }
}

/**
 * Creates the external sign-in methods of this phone: LINE, and Apple on iOS or Google on Android.
 *
 * Each is `{ name, requestCredential() }`. The request resolves to the payload of `signInWithProvider`, or to
 * null when the user cancels, and rejects with an error whose `reason` the app can translate.
 */
export function createSignInProviders({ config }) {
    return [
        { name: "line", requestCredential: () => requestLineCredential(config) },
        Platform.select({
            ios: { name: "apple", requestCredential: requestAppleCredential },
            default: { name: "google", requestCredential: () => requestGoogleCredential(config) },
        }),
    ];
}
