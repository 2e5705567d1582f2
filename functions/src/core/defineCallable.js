import { parseSnapshot, REGION } from "@spinward/domain";
import { HttpsError, onCall } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";

import { getAccountReference } from "./references.js";
import { createProfileRequiredRefusal, createRefusal } from "./refusals.js";

function parseRequestData(schema, requestData) {
    const result = schema.safeParse(requestData ?? {});
    if (result.success) {
        return result.data;
    }
    const [issue] = result.error.issues;
    const field = issue.path.join(".");
    // A reason code starts in lower case, and zod's own messages with a capital.
    const reason = /^[a-z]/.test(issue.message) ? issue.message : "invalid-request";
    throw new HttpsError("invalid-argument", `Field "${field}" is invalid: ${issue.message}`, {
        reason,
        field,
    });
}

/** Checks the caller against the access level, and returns the caller's account where the level needs one. */
async function authorizeCaller(access, auth) {
    if (access !== "public" && !auth) {
        throw new HttpsError("unauthenticated", "The request has no ID token.", { reason: "signed-out" });
    }
    if (access === "public" || access === "signedIn") {
        return null;
    }
    const account = parseSnapshot(await getAccountReference(auth.uid).get());
    if (!account) {
        throw createProfileRequiredRefusal();
    }
    if (access === "active" && account.suspendedAt) {
        throw createRefusal("account-suspended", "The caller's account is suspended.");
    }
    return account;
}

/**
 * Defines a callable that authorises the caller, validates the payload and adds `serverTime` to the result.
 *
 * @param {object} definition `schema`, `access` and any further `onCall` option, such as `secrets`.
 *   `access` is "active" (default: a profile that is not suspended), "profile" (suspended too),
 *   "signedIn" (no profile needed) or "public".
 * @param {Function} handleRequest Receives `{ data, userId, account, token, now }`.
 */
export function defineCallable({ schema, access = "active", ...options }, handleRequest) {
    return onCall({ region: REGION, ...options }, async ({ auth, data: requestData }) => {
        try {
            const account = await authorizeCaller(access, auth);
            const data = parseRequestData(schema, requestData);
            const request = { data, userId: auth?.uid, account, token: auth?.token, now: Date.now() };
            return { ...(await handleRequest(request)), serverTime: Date.now() };
        } catch (error) {
            if (error instanceof HttpsError) {
                logger.info("Request refused", { code: error.code, reason: error.details?.reason });
            }
            throw error;
        }
    });
}
