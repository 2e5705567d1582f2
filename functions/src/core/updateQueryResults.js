import { getFirestore } from "firebase-admin/firestore";

const BATCH_SIZE = 200;

/** Sets `fields` on every document that `query` matches, in batches. The fields must take it out of the query. */
export async function updateQueryResults(query, fields) {
    let updatedCount;
    do {
        updatedCount = await getFirestore().runTransaction(async (transaction) => {
            const snapshot = await transaction.get(query.select().limit(BATCH_SIZE));
            snapshot.docs.forEach((document) => transaction.update(document.ref, fields));
            return snapshot.size;
        });
    } while (updatedCount === BATCH_SIZE);
}
