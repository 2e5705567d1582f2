import { randomUUID } from "node:crypto";

import { parseSnapshot } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { getAccountReference } from "../core/references.js";
import { createRefusal } from "../core/refusals.js";
import { sendNotification } from "../notifications/sendNotification.js";
import { getReportsCollection } from "./references.js";
import { buildAuthorNotification, getTargetReference, TARGET_TYPES } from "./targets.js";

// Each step below writes in the transaction, and returns the notifications that the change causes.

function hideContent(transaction, report, content) {
    if (!content || content.deletedAt || content.hidden) {
        return [];
    }
    const redactedFields = TARGET_TYPES[report.targetType].getRedactedFields?.(content);
    transaction.update(getTargetReference(report), redactedFields ?? { hidden: true });
    return [buildAuthorNotification(report, redactedFields ? "Redacted" : "Hidden")];
}

function restoreContent(transaction, report, content) {
    if (!content?.hidden) {
        return [];
    }
    transaction.update(getTargetReference(report), { hidden: false });
    return [buildAuthorNotification(report, "Restored")];
}

/** Suspends from `suspendedAt`, or lifts the suspension when it is null. */
function setSuspension(transaction, userId, account, suspendedAt) {
    if (!account || Boolean(account.suspendedAt) === Boolean(suspendedAt)) {
        return [];
    }
    transaction.update(getAccountReference(userId), { suspendedAt });
    const type = suspendedAt ? "accountSuspended" : "accountReinstated";
    return [{ userId, type, targetType: "user", targetId: userId }];
}

async function applyDecision(transaction, { reportId, action, moderatorId, decidedAt }) {
    const reportReference = getReportsCollection().doc(reportId);
    const report = parseSnapshot(await transaction.get(reportReference));
    if (!report) {
        throw createRefusal("report-resolved", `No report has ID "${reportId}".`);
    }
    const [content, account] = (
        await transaction.getAll(getTargetReference(report), getAccountReference(report.authorId))
    ).map(parseSnapshot);
    if (action === "suspend" && account?.roles.includes("moderator")) {
        throw createRefusal("suspend-moderator", "The author is a moderator.");
    }
    const notifications = [];
    let status = "closed";
    if (action === "restore") {
        notifications.push(...restoreContent(transaction, report, content));
    } else if (action === "dismiss") {
        status = content?.hidden ? "hidden" : "closed";
    } else {
        const isRestorable = content !== null && "hidden" in content;
        status = isRestorable ? "hidden" : "closed";
        // A redaction cannot be undone, so a repeated request must not redact the author's new text.
        if (isRestorable || report.status === "open") {
            notifications.push(...hideContent(transaction, report, content));
        }
    }
    if (action === "suspend") {
        notifications.push(...setSuspension(transaction, report.authorId, account, decidedAt));
    }
    transaction.update(reportReference, { status, action, moderatorId, updatedAt: decidedAt });
    return notifications;
}

async function commitAndNotify(services, applyChange) {
    for (const notification of await getFirestore().runTransaction(applyChange)) {
        await sendNotification(services, { ...notification, id: randomUUID() });
    }
}

export function resolveReport({ data, userId, now }, services) {
    const decision = { ...data, moderatorId: userId, decidedAt: Timestamp.fromMillis(now) };
    return commitAndNotify(services, (transaction) => applyDecision(transaction, decision));
}

export function liftSuspension({ data: { userId } }, services) {
    return commitAndNotify(services, async (transaction) => {
        const account = parseSnapshot(await transaction.get(getAccountReference(userId)));
        return setSuspension(transaction, userId, account, null);
    });
}
