import { createHash } from "node:crypto";

import { SECOND_MS } from "@spinward/domain";
import { errors, jwtVerify } from "jose";

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
const CLOCK_TOLERANCE_SECONDS = 30;

// The other errors of jose mean that the key set could not be fetched or read.
const INVALID_TOKEN_ERRORS = [
    errors.JOSEAlgNotAllowed,
    errors.JWKSNoMatchingKey,
    errors.JWSInvalid,
    errors.JWSSignatureVerificationFailed,
    errors.JWTClaimValidationFailed,
    errors.JWTExpired,
    errors.JWTInvalid,
];

/** A code or token that is not valid, as opposed to a provider that is unreachable or misconfigured. */
export class InvalidCredentialError extends Error {}

/** Sends a POST request to a provider. An error response that names the grant or token is an invalid credential. */
export async function postToProvider(url, { body, headers }) {
    const response = await fetch(url, {
        method: "POST",
        headers,
        body,
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) {
        return response;
    }
    const errorCode = response.status === 400 ? (await response.json()).error : undefined;
    const message = `POST ${url} returned status ${response.status}, error ${errorCode ?? "unnamed"}.`;
    const isClientRejected = ["invalid_client", "unauthorized_client"].includes(errorCode);
    throw response.status === 400 && !isClientRejected
        ? new InvalidCredentialError(message)
        : new Error(message);
}

export function postForm(url, fields) {
    return postToProvider(url, { body: new URLSearchParams(fields) });
}

/** Calls an OAuth token endpoint and returns its JSON response. */
export async function requestTokens(url, fields) {
    return (await postForm(url, fields)).json();
}

/** Exchanges a credential's PKCE authorization code for the provider's tokens. */
export function exchangeAuthorizationCode(
    url,
    { authorizationCode, codeVerifier },
    { clientId, clientSecret, redirectUrl },
) {
    return requestTokens(url, {
        grant_type: "authorization_code",
        code: authorizationCode,
        code_verifier: codeVerifier,
        redirect_uri: redirectUrl,
        client_id: clientId,
        client_secret: clientSecret,
    });
}

/**
 * Verifies an ID token's signature, issuer, audience and expiry, and returns its claims.
 *
 * @param {Uint8Array | Function} key A shared secret or a remote key set.
 */
export async function verifyIdToken(idToken, key, { algorithm, issuer, audience }) {
    try {
        const { payload } = await jwtVerify(idToken, key, {
            algorithms: [algorithm],
            issuer,
            audience,
            requiredClaims: ["sub", "exp"],
            clockTolerance: CLOCK_TOLERANCE_SECONDS,
        });
        return payload;
    } catch (error) {
        if (INVALID_TOKEN_ERRORS.some((ErrorType) => error instanceof ErrorType)) {
            throw new InvalidCredentialError(`The ID token is invalid: ${error.message}`);
        }
        throw error;
    }
}

/** The token carries the digest of the nonce, so a copied token does not reveal the value that the server needs. */
export function verifyNonce(claims, nonce) {
    if (claims.nonce !== createHash("sha256").update(nonce).digest("hex")) {
        throw new InvalidCredentialError('The ID token is invalid: unexpected "nonce" claim value');
    }
}
