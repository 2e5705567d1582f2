export const FAKE_CODE_PREFIX = "fake-code:";

/** Builds a credential that the fake identity providers accept as `subject`. */
export function buildFakeCredential(provider, subject) {
    const proof = provider === "apple" ? { identityToken: "fake-token" } : { codeVerifier: "fake-verifier" };
    return { provider, authorizationCode: `${FAKE_CODE_PREFIX}${subject}`, nonce: "fake-nonce", ...proof };
}

/**
 * Providers that answer without a sheet, each as one fixed user. A test or the browser console changes the answer
 * with `globalThis.fakeSignIn = { subject, outcome }`; the outcome is "cancelled", "refused" or "unconfigured".
 */
export function createFakeSignInProviders(providerNames = ["line", "apple"]) {
    return providerNames.map((name) => ({
        name,
        async requestCredential() {
            const { subject = "sample-user", outcome } = globalThis.fakeSignIn ?? {};
            if (outcome === "cancelled") {
                return null;
            }
            if (outcome === "unconfigured") {
                throw Object.assign(new Error(`Provider "${name}" is not configured.`), {
                    reason: "provider-unavailable",
                });
            }
            const credential = buildFakeCredential(name, subject);
            return outcome === "refused" ? { ...credential, authorizationCode: "unknown-code" } : credential;
        },
    }));
}
