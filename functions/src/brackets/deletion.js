import { getFirestore } from "firebase-admin/firestore";

import { deleteQueryResults } from "../core/deleteQueryResults.js";
import { getEditGrantsCollection, getPasswordReference, getResultsCollection } from "./references.js";

const BATCH_SIZE = 400;

/** Deletes a bracket's results, password hash and grants. */
export async function deleteBracketContent(shareSlug) {
    await Promise.all([
        deleteQueryResults(getResultsCollection(shareSlug)),
        deleteQueryResults(getEditGrantsCollection().where("bracketId", "==", shareSlug)),
        getPasswordReference(shareSlug).delete(),
    ]);
}

async function removeResultAuthor(userId) {
    const query = getFirestore().collectionGroup("results").where("authorId", "==", userId);
    let snapshot;
    do {
        snapshot = await query.select().limit(BATCH_SIZE).get();
        const batch = getFirestore().batch();
        snapshot.docs.forEach((result) => batch.update(result.ref, { authorId: null }));
        await batch.commit();
    } while (snapshot.size === BATCH_SIZE);
}

/** Deletes the user's brackets and grants. Results in other users' brackets stay, without an author. */
export async function eraseUserData(userId) {
    const ownBrackets = await getFirestore()
        .collection("brackets")
        .where("ownerId", "==", userId)
        .select()
        .get();
    for (const bracket of ownBrackets.docs) {
        await deleteBracketContent(bracket.id);
        await bracket.ref.delete();
    }
    await deleteQueryResults(getEditGrantsCollection().where("userId", "==", userId));
    await removeResultAuthor(userId);
}
