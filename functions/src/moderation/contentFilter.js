import { containsAbusiveWords, parseSnapshot } from "@spinward/domain";
import { FieldValue, getFirestore, Timestamp } from "firebase-admin/firestore";

import { sendNotification } from "../notifications/sendNotification.js";
import {
    buildAuthorNotification,
    buildEvidence,
    getReportReference,
    getTargetText,
    TARGET_TYPES,
} from "./targets.js";

/**
 * Hides a challenge, post or comment to which `event` wrote abusive words, and files it in the moderators'
 * queue, where it can be restored. Returns whether the written text was abusive.
 */
export async function hideAbusiveContent(services, target, event) {
    const { before, after } = event.data;
    const text = getTargetText(target.targetType, after.data());
    const isUnchanged = before.exists && getTargetText(target.targetType, before.data()) === text;
    if (isUnchanged || !containsAbusiveWords(text)) {
        return false;
    }
    const evidence = buildEvidence(target, parseSnapshot(after));
    const reportReference = getReportReference(target);
    await getFirestore().runTransaction(async (transaction) => {
        const [content, report] = await transaction.getAll(after.ref, reportReference);
        // A repeated event must not overrule a moderator who has restored the content since.
        if (content.exists && report.get("filterEventId") !== event.id) {
            transaction.update(after.ref, { hidden: true });
            const fields = {
                ...evidence,
                status: "hidden",
                filterEventId: event.id,
                reasons: FieldValue.arrayUnion("filter"),
                reporterIds: report.get("reporterIds") ?? [],
                updatedAt: Timestamp.now(),
            };
            transaction.set(reportReference, fields, { merge: true });
        }
    });
    await sendNotification(services, { ...buildAuthorNotification(evidence, "Hidden"), id: event.id });
    return true;
}

/** Profiles, tournaments and brackets cannot be hidden, so an abusive edit returns to the previous text. */
export async function revertAbusiveEdit(targetType, { before, after }) {
    const isAbusive = (snapshot, field) => containsAbusiveWords(String(snapshot.get(field) ?? ""));
    const abusiveFields = TARGET_TYPES[targetType].textFields.filter(
        (field) =>
            typeof after.get(field) === "string" &&
            after.get(field) !== before.get(field) &&
            isAbusive(after, field) &&
            !isAbusive(before, field),
    );
    if (abusiveFields.length === 0) {
        return;
    }
    await getFirestore().runTransaction(async (transaction) => {
        const current = await transaction.get(after.ref);
        for (const field of abusiveFields.filter((name) => isAbusive(current, name))) {
            transaction.update(after.ref, { [field]: before.get(field) });
        }
    });
}
