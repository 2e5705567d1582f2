import { i18n } from "./i18n.js";

/**
 * Returns the user's text for a RequestError, or for a field error whose message is a reason code.
 * A code may carry its limit, as in "text-too-long:60".
 */
export function translateError(error) {
    const [reason, limit] = (error.reason ?? error.message).split(":");
    return i18n.t([`errors.${reason}`, "errors.unknown"], { replace: { limit, ...error.params } });
}
