import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { buildComment, COMMENT_MAX_LENGTH, DAY_MS } from "@spinward/domain";
import {
    collection,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    query,
    serverTimestamp,
    setDoc,
    Timestamp,
    updateDoc,
    where,
} from "firebase/firestore";

import { buildPlayerDocuments, setUpRules } from "../support/rules.js";

const { getDatabaseAs, writeDocuments } = setUpRules();

const COMMENT = buildComment({
    authorId: "commenter",
    parentType: "challenge",
    parentId: "visible",
    text: "Hi",
});
const COMMENTS_PATH = "challenges/visible/comments";

function getCommentAs(userId, id) {
    return doc(getDatabaseAs(userId), COMMENTS_PATH, id);
}

function createCommentAs(userId, fields, parentPath = "challenges/visible") {
    return setDoc(doc(getDatabaseAs(userId), parentPath, "comments/new"), {
        ...COMMENT,
        authorId: userId,
        createdAt: serverTimestamp(),
        ...fields,
    });
}

function listCommentsAs(userId, path = COMMENTS_PATH) {
    return getDocs(query(collection(getDatabaseAs(userId), path), where("hidden", "==", false)));
}

beforeEach(() =>
    writeDocuments({
        ...buildPlayerDocuments("owner"),
        ...buildPlayerDocuments("commenter"),
        ...buildPlayerDocuments("blocked"),
        ...buildPlayerDocuments("suspended", { account: { suspendedAt: Timestamp.now() } }),
        ...buildPlayerDocuments("limited", {
            account: { writeBlockedUntil: Timestamp.fromMillis(Date.now() + DAY_MS) },
        }),
        "users/owner/blockedUsers/blocked": { createdAt: Timestamp.now() },
        "challenges/visible": { authorId: "owner", hidden: false },
        "challenges/hidden": { authorId: "owner", hidden: true },
        "posts/visible": { authorId: "owner", hidden: false },
        [`${COMMENTS_PATH}/visible`]: COMMENT,
        [`${COMMENTS_PATH}/hidden`]: { ...COMMENT, hidden: true },
    }),
);

test("a player can comment on a challenge and on a post, up to the domain's limit", async () => {
    const text = "😈".repeat(COMMENT_MAX_LENGTH);

    await assertSucceeds(createCommentAs("commenter", { text }));
    await assertSucceeds(createCommentAs("commenter", { text, parentType: "post" }, "posts/visible"));
});

test.each([
    ["empty text", { text: "" }],
    ["text past the limit", { text: "a".repeat(COMMENT_MAX_LENGTH + 1) }],
    ["another author", { authorId: "owner" }],
    ["another parent type", { parentType: "post" }],
    ["another parent ID", { parentId: "hidden" }],
    ["the hidden flag", { hidden: true }],
    ["its own creation time", { createdAt: Timestamp.fromMillis(0) }],
])("a comment cannot have %s", async (_description, fields) => {
    await assertFails(createCommentAs("commenter", fields));
});

test.each(["blocked", "suspended", "limited", "deleted", null])(
    "the user %s cannot comment",
    async (userId) => {
        await assertFails(createCommentAs(userId));
    },
);

test.each(["hidden", "missing"])("a %s parent takes no comments", async (parentId) => {
    await assertFails(createCommentAs("commenter", { parentId }, `challenges/${parentId}`));
});

test("only the commenter can delete a comment", async () => {
    await assertFails(deleteDoc(getCommentAs("owner", "visible")));
    await assertFails(deleteDoc(getCommentAs(null, "visible")));
    await assertSucceeds(deleteDoc(getCommentAs("commenter", "visible")));
});

test("the commenter can neither edit nor unhide a comment", async () => {
    await assertFails(updateDoc(getCommentAs("commenter", "visible"), { text: "Edited" }));
    await assertFails(updateDoc(getCommentAs("commenter", "hidden"), { hidden: false }));
});

test("a hidden comment is readable by its author and not by the parent's", async () => {
    await assertSucceeds(getDoc(getCommentAs("commenter", "hidden")));
    await assertFails(getDoc(getCommentAs("owner", "hidden")));
});

test("a thread is readable exactly when its parent is", async () => {
    await assertSucceeds(listCommentsAs("commenter"));
    await assertSucceeds(listCommentsAs("owner", "challenges/hidden/comments"));
    await assertFails(listCommentsAs("commenter", "challenges/hidden/comments"));
    await assertFails(listCommentsAs(null));
});
