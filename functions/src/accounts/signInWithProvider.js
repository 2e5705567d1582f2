import { getAuth } from "firebase-admin/auth";

import { linkProviderSubject } from "./providerLinks.js";

/** Verifies a provider's credential and returns a Firebase custom token for the linked user. */
export async function signInWithProvider({ data: credential, now }, { identityProviders }) {
    const { provider } = credential;
    const { subject, refreshToken } = await identityProviders.verifyCredential(credential);
    const userId = await linkProviderSubject({ provider, subject, refreshToken, now });
    return { customToken: await getAuth().createCustomToken(userId, { authMethod: provider }) };
}
