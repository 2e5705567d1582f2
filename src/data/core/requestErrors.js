import { onlineManager } from "@tanstack/react-query";

export const REQUEST_TIMEOUT_MS = 15000;

const REASONS_BY_SDK_CODE = {
    "auth/network-request-failed": "connection-failed",
    "deadline-exceeded": "timeout",
    "functions/deadline-exceeded": "timeout",
    // The Functions SDK reports a network failure and an unhandled server exception alike.
    "functions/internal": "connection-failed",
    "functions/unavailable": "connection-failed",
    "permission-denied": "permission-denied",
    unavailable: "connection-failed",
};

const RECOVERABLE_REASONS = ["offline", "timeout", "connection-failed"];

/** A failed request. The app shows it as the text `errors.<reason>`, filled with `params`. */
export class RequestError extends Error {
    constructor(reason, params = {}, cause = undefined) {
        super(`Request failed with reason "${reason}".`, { cause });
        this.name = "RequestError";
        this.reason = reason;
        this.params = params;
    }
}

/** Converts any error of a request to a RequestError. A server refusal keeps its reason and params. */
export function convertToRequestError(error) {
    if (error instanceof RequestError) {
        return error;
    }
    const { reason, ...params } = error.details ?? {};
    return new RequestError(reason ?? REASONS_BY_SDK_CODE[error.code] ?? "unknown", params, error);
}

/** Tells a network failure, which is worth a retry, from a refusal. */
export function isRecoverableError(error) {
    return RECOVERABLE_REASONS.includes(error.reason);
}

/**
 * Runs one request so that it never hangs: it fails at once without a network, and after `timeoutMs`
 * otherwise. `startRequest` receives an AbortSignal that the timeout sets. Rejects with a RequestError.
 */
export async function runRequest(startRequest, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
    if (!onlineManager.isOnline()) {
        throw new RequestError("offline");
    }
    const abortController = new AbortController();
    let timer;
    const timeout = new Promise((_, reject) => {
        timer = setTimeout(() => {
            abortController.abort();
            reject(new RequestError("timeout"));
        }, timeoutMs);
    });
    try {
        return await Promise.race([startRequest(abortController.signal), timeout]);
    } catch (error) {
        throw convertToRequestError(error);
    } finally {
        clearTimeout(timer);
    }
}
