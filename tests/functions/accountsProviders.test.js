import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@spinward/domain";
import { decodeJwt } from "jose";
import { createIdentityProviders } from "../../functions/src/accounts/providers/createIdentityProviders.js";
import { deletionArea } from "../../functions/src/deletion/index.js";
import { createBackend } from "../support/createBackend.js";
import { readCollection, readDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";
import { startIdentityServer } from "../support/identityServer.js";

let identityServer;
let settings;
const { callAs, services } = createBackend({
    identityProviders: createIdentityProviders({ getSettings: (provider) => settings[provider] }),
});

beforeAll(async () => {
    identityServer = await startIdentityServer();
});
beforeEach(() => {
    settings = { ...identityServer.settings };
    Object.assign(identityServer.state, { isDown: false, revokedTokens: [] });
});
afterAll(() => identityServer.close());

async function signInWithCredential(credential) {
    const { customToken } = await callAs(null, "signInWithProvider", credential);
    const { uid, claims } = decodeJwt(customToken);
    return { userId: uid, claims };
}

async function signInAs(provider, subject = randomUUID()) {
    return signInWithCredential(await identityServer.issueCredential(provider, { claims: { sub: subject } }));
}

async function readLinks({ userId }) {
    return (await readCollection("providerLinks")).filter((link) => link.userId === userId);
}

function deleteAccount(player) {
    return callAs(player, "deleteAccount", { confirmation: "DELETE" });
}

describe.each(["line", "apple", "google"])("%s", (provider) => {
    test("a valid credential leads to a full profile with that sign-in method", async () => {
        const player = await signInAs(provider);

        await callAs(player, "createProfile", {
            nickname: "Mei",
            homeCity: "TW-TPE",
            hasAcceptedTerms: true,
        });

        expect(await readDocument(`users/${player.userId}/private/account`)).toMatchObject({
            authMethods: [provider],
            email: null,
        });
    });

    test("a returning subject gets the same user ID", async () => {
        const subject = randomUUID();

        const [first, second] = [await signInAs(provider, subject), await signInAs(provider, subject)];

        expect(second.userId).toBe(first.userId);
    });

    test.each([
        ["another key", { hasForeignKey: true }],
        ["another audience", { claims: { aud: "another-app" } }],
        ["another issuer", { claims: { iss: "https://issuer.example" } }],
        ["another nonce", { claims: { nonce: "another-nonce" } }],
        ["no nonce", { claims: { nonce: undefined } }],
        ["a past expiry", { claims: { exp: Math.floor((Date.now() - HOUR_MS) / 1000) } }],
        ["no expiry", { claims: { exp: undefined } }],
    ])("a token with %s is refused", async (description, tokenOptions) => {
        const credential = await identityServer.issueCredential(provider, tokenOptions);

        await expectRefusal(signInWithCredential(credential), "provider-refused");
    });

    test("a credential works only once", async () => {
        const credential = await identityServer.issueCredential(provider);
        await signInWithCredential(credential);

        await expectRefusal(signInWithCredential(credential), "provider-refused");
    });

    test("an outage is reported as unreachable", async () => {
        identityServer.state.isDown = true;

        await expectRefusal(signInAs(provider), "provider-unreachable");
    });

    test("without settings the provider is unavailable", async () => {
        settings[provider] = null;

        await expectRefusal(signInAs(provider), "provider-unavailable");
    });

    test("deletion revokes the grant and removes the link", async () => {
        const credential = await identityServer.issueCredential(provider);
        const player = await signInWithCredential(credential);

        await deleteAccount(player);

        expect(identityServer.state.revokedTokens).toEqual([
            expect.stringContaining(credential.authorizationCode),
        ]);
        expect(await readLinks(player)).toEqual([]);
    });
});

test("equal subjects of two providers are two users", async () => {
    const [lineUser, googleUser] = [await signInAs("line", "shared"), await signInAs("google", "shared")];

    expect(lineUser.userId).not.toBe(googleUser.userId);
});

test("Google's issuer is accepted without its scheme", async () => {
    const credential = await identityServer.issueCredential("google", {
        claims: { iss: "accounts.google.com" },
    });

    expect((await signInWithCredential(credential)).claims).toEqual({ authMethod: "google" });
});

test("Apple's code must belong to the subject of the identity token", async () => {
    const credential = await identityServer.issueCredential("apple");
    const { authorizationCode } = await identityServer.issueCredential("apple");

    await expectRefusal(signInWithCredential({ ...credential, authorizationCode }), "provider-refused");
});

test("a wrong client secret is not reported as the user's refusal", async () => {
    settings.google = { ...settings.google, clientSecret: "outdated" };

    await expectRefusal(signInAs("google"), "provider-unreachable");
});

test("an expired refresh token counts as revoked", async () => {
    const revocation = services.identityProviders.revokeGrant({ provider: "line", refreshToken: "expired" });

    await expect(revocation).resolves.toBeUndefined();
});

test("a subject that returns after deletion gets a new user ID", async () => {
    const deletedPlayer = await signInAs("line", "returning");
    await deleteAccount(deletedPlayer);

    const newPlayer = await signInAs("line", "returning");

    expect(newPlayer.userId).not.toBe(deletedPlayer.userId);
});

describe("when the provider is down during deletion", () => {
    let subject;
    let player;

    beforeEach(async () => {
        subject = randomUUID();
        player = await signInAs("apple", subject);
        identityServer.state.isDown = true;
        await deleteAccount(player);
    });

    test("the clean-up revokes the grant later", async () => {
        identityServer.state.isDown = false;

        await deletionArea.runCleanup(Date.now() + HOUR_MS, services);

        expect(identityServer.state.revokedTokens).toHaveLength(1);
        expect(await readLinks(player)).toEqual([]);
    });

    test("the link is removed after a week of failures", async () => {
        await deletionArea.runCleanup(Date.now() + 8 * DAY_MS, services);

        expect(await readLinks(player)).toEqual([]);
    });

    test("the subject cannot sign in to the deleted account", async () => {
        identityServer.state.isDown = false;

        await expectRefusal(signInAs("apple", subject), "deletion-in-progress");
    });
});
