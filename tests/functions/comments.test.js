import { buildComment } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { createPlayer } from "../../dev/seed/createPlayer.js";
import { commentsArea } from "../../functions/src/comments/index.js";
import { notificationsArea } from "../../functions/src/notifications/index.js";
import { createBoardWriters, readNotificationTypes, writeBlock } from "../support/board.js";
import { createBackend } from "../support/createBackend.js";
import { readCollection, readDocument, updateDocument } from "../support/documents.js";

const ERASURE_TIMEOUT_MS = 120_000;

const backend = createBackend();
const { writeWithTriggers } = backend;
const { postChallenge, postComment } = createBoardWriters(backend);

let author;
let commenter;
let challenge;

beforeEach(async () => {
    [author, commenter] = await Promise.all([createPlayer(), createPlayer()]);
    challenge = await postChallenge(author);
});

async function readCounts() {
    const { commentCount } = await readDocument(challenge.path);
    const { socialCount } = await readDocument(`users/${commenter.userId}`);
    return { commentCount, socialCount };
}

test("a comment counts and notifies once although its event repeats", async () => {
    const { redeliverEvent } = await postComment(commenter, challenge);

    await redeliverEvent();

    expect(await readCounts()).toEqual({ commentCount: 1, socialCount: 1 });
    expect(await readNotificationTypes(author)).toEqual(["commentAdded"]);
});

test("deleting a comment lowers both counts", async () => {
    const comment = await postComment(commenter, challenge);

    await writeWithTriggers(comment.path, (reference) => reference.delete());

    expect(await readCounts()).toEqual({ commentCount: 0, socialCount: 0 });
});

test("the author's answer notifies the commenter and not the author", async () => {
    await postComment(commenter, challenge);

    await postComment(author, challenge);

    expect(await readNotificationTypes(commenter)).toEqual(["commentAdded"]);
    expect(await readNotificationTypes(author)).toHaveLength(1);
});

test("the accepter is notified, unless the commenter is blocked", async () => {
    const accepter = await createPlayer();
    await updateDocument(challenge.path, { status: "accepted", acceptedById: accepter.userId });
    await postComment(commenter, challenge);

    await writeBlock(accepter, commenter);
    await postComment(commenter, challenge);

    expect(await readNotificationTypes(accepter)).toEqual(["commentAdded"]);
});

test("a push failure leaves the in-app notification", async () => {
    const pushService = { send: () => Promise.reject(new Error("The push service is unreachable.")) };

    await createBoardWriters(createBackend({ pushService })).postComment(commenter, challenge);

    expect(await readNotificationTypes(author)).toEqual(["commentAdded"]);
});

describe("comments on a post", () => {
    let post;

    beforeEach(async () => {
        const reference = await getFirestore()
            .collection("posts")
            .add({ authorId: author.userId, imageUrls: [], hidden: false, commentCount: 0 });
        post = { id: reference.id, path: reference.path };
        await postComment(commenter, post, { parentType: "post" });
    });

    test("are counted", async () => {
        expect(await readDocument(post.path)).toMatchObject({ commentCount: 1 });
    });

    test("are deleted with the post", async () => {
        await writeWithTriggers(post.path, (reference) => reference.delete());

        expect(await readCollection(`${post.path}/comments`)).toEqual([]);
    });
});

test(
    "erasure removes 2,000 comments and keeps the other players' comments counted",
    async () => {
        await postComment(author, challenge);
        const comment = buildComment({
            authorId: commenter.userId,
            parentType: "challenge",
            parentId: challenge.id,
            text: "Hi",
        });
        const batch = getFirestore().batch();
        for (let index = 0; index < 2000; index += 1) {
            batch.set(getFirestore().doc(`${challenge.path}/comments/${index}`), {
                ...comment,
                createdAt: Timestamp.now(),
            });
        }
        await batch.update(getFirestore().doc(challenge.path), { commentCount: 2001 }).commit();

        await commentsArea.eraseUserData(commenter.userId);

        expect(await readCollection(`${challenge.path}/comments`)).toMatchObject([
            { authorId: author.userId },
        ]);
        expect(await readDocument(challenge.path)).toMatchObject({ commentCount: 1 });
    },
    ERASURE_TIMEOUT_MS,
);

test("erasure removes the notifications that a user received and caused", async () => {
    await postComment(commenter, challenge);
    await postComment(author, challenge);

    await notificationsArea.eraseUserData(commenter.userId);

    expect(await readNotificationTypes(commenter)).toEqual([]);
    expect(await readNotificationTypes(author)).toEqual([]);
});
