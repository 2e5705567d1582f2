import { createRemoteJWKSet } from "jose";

import { exchangeAuthorizationCode, postForm, verifyIdToken, verifyNonce } from "./oauth.js";

const ISSUERS = ["https://accounts.google.com", "accounts.google.com"];
const TOKEN_URL = "https://oauth2.googleapis.com/token";
const REVOKE_URL = "https://oauth2.googleapis.com/revoke";
const KEY_SET = createRemoteJWKSet(new URL("https://www.googleapis.com/oauth2/v3/certs"));

/** Google sign-in through a Web client. Settings: `{ clientId, clientSecret, redirectUrl }`. */
export const googleProvider = {
    async verifyCredential(credential, settings) {
        const tokens = await exchangeAuthorizationCode(TOKEN_URL, credential, settings);
        const claims = await verifyIdToken(tokens.id_token, KEY_SET, {
            algorithm: "RS256",
            issuer: ISSUERS,
            audience: settings.clientId,
        });
        verifyNonce(claims, credential.nonce);
        // Google issues a refresh token only with the user's first consent.
        return { subject: claims.sub, refreshToken: tokens.refresh_token ?? null };
    },

    async revokeGrant(refreshToken) {
        await postForm(REVOKE_URL, { token: refreshToken });
    },
};
