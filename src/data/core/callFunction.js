import { httpsCallable } from "firebase/functions";

import { runRequest } from "./requestErrors.js";
import { recordServerTime } from "./serverTime.js";

/** Calls a Cloud Function and returns its result. `options` may set `timeoutMs`. Rejects with a RequestError. */
export async function callFunction(firebase, functionName, payload = {}, options = {}) {
    const requestTime = Date.now();
    const response = await runRequest(
        () => httpsCallable(firebase.functions, functionName)(payload),
        options,
    );
    recordServerTime(response.data.serverTime, requestTime);
    return response.data;
}
