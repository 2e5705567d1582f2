import { createRefusal } from "../functions/src/core/refusals.js";
import { FAKE_CODE_PREFIX } from "./fakeSignInProviders.js";

/** Accepts the credentials of the fake sign-in providers, and records revocations in `revokedGrants`. */
export function createFakeIdentityProviders() {
    const revokedGrants = [];
    return {
        revokedGrants,

        async verifyCredential({ authorizationCode }) {
            if (!authorizationCode.startsWith(FAKE_CODE_PREFIX)) {
                throw createRefusal(
                    "provider-refused",
                    `authorizationCode lacks the prefix "${FAKE_CODE_PREFIX}".`,
                );
            }
            const subject = authorizationCode.slice(FAKE_CODE_PREFIX.length);
            return { subject, refreshToken: `fake-refresh-token:${subject}` };
        },

        async revokeGrant(grant) {
            revokedGrants.push(grant);
        },
    };
}
