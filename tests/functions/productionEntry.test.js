import { generateKeyPairSync } from "node:crypto";
import { readFileSync } from "node:fs";
import { declaredParams } from "firebase-functions/params";
import { buildFakeCredential } from "../../dev/fakeSignInProviders.js";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import * as productionFunctions from "../../functions/index.js";
import { createBackend } from "../support/createBackend.js";
import { readCollection } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";
import { startIdentityServer } from "../support/identityServer.js";

// The test set-up has already connected the Admin SDK to the emulators.
jest.mock("firebase-admin/app", () => ({
    ...jest.requireActual("firebase-admin/app"),
    initializeApp: jest.fn(),
}));

const PROVIDER_NAMES = ["line", "apple", "google"];

let identityServer;

beforeAll(async () => {
    identityServer = await startIdentityServer();
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => identityServer.close());

function configureServices(changes) {
    const { line, google, apple } = identityServer.settings;
    jest.replaceProperty(process, "env", {
        ...process.env,
        APPLICATION_ID: apple.bundleId,
        PUBLIC_PAGES_URL: `${new URL(line.redirectUrl).origin}/`,
        LINE_CHANNEL_ID: line.channelId,
        LINE_CHANNEL_SECRET: `${line.channelSecret}\n`,
        GOOGLE_CLIENT_ID: google.clientId,
        GOOGLE_CLIENT_SECRET: google.clientSecret,
        APPLE_TEAM_ID: apple.teamId,
        APPLE_SIGN_IN_KEY_ID: apple.keyId,
        APPLE_SIGN_IN_PRIVATE_KEY: apple.privateKey,
        ...changes,
    });
}

function signInWithProvider(credential) {
    return productionFunctions.signInWithProvider.run({ data: credential });
}

test("the entry exports exactly the functions that createFunctions builds", () => {
    expect(Object.keys(productionFunctions).sort()).toEqual(Object.keys(createBackend().functions).sort());
});

test(".env.example documents every parameter and secret", () => {
    const documentedNames = readFileSync("functions/.env.example", "utf8").match(/\b[A-Z_]+\b/g);

    expect(documentedNames).toEqual(expect.arrayContaining(declaredParams.map(({ name }) => name)));
});

test.each(PROVIDER_NAMES)("%s accepts a real credential with the documented parameters", async (provider) => {
    configureServices();

    const result = await signInWithProvider(await identityServer.issueCredential(provider));

    expect(result).toHaveProperty("customToken");
});

test.each(PROVIDER_NAMES)("%s refuses the stand-in's credential when configured", async (provider) => {
    configureServices();

    await expectRefusal(signInWithProvider(buildFakeCredential(provider, "mei")), "provider-refused");
});

test.each(PROVIDER_NAMES)("%s refuses the stand-in's credential when not configured", async (provider) => {
    await expectRefusal(signInWithProvider(buildFakeCredential(provider, "mei")), "provider-unavailable");
});

test("a configured provider without its secret fails with the secret's name", async () => {
    configureServices({ LINE_CHANNEL_SECRET: "" });

    await expect(signInWithProvider(buildFakeCredential("line", "mei"))).rejects.toThrow(
        "LINE_CHANNEL_SECRET is not set",
    );
});

describe.each(["appStore", "googlePlay"])("the stand-in's %s receipt", (store) => {
    async function redeemFakeReceipt() {
        const { userId } = await createPlayer();
        const data = { store, productId: "diamonds_10", storeTransactionId: "fake.diamonds_10.0.receipt" };
        return productionFunctions.redeemReceipt.run({ data, auth: { uid: userId } });
    }

    test("is refused when the store is not configured", async () => {
        await expectRefusal(redeemFakeReceipt(), "store-unavailable");
    });

    test("is refused when the configured store does not know it", async () => {
        const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
        configureServices({
            APP_STORE_KEY_ID: "KEY1",
            APP_STORE_ISSUER_ID: "issuer",
            APP_STORE_PRIVATE_KEY: identityServer.settings.apple.privateKey,
            PLAY_CLIENT_EMAIL: "billing@spinward.example",
            PLAY_PRIVATE_KEY: privateKey.export({ type: "pkcs8", format: "pem" }),
        });
        jest.spyOn(globalThis, "fetch").mockImplementation(async (url) => {
            const response = url.endsWith("/token")
                ? Response.json({ access_token: "token" })
                : Response.json({}, { status: 400 });
            return Object.defineProperty(response, "url", { value: url });
        });

        await expectRefusal(redeemFakeReceipt(), "receipt-invalid");

        expect(await readCollection("diamondLedger")).toEqual([]);
    });
});
