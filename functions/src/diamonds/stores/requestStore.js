import { SECOND_MS } from "@spinward/domain";

import { createRefusal } from "../../core/refusals.js";

const STORE_TIMEOUT_MS = 10 * SECOND_MS;

/** Calls `fetch` with a timeout. A network failure is refused as "store-unreachable", which the app retries. */
export async function requestStore(url, options) {
    try {
        return await fetch(url, { ...options, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
    } catch (error) {
        throw createRefusal("store-unreachable", `Request to ${new URL(url).host} failed: ${error.message}`);
    }
}

/** Builds the refusal for a failed response. `invalidStatuses` are those that mean "no such purchase". */
export function createStoreRefusal({ status, url }, invalidStatuses = []) {
    const message = `${new URL(url).host} responded with status ${status}.`;
    if (invalidStatuses.includes(status)) {
        return createRefusal("receipt-invalid", message);
    }
    // Any other client error is the operator's: a wrong key or a missing permission.
    const isTemporary = status === 429 || status >= 500;
    return createRefusal(isTemporary ? "store-unreachable" : "store-unavailable", message);
}
