import { getFirestore } from "firebase-admin/firestore";

const BATCH_SIZE = 400;

/** Deletes every document that a query matches, in batches. Subcollections are not deleted. */
export async function deleteQueryResults(query) {
    let snapshot;
    do {
        snapshot = await query.select().limit(BATCH_SIZE).get();
        const batch = getFirestore().batch();
        snapshot.docs.forEach((document) => batch.delete(document.ref));
        await batch.commit();
    } while (snapshot.size === BATCH_SIZE);
}
