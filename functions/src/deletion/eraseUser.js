import { DAY_MS } from "@spinward/domain";
import { getAuth } from "firebase-admin/auth";

import { queryProviderLinks, revokeProviderLinks } from "../accounts/providerLinks.js";
import { deleteQueryResults } from "../core/deleteQueryResults.js";
import { recountSocialScore } from "../core/recountSocialScore.js";
import { DATA_AREAS } from "../dataAreas.js";

// A provider that fails for this long must not keep the user's link in the database.
const REVOCATION_RETRY_PERIOD_MS = 7 * DAY_MS;

function ignoreMissingAuthUser(error) {
    if (error.code !== "auth/user-not-found") {
        throw error;
    }
}

/**
 * Erases everything of a user whose profile is a tombstone. Every step can repeat, and one failure does
 * not stop the other steps.
 *
 * @param {object} deletion The pending deletion: `{ id, requestedAt, inviterId }`.
 * @returns {Promise<Error[]>} The errors of the steps that failed.
 */
export async function eraseUser({ id: userId, requestedAt, inviterId }, now, services) {
    const steps = [
        () => getAuth().updateUser(userId, { disabled: true }).catch(ignoreMissingAuthUser),
        ...DATA_AREAS.map((area) => () => area.eraseUserData?.(userId, services)),
        () => inviterId && recountSocialScore(inviterId),
        () =>
            now - requestedAt < REVOCATION_RETRY_PERIOD_MS
                ? revokeProviderLinks(userId, services)
                : deleteQueryResults(queryProviderLinks(userId)),
        () => getAuth().deleteUser(userId).catch(ignoreMissingAuthUser),
    ];
    const errors = [];
    for (const runStep of steps) {
        try {
            await runStep();
        } catch (error) {
            errors.push(error);
        }
    }
    return errors;
}
