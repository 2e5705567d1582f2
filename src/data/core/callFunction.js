import { httpsCallable } from "firebase/functions";

import { runRequest } from "./requestErrors.js";
import { recordServerTime } from "./serverTime.js";

/** Calls a Cloud Function and returns its result. `options` may set `timeoutMs`. Rejects with a RequestError. */
export async function callFunction(firebase, functionName, payload = {}, options = {}) {
    const response = await runRequest(
        () => httpsCallable(firebase.functions, functionName)(payload),
        options,
    );
    recordServerTime(response.data.serverTime);
    return response.data;
}
