import { HOUR_MS, parseSnapshot } from "@spinward/domain";
import { FieldValue, getFirestore, Timestamp } from "firebase-admin/firestore";

import { consumeRateLimit } from "../core/rateLimits.js";
import { createRefusal } from "../core/refusals.js";
import { buildEvidence, getReportReference, getTargetReference } from "./targets.js";

const REPORT_LIMIT = { name: "report", maxCount: 30, windowMs: HOUR_MS };

/** Files `userId`'s report on a target. A reporter counts once until the target's text or images change. */
export function fileReport({ userId, reason, now, ...target }) {
    const reportReference = getReportReference(target);
    return getFirestore().runTransaction(async (transaction) => {
        const [content, report] = (await transaction.getAll(getTargetReference(target), reportReference)).map(
            parseSnapshot,
        );
        if (!content || content.deletedAt) {
            throw createRefusal(
                "report-target-removed",
                `No ${target.targetType} has ID "${target.targetId}".`,
            );
        }
        const evidence = buildEvidence(target, content);
        if (evidence.authorId === userId) {
            throw createRefusal("report-own-content", "The caller is the target's author.");
        }
        const isRepeated =
            report?.reporterIds.includes(userId) &&
            report.text === evidence.text &&
            String(report.imageUrls) === String(evidence.imageUrls);
        if (isRepeated || content.hidden) {
            return;
        }
        const fields = {
            // An open report keeps its first evidence, so an edit cannot replace what was reported.
            ...(report?.status !== "open" && {
                ...evidence,
                status: "open",
                updatedAt: Timestamp.fromMillis(now),
            }),
            reasons: FieldValue.arrayUnion(reason),
            reporterIds: FieldValue.arrayUnion(userId),
        };
        transaction.set(reportReference, fields, { merge: true });
    });
}

export async function submitReport({ data, userId, now }) {
    await consumeRateLimit(userId, REPORT_LIMIT, now);
    await fileReport({ ...data, userId, now });
}
