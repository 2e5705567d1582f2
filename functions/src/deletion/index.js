import { accountDeletionSchema, MINUTE_MS, parseSnapshot } from "@spinward/domain";
import { Timestamp } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import { defineCallable } from "../core/defineCallable.js";
import { eraseUser } from "./eraseUser.js";
import { getPendingDeletions, requestDeletion } from "./requestDeletion.js";

const DELETION_TIMEOUT_SECONDS = 300;
// Longer than a callable's default timeout, so every request that began before the tombstone has ended.
const SECOND_PASS_DELAY_MS = 2 * MINUTE_MS;

function logErasureErrors(errors) {
    if (errors.length > 0) {
        logger.error("Account deletion is incomplete and will be retried", {
            causes: errors.map((error) => error.message),
        });
    }
}

/** The tombstone makes the deletion final, so the call succeeds even when a later step has to be retried. */
async function deleteAccount({ userId, now }, services) {
    const deletion = await requestDeletion(userId, now);
    if (deletion) {
        logErasureErrors(await eraseUser(deletion, now, services));
    }
}

/**
 * Erases each deleted user a second time. That completes an interrupted deletion, and removes what a request
 * or trigger in flight wrote after the first pass.
 */
async function completePendingDeletions(now, services) {
    const pendingDeletions = await getPendingDeletions()
        .where("requestedAt", "<=", Timestamp.fromMillis(now - SECOND_PASS_DELAY_MS))
        .get();
    for (const snapshot of pendingDeletions.docs) {
        const errors = await eraseUser(parseSnapshot(snapshot), now, services);
        logErasureErrors(errors);
        if (errors.length === 0) {
            await snapshot.ref.delete();
        }
    }
}

export const deletionArea = {
    createFunctions: (services) => ({
        deleteAccount: defineCallable(
            {
                schema: accountDeletionSchema,
                access: "signedIn",
                timeoutSeconds: DELETION_TIMEOUT_SECONDS,
                secrets: [...services.secrets.media, ...services.secrets.identity],
            },
            (request) => deleteAccount(request, services),
        ),
    }),

    runCleanup: completePendingDeletions,
};
