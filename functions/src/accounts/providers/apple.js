import { createRemoteJWKSet, importPKCS8, SignJWT } from "jose";

import { InvalidCredentialError, postForm, requestTokens, verifyIdToken, verifyNonce } from "./oauth.js";

const ISSUER = "https://appleid.apple.com";
const TOKEN_URL = `${ISSUER}/auth/token`;
const REVOKE_URL = `${ISSUER}/auth/revoke`;
const KEY_SET = createRemoteJWKSet(new URL(`${ISSUER}/auth/keys`));

async function buildClientFields({ bundleId, teamId, keyId, privateKey }) {
    const clientSecret = await new SignJWT()
        .setProtectedHeader({ alg: "ES256", kid: keyId })
        .setIssuer(teamId)
        .setSubject(bundleId)
        .setAudience(ISSUER)
        .setIssuedAt()
        .setExpirationTime("5m")
        .sign(await importPKCS8(privateKey, "ES256"));
    return { client_id: bundleId, client_secret: clientSecret };
}

/** Sign in with Apple, native flow. Settings: `{ bundleId, teamId, keyId, privateKey }`. */
export const appleProvider = {
    async verifyCredential({ identityToken, authorizationCode, nonce }, settings) {
        const expectedClaims = { algorithm: "RS256", issuer: ISSUER, audience: settings.bundleId };
        const claims = await verifyIdToken(identityToken, KEY_SET, expectedClaims);
        verifyNonce(claims, nonce);

        // The code is single-use, which stops a replay, and yields the token that deletion must revoke.
        const tokens = await requestTokens(TOKEN_URL, {
            grant_type: "authorization_code",
            code: authorizationCode,
            ...(await buildClientFields(settings)),
        });
        const codeClaims = await verifyIdToken(tokens.id_token, KEY_SET, expectedClaims);
        if (codeClaims.sub !== claims.sub) {
            throw new InvalidCredentialError("authorizationCode and identityToken have different subjects.");
        }
        return { subject: claims.sub, refreshToken: tokens.refresh_token };
    },

    async revokeGrant(refreshToken, settings) {
        await postForm(REVOKE_URL, {
            token: refreshToken,
            token_type_hint: "refresh_token",
            ...(await buildClientFields(settings)),
        });
    },
};
