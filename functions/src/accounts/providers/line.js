import {
    exchangeAuthorizationCode,
    postToProvider,
    requestTokens,
    verifyIdToken,
    verifyNonce,
} from "./oauth.js";

const ISSUER = "https://access.line.me";
const TOKEN_URL = "https://api.line.me/oauth2/v2.1/token";
const CHANNEL_TOKEN_URL = "https://api.line.me/oauth2/v3/token";
const DEAUTHORIZE_URL = "https://api.line.me/user/v1/deauthorize";

/** LINE Login v2.1, web flow. Settings: `{ channelId, channelSecret, redirectUrl }`. */
export const lineProvider = {
    async verifyCredential(credential, { channelId, channelSecret, redirectUrl }) {
        const client = { clientId: channelId, clientSecret: channelSecret, redirectUrl };
        const tokens = await exchangeAuthorizationCode(TOKEN_URL, credential, client);
        // The web flow signs ID tokens with the channel secret, not with a key of LINE's key set.
        const claims = await verifyIdToken(tokens.id_token, new TextEncoder().encode(channelSecret), {
            algorithm: "HS256",
            issuer: ISSUER,
            audience: channelId,
        });
        verifyNonce(claims, credential.nonce);
        return { subject: claims.sub, refreshToken: tokens.refresh_token };
    },

    async revokeGrant(refreshToken, { channelId, channelSecret }) {
        const client = { client_id: channelId, client_secret: channelSecret };
        const channelTokens = await requestTokens(CHANNEL_TOKEN_URL, {
            grant_type: "client_credentials",
            ...client,
        });
        const userTokens = await requestTokens(TOKEN_URL, {
            grant_type: "refresh_token",
            refresh_token: refreshToken,
            ...client,
        });
        await postToProvider(DEAUTHORIZE_URL, {
            headers: {
                Authorization: `Bearer ${channelTokens.access_token}`,
                "Content-Type": "application/json",
            },
            body: JSON.stringify({ userAccessToken: userTokens.access_token }),
        });
    },
};
