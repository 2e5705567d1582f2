import {
    liftSuspensionRequestSchema,
    listModerationQueueRequestSchema,
    REGION,
    resolveReportRequestSchema,
    submitReportRequestSchema,
} from "@spinward/domain";
import { FieldValue } from "firebase-admin/firestore";
import { onDocumentUpdated } from "firebase-functions/firestore";

import { defineCallable } from "../core/defineCallable.js";
import { deleteQueryResults } from "../core/deleteQueryResults.js";
import { updateQueryResults } from "../core/updateQueryResults.js";
import { hideAbusiveContent, revertAbusiveEdit } from "./contentFilter.js";
import { liftSuspension, resolveReport } from "./decisions.js";
import { defineModeratorCallable } from "./defineModeratorCallable.js";
import { listModerationQueue } from "./listModerationQueue.js";
import { getBlocksCollection, getReportsCollection } from "./references.js";
import { submitReport } from "./submitReport.js";
import { TARGET_TYPES } from "./targets.js";

function defineEditTrigger(targetType, handleEvent) {
    const document = `${TARGET_TYPES[targetType].collection}/{targetId}`;
    return onDocumentUpdated({ document, region: REGION, retry: true }, handleEvent);
}

function defineRevertTrigger(targetType) {
    return defineEditTrigger(targetType, (event) => revertAbusiveEdit(targetType, event.data));
}

/** Reports that the user filed stay in the queue, without the user's ID. */
async function eraseUserModerationData(userId) {
    await deleteQueryResults(getBlocksCollection(userId));
    await deleteQueryResults(getReportsCollection().where("authorId", "==", userId));
    await updateQueryResults(getReportsCollection().where("reporterIds", "array-contains", userId), {
        reporterIds: FieldValue.arrayRemove(userId),
    });
}

export const moderationArea = {
    createFunctions: (services) => ({
        submitReport: defineCallable({ schema: submitReportRequestSchema }, submitReport),
        listModerationQueue: defineModeratorCallable(listModerationQueueRequestSchema, listModerationQueue),
        resolveReport: defineModeratorCallable(resolveReportRequestSchema, (request) =>
            resolveReport(request, services),
        ),
        liftSuspension: defineModeratorCallable(liftSuspensionRequestSchema, (request) =>
            liftSuspension(request, services),
        ),
        filterPostEdit: defineEditTrigger("post", (event) =>
            hideAbusiveContent(services, { targetType: "post", targetId: event.params.targetId }, event),
        ),
        filterProfileEdit: defineRevertTrigger("user"),
        filterTournamentEdit: defineRevertTrigger("tournament"),
        filterBracketEdit: defineRevertTrigger("bracket"),
    }),
    eraseUserData: eraseUserModerationData,
};
