import { randomUUID } from "node:crypto";

import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { createChallenge, createComment } from "../../dev/seed/createChallenge.js";
import { readCollection } from "./documents.js";

export async function readNotificationTypes({ userId }) {
    return (await readCollection(`users/${userId}/notifications`)).map(({ type }) => type).sort();
}

export async function writeBlock(blocker, blockedPlayer) {
    await getFirestore()
        .doc(`users/${blocker.userId}/blockedUsers/${blockedPlayer.userId}`)
        .set({ createdAt: Timestamp.now() });
}

/** Returns writers that also run the triggers of a `createBackend()`. Each returns `{ id, path, redeliverEvent }`. */
export function createBoardWriters({ writeWithTriggers }) {
    async function writeDocument(collectionPath, createDocument, fields) {
        const id = randomUUID();
        const path = `${collectionPath}/${id}`;
        return { id, path, ...(await writeWithTriggers(path, () => createDocument({ id, ...fields }))) };
    }
    return {
        postChallenge: (author, fields) =>
            writeDocument("challenges", createChallenge, { authorId: author.userId, ...fields }),
        postComment: (author, parent, fields) =>
            writeDocument(`${parent.path}/comments`, createComment, {
                authorId: author.userId,
                parentId: parent.id,
                ...fields,
            }),
    };
}
