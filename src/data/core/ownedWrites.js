import { doc, runTransaction } from "firebase/firestore";

import { RequestError, runRequest } from "./requestErrors.js";

const TRANSACTION_OPTIONS = { maxAttempts: 3 };

/**
 * Writes one document in a transaction, which fails offline. A plain write would wait in the SDK's queue,
 * be lost on restart, or be sent long after the user was told that it failed.
 */
function writeDocument(firebase, path, applyWrite) {
    const reference = doc(firebase.firestore, path);
    return runRequest((signal) =>
        runTransaction(
            firebase.firestore,
            async (transaction) => {
                const snapshot = await transaction.get(reference);
                if (signal.aborted) {
                    throw new RequestError("timeout");
                }
                return applyWrite(transaction, snapshot);
            },
            TRANSACTION_OPTIONS,
        ),
    );
}

/** Creates a document under a client-generated ID. Resolves to false, without writing, if it exists already. */
export function createOwnedDocument(firebase, path, fields) {
    return writeDocument(firebase, path, (transaction, snapshot) => {
        if (!snapshot.exists()) {
            transaction.set(snapshot.ref, fields);
        }
        return !snapshot.exists();
    });
}

export function updateOwnedDocument(firebase, path, fields) {
    return writeDocument(firebase, path, (transaction, snapshot) => {
        if (!snapshot.exists()) {
            throw new RequestError("not-found");
        }
        transaction.update(snapshot.ref, fields);
    });
}

/** Deletes a document. One that is already gone counts as success. */
export function deleteOwnedDocument(firebase, path) {
    return writeDocument(firebase, path, (transaction, snapshot) => {
        if (snapshot.exists()) {
            transaction.delete(snapshot.ref);
        }
    });
}
