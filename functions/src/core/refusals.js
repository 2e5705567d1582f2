import { HttpsError } from "firebase-functions/https";

/**
 * Builds the error for a request that the server declines.
 *
 * @param {string} reason Stable code that the app translates as `errors.<reason>`.
 * @param {string} message Technical description for developers.
 * @param {object} [params] Values for the translated text.
 */
export function createRefusal(reason, message, params = {}) {
    return new HttpsError("failed-precondition", message, { ...params, reason });
}

/** The refusal for a caller whose profile was never created, or was deleted before or during the request. */
export function createProfileRequiredRefusal() {
    return createRefusal("profile-required", "The caller has no active profile.");
}
