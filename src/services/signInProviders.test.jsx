import { createHash } from "node:crypto";
import { signInAsync } from "expo-apple-authentication";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { createSignInProviders } from "./signInProviders.js";

jest.mock("expo-apple-authentication", () => ({ signInAsync: jest.fn() }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
    const nodeCrypto = require("node:crypto");
    return {
        CryptoDigestAlgorithm: { SHA256: "sha256" },
        CryptoEncoding: { BASE64: "base64" },
        randomUUID: nodeCrypto.randomUUID,
        getRandomValues: nodeCrypto.randomFillSync,
        digestStringAsync: async (algorithm, text, { encoding = "hex" } = {}) =>
            nodeCrypto.createHash(algorithm).update(text).digest(encoding),
    };
});

const CONFIG = {
    publicPagesUrl: "https://pages.spinward.example",
    lineChannelId: "line-id",
    googleClientId: "google-id",
};
const DEVICE_MAKER = Platform.select({ ios: "apple", android: "google" });

function requestCredential(providerName, config = CONFIG) {
    return createSignInProviders({ config })
        .find(({ name }) => name === providerName)
        .requestCredential();
}

function digestText(text, encoding) {
    return createHash("sha256").update(text).digest(encoding);
}

/** Makes the next browser session return `parameters`, with the request's own state unless they name one. */
function answerInBrowser(parameters) {
    openAuthSessionAsync.mockImplementationOnce(async (authorizationUrl, returnUrl) => {
        const state = new URL(authorizationUrl).searchParams.get("state");
        return { type: "success", url: `${returnUrl}?${new URLSearchParams({ state, ...parameters })}` };
    });
}

function getLastAuthorizationParameters() {
    return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

beforeEach(() => jest.resetAllMocks());

test("the phone offers LINE and its own maker's sign-in", () => {
    expect(createSignInProviders({ config: CONFIG }).map(({ name }) => name)).toEqual(["line", DEVICE_MAKER]);
});

describe.each(Platform.select({ ios: ["line"], android: ["line", "google"] }))("%s", (provider) => {
    test("the credential holds the secrets whose digests went to the provider", async () => {
        answerInBrowser({ code: "granted" });

        const credential = await requestCredential(provider);

        expect(credential).toMatchObject({ provider, authorizationCode: "granted" });
        expect(getLastAuthorizationParameters()).toMatchObject({
            client_id: `${provider}-id`,
            response_type: "code",
            scope: "openid",
            redirect_uri: "https://pages.spinward.example/sign-in-redirect",
            nonce: digestText(credential.nonce, "hex"),
            code_challenge: digestText(credential.codeVerifier, "base64url"),
            code_challenge_method: "S256",
        });
    });

    test.each(["cancel", "dismiss"])("closing the browser with %s is a cancellation", async (type) => {
        openAuthSessionAsync.mockResolvedValueOnce({ type });

        expect(await requestCredential(provider)).toBeNull();
    });

    test.each(["ACCESS_DENIED", "access_denied"])("%s is a cancellation", async (error) => {
        answerInBrowser({ error });

        expect(await requestCredential(provider)).toBeNull();
    });

    test("any other error is a refusal", async () => {
        answerInBrowser({ error: "SERVER_ERROR" });

        await expect(requestCredential(provider)).rejects.toHaveProperty("reason", "provider-refused");
    });

    test("a code with a foreign state is never used", async () => {
        answerInBrowser({ code: "foreign", state: "foreign" });
        answerInBrowser({ code: "foreign", state: "foreign" });

        await expect(requestCredential(provider)).rejects.toHaveProperty("reason", "provider-refused");
    });

    test("without a client ID no browser opens", async () => {
        const config = { ...CONFIG, lineChannelId: "", googleClientId: "" };

        await expect(requestCredential(provider, config)).rejects.toHaveProperty(
            "reason",
            "provider-unavailable",
        );
        expect(openAuthSessionAsync).not.toHaveBeenCalled();
    });
});

test("a failed LINE auto login is retried without auto login", async () => {
    answerInBrowser({ code: "unusable", state: "mismatched" });
    answerInBrowser({ code: "granted" });

    expect(await requestCredential("line")).toMatchObject({ authorizationCode: "granted" });
    expect(getLastAuthorizationParameters()).toMatchObject({ disable_auto_login: "true" });
});

if (DEVICE_MAKER === "apple") {
    describe("apple", () => {
        test("the sheet gets the nonce's digest and asks for no name or email", async () => {
            signInAsync.mockResolvedValueOnce({
                identityToken: "token",
                authorizationCode: "code",
                user: "subject",
            });

            const { nonce, ...credential } = await requestCredential("apple");

            expect(credential).toEqual({
                provider: "apple",
                identityToken: "token",
                authorizationCode: "code",
            });
            expect(signInAsync).toHaveBeenCalledWith({
                requestedScopes: [],
                nonce: digestText(nonce, "hex"),
            });
        });

        test("closing the sheet is a cancellation", async () => {
            signInAsync.mockRejectedValueOnce({ code: "ERR_REQUEST_CANCELED" });

            expect(await requestCredential("apple")).toBeNull();
        });

        test("any other error is a refusal", async () => {
            signInAsync.mockRejectedValueOnce({ code: "ERR_REQUEST_FAILED" });

            await expect(requestCredential("apple")).rejects.toHaveProperty("reason", "provider-refused");
        });
    });
}
