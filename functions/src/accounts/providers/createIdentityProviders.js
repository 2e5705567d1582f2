import * as logger from "firebase-functions/logger";

import { createRefusal } from "../../core/refusals.js";
import { appleProvider } from "./apple.js";
import { googleProvider } from "./google.js";
import { lineProvider } from "./line.js";
import { InvalidCredentialError } from "./oauth.js";

const PROVIDERS = { line: lineProvider, apple: appleProvider, google: googleProvider };

/**
 * The service that talks to LINE, Apple and Google.
 *
 * - `verifyCredential(credential)` resolves to `{ subject, refreshToken }`, or throws a refusal.
 * - `revokeGrant({ provider, refreshToken })` ends the app's access. It rejects only when a retry can succeed.
 *
 * @param {object} options `getSettings(provider)` returns that provider's settings, or null without any.
 */
export function createIdentityProviders({ getSettings }) {
    function requireSettings(provider) {
        const settings = getSettings(provider);
        if (!settings) {
            throw createRefusal("provider-unavailable", `Provider "${provider}" is not configured.`);
        }
        return settings;
    }

    return {
        async verifyCredential(credential) {
            const { provider } = credential;
            const settings = requireSettings(provider);
            try {
                return await PROVIDERS[provider].verifyCredential(credential, settings);
            } catch (error) {
                if (error instanceof InvalidCredentialError) {
                    logger.info("Provider credential refused", { provider, cause: error.message });
                    throw createRefusal("provider-refused", error.message);
                }
                logger.error("Provider request failed", { provider, cause: error.message });
                throw createRefusal("provider-unreachable", `The request to provider "${provider}" failed.`);
            }
        },

        async revokeGrant({ provider, refreshToken }) {
            try {
                await PROVIDERS[provider].revokeGrant(refreshToken, requireSettings(provider));
            } catch (error) {
                if (!(error instanceof InvalidCredentialError)) {
                    throw error;
                }
                logger.warn("Provider grant was already revoked or expired", {
                    provider,
                    cause: error.message,
                });
            }
        },
    };
}
