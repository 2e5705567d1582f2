import { parseSnapshot } from "@spinward/domain";
import { FieldPath, getFirestore, Timestamp } from "firebase-admin/firestore";

import { getAccountReference } from "../core/references.js";
import { getReportsCollection } from "./references.js";

const PAGE_SIZE = 20;

/** Open reports come oldest first, so that none waits long; hidden content comes newest first. */
async function listReports(status, cursor) {
    const direction = status === "open" ? "asc" : "desc";
    const query = getReportsCollection()
        .where("status", "==", status)
        .orderBy("updatedAt", direction)
        .orderBy(FieldPath.documentId(), direction)
        .limit(PAGE_SIZE);
    const { docs } = await (
        cursor ? query.startAfter(Timestamp.fromMillis(cursor.time), cursor.id) : query
    ).get();
    return docs.map(parseSnapshot).map(({ reporterIds, updatedAt, ...report }) => ({
        ...report,
        reporterCount: reporterIds.length,
        time: updatedAt,
    }));
}

async function listSuspensions(cursor) {
    const query = getFirestore()
        .collectionGroup("private")
        .where("suspendedAt", ">", Timestamp.fromMillis(0))
        .orderBy("suspendedAt", "desc")
        .orderBy(FieldPath.documentId(), "desc")
        .limit(PAGE_SIZE);
    const { docs } = await (
        cursor ? query.startAfter(Timestamp.fromMillis(cursor.time), getAccountReference(cursor.id)) : query
    ).get();
    return docs.map((account) => ({
        id: account.ref.parent.parent.id,
        time: account.get("suspendedAt").toMillis(),
    }));
}

export async function listModerationQueue({ data: { view, cursor } }) {
    const rows = await (view === "suspended" ? listSuspensions(cursor) : listReports(view, cursor));
    const lastRow = rows[PAGE_SIZE - 1];
    return { rows, nextCursor: lastRow ? { time: lastRow.time, id: lastRow.id } : null };
}
