import { getFirestore } from "firebase-admin/firestore";

/** Returns the data of the document at `path`, or undefined when it does not exist. */
export async function readDocument(path) {
    return (await getFirestore().doc(path).get()).data();
}

/** Returns `{ id, ...data }` for every document of the collection at `path`. */
export async function readCollection(path) {
    const snapshot = await getFirestore().collection(path).get();
    return snapshot.docs.map((document) => ({ id: document.id, ...document.data() }));
}

export async function updateDocument(path, changes) {
    await getFirestore().doc(path).update(changes);
}
