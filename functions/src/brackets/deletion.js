import { getFirestore } from "firebase-admin/firestore";

import { deleteQueryResults } from "../core/deleteQueryResults.js";
import { updateQueryResults } from "../core/updateQueryResults.js";
import { getEditGrantsCollection, getPasswordReference, getResultsCollection } from "./references.js";

/** Deletes a bracket's results, password hash and grants. */
export async function deleteBracketContent(shareSlug) {
    await Promise.all([
        deleteQueryResults(getResultsCollection(shareSlug)),
        deleteQueryResults(getEditGrantsCollection().where("bracketId", "==", shareSlug)),
        getPasswordReference(shareSlug).delete(),
    ]);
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
    await updateQueryResults(getFirestore().collectionGroup("results").where("authorId", "==", userId), {
        authorId: null,
    });
}
