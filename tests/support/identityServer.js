import { createHash, randomUUID } from "node:crypto";
import { once } from "node:events";
import express from "express";
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from "jose";

const NONCE = "test-nonce";
const CODE_VERIFIER = "test-verifier";
const KEY_ID = "test-key";
const REDIRECT_URL = "https://pages.spinward.example/sign-in-redirect";
const LINE_SETTINGS = { channelId: "1234567890", channelSecret: "a".repeat(32), redirectUrl: REDIRECT_URL };
const GOOGLE_SETTINGS = {
    clientId: "google-client",
    clientSecret: "google-secret",
    redirectUrl: REDIRECT_URL,
};
const APPLE_SETTINGS = { bundleId: "example.spinward", teamId: "TEAM123456", keyId: "KEY1234567" };
const CLAIMS_BY_PROVIDER = {
    line: { iss: "https://access.line.me", aud: LINE_SETTINGS.channelId },
    google: { iss: "https://accounts.google.com", aud: GOOGLE_SETTINGS.clientId },
    apple: { iss: "https://appleid.apple.com", aud: APPLE_SETTINGS.bundleId },
};
const PROVIDER_HOSTS = ["api.line.me", "oauth2.googleapis.com", "www.googleapis.com", "appleid.apple.com"];

/**
 * Serves the documented key, token and revocation endpoints of LINE, Google and Apple on loopback, and sends this
 * process's requests for their hosts there. A request for any other remote host fails.
 */
export async function startIdentityServer() {
    const [signingKeys, foreignKeys, appleClientKeys] = await Promise.all([
        generateKeyPair("RS256"),
        generateKeyPair("RS256"),
        generateKeyPair("ES256", { extractable: true }),
    ]);
    const keySet = { keys: [{ ...(await exportJWK(signingKeys.publicKey)), kid: KEY_ID, alg: "RS256" }] };
    const idTokensByCode = new Map();
    const state = { isDown: false, revokedTokens: [] };

    async function isKnownClient({ client_id: clientId, client_secret: clientSecret }) {
        if (clientId !== APPLE_SETTINGS.bundleId) {
            return [LINE_SETTINGS.channelSecret, GOOGLE_SETTINGS.clientSecret].includes(clientSecret);
        }
        const { protectedHeader } = await jwtVerify(clientSecret, appleClientKeys.publicKey, {
            issuer: APPLE_SETTINGS.teamId,
            subject: APPLE_SETTINGS.bundleId,
            audience: CLAIMS_BY_PROVIDER.apple.iss,
        });
        return protectedHeader.kid === APPLE_SETTINGS.keyId;
    }

    async function requireClient(request, response, next) {
        return (await isKnownClient(request.body))
            ? next()
            : response.status(400).json({ error: "invalid_client" });
    }

    function issueTokens({ body }, response) {
        if (body.grant_type === "refresh_token" && body.refresh_token.startsWith("refresh:")) {
            return response.json({ access_token: `access:${body.refresh_token}` });
        }
        const idToken = idTokensByCode.get(body.code);
        idTokensByCode.delete(body.code);
        const isWebRequestValid = body.code_verifier === CODE_VERIFIER && body.redirect_uri === REDIRECT_URL;
        if (!idToken || !(isWebRequestValid || body.client_id === APPLE_SETTINGS.bundleId)) {
            return response.status(400).json({ error: "invalid_grant" });
        }
        return response.json({ id_token: idToken, refresh_token: `refresh:${body.code}` });
    }

    function revokeToken({ body }, response) {
        state.revokedTokens.push(body.token ?? body.userAccessToken);
        response.end();
    }

    const server = express()
        .use(express.urlencoded(), express.json())
        .use((request, response, next) => (state.isDown ? response.sendStatus(503) : next()))
        .get(["/appleid.apple.com/auth/keys", "/www.googleapis.com/oauth2/v3/certs"], (request, response) =>
            response.json(keySet),
        )
        .post(
            [
                "/api.line.me/oauth2/v2.1/token",
                "/oauth2.googleapis.com/token",
                "/appleid.apple.com/auth/token",
            ],
            requireClient,
            issueTokens,
        )
        .post("/api.line.me/oauth2/v3/token", requireClient, (request, response) =>
            response.json({ access_token: "channel-token" }),
        )
        .post("/api.line.me/user/v1/deauthorize", (request, response) =>
            request.get("Authorization") === "Bearer channel-token"
                ? revokeToken(request, response)
                : response.sendStatus(401),
        )
        .post("/appleid.apple.com/auth/revoke", requireClient, revokeToken)
        .post("/oauth2.googleapis.com/revoke", revokeToken)
        .listen(0, "127.0.0.1");
    await once(server, "listening");

    const originalFetch = globalThis.fetch;
    globalThis.fetch = async (url, options) => {
        const { hostname, pathname } = new URL(url);
        if (PROVIDER_HOSTS.includes(hostname)) {
            return originalFetch(`http://127.0.0.1:${server.address().port}/${hostname}${pathname}`, options);
        }
        if (hostname !== "127.0.0.1") {
            throw new Error(`Unexpected request to host "${hostname}".`);
        }
        return originalFetch(url, options);
    };

    /** Returns what the provider's sheet would give the app. `claims` replace the valid ones. */
    async function issueCredential(provider, { claims, hasForeignKey = false } = {}) {
        const lineSecret = new TextEncoder().encode(
            hasForeignKey ? "b".repeat(32) : LINE_SETTINGS.channelSecret,
        );
        const { privateKey } = hasForeignKey ? foreignKeys : signingKeys;
        const idToken = await new SignJWT({
            ...CLAIMS_BY_PROVIDER[provider],
            sub: randomUUID(),
            nonce: createHash("sha256").update(NONCE).digest("hex"),
            exp: Math.floor(Date.now() / 1000) + 600,
            ...claims,
        })
            .setProtectedHeader(provider === "line" ? { alg: "HS256" } : { alg: "RS256", kid: KEY_ID })
            .sign(provider === "line" ? lineSecret : privateKey);
        const authorizationCode = randomUUID();
        idTokensByCode.set(authorizationCode, idToken);
        const proof = provider === "apple" ? { identityToken: idToken } : { codeVerifier: CODE_VERIFIER };
        return { provider, authorizationCode, nonce: NONCE, ...proof };
    }

    return {
        state,
        issueCredential,
        settings: {
            line: LINE_SETTINGS,
            google: GOOGLE_SETTINGS,
            apple: { ...APPLE_SETTINGS, privateKey: await exportPKCS8(appleClientKeys.privateKey) },
        },
        close() {
            globalThis.fetch = originalFetch;
            server.close();
            server.closeAllConnections();
        },
    };
}
