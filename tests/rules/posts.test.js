import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { MAX_POST_BODY_LENGTH, MAX_POST_IMAGE_COUNT, MAX_POST_TITLE_LENGTH } from "@spinward/domain";
import {
    collection,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    query,
    serverTimestamp,
    setDoc,
    updateDoc,
    where,
} from "firebase/firestore";

import { buildPost } from "../support/posts.js";
import { buildImageDocuments, buildPlayerDocuments, setUpRules } from "../support/rules.js";

const OTHER_USER_URL = "https://media.example.com/other/a.jpg";
const DELETING_URL = "https://media.example.com/author/deleting.jpg";

const { getDatabaseAs, writeDocuments } = setUpRules();

function arrangePost({ post, account } = {}) {
    return writeDocuments({
        ...buildPlayerDocuments("author", { account }),
        ...buildPlayerDocuments("other"),
        ...buildPlayerDocuments("moderator", { account: { roles: ["moderator"] } }),
        ...buildImageDocuments("author", buildOwnUrls(MAX_POST_IMAGE_COUNT + 1)),
        ...buildImageDocuments("author", [DELETING_URL], "deleting"),
        ...buildImageDocuments("other", [OTHER_USER_URL]),
        "posts/p1": buildPost({ authorId: "author", ...post }),
    });
}

function getPostAs(userId) {
    return doc(getDatabaseAs(userId), "posts/p1");
}

function queryPostsAs(userId, ...constraints) {
    return getDocs(query(collection(getDatabaseAs(userId), "posts"), ...constraints));
}

function buildOwnUrls(count) {
    return Array.from({ length: count }, (_, index) => `https://media.example.com/author/${index}.jpg`);
}

describe("reading", () => {
    test("the feed needs a signed-in user and the hidden filter", async () => {
        await arrangePost();

        await assertSucceeds(queryPostsAs("other", where("hidden", "==", false)));
        await assertFails(queryPostsAs("other"));
        await assertFails(queryPostsAs(null, where("hidden", "==", false)));
    });

    test("only its author and moderators read a hidden post", async () => {
        await arrangePost({ post: { hidden: true } });

        await assertSucceeds(queryPostsAs("author", where("authorId", "==", "author")));
        await assertSucceeds(getDoc(getPostAs("moderator")));
        await assertFails(getDoc(getPostAs("other")));
    });
});

test("no client creates a post", async () => {
    await arrangePost({ account: { redDiamonds: 5, roles: ["official", "moderator"] } });
    const post = buildPost({ authorId: "author", createdAt: serverTimestamp() });

    await assertFails(setDoc(doc(getDatabaseAs("author"), "posts/p2"), post));
});

test("no client reads or writes an image record", async () => {
    await writeDocuments({ ...buildPlayerDocuments("author"), "images/i1": { ownerId: "author" } });
    const record = doc(getDatabaseAs("author"), "images/i1");

    await assertFails(getDoc(record));
    await assertFails(updateDoc(record, { status: "stored" }));
});

describe("editing", () => {
    test("the author edits every field at once, up to the domain's limits", async () => {
        await arrangePost();

        await assertSucceeds(
            updateDoc(getPostAs("author"), {
                category: "trade",
                city: "TW-KHH",
                title: "😈".repeat(MAX_POST_TITLE_LENGTH),
                body: "😈".repeat(MAX_POST_BODY_LENGTH),
                imageUrls: buildOwnUrls(MAX_POST_IMAGE_COUNT),
                sold: true,
                editedAt: serverTimestamp(),
            }),
        );
    });

    test.each([
        ["an empty title", { title: "" }],
        ["a title above the limit", { title: "a".repeat(MAX_POST_TITLE_LENGTH + 1) }],
        ["a body above the limit", { body: "a".repeat(MAX_POST_BODY_LENGTH + 1) }],
        ["a tenth image", { imageUrls: buildOwnUrls(MAX_POST_IMAGE_COUNT + 1) }],
        ["another user's image", { imageUrls: [...buildOwnUrls(8), OTHER_USER_URL] }],
        ["a path out of the own prefix", { imageUrls: ["https://media.example.com/author/../other/0.jpg"] }],
        ["an image on another host", { imageUrls: ["https://other.example.com/author/0.jpg"] }],
        ["a deleted image", { imageUrls: ["https://media.example.com/author/deleted.jpg"] }],
        ["an image whose deletion has begun", { imageUrls: [DELETING_URL] }],
        ["a move into the official category", { category: "official" }],
        ["an unknown city", { city: "Taipei" }],
        ["sold outside buy and sell", { sold: true }],
        ["authorId", { authorId: "other" }],
        ["commentCount", { commentCount: 99 }],
        ["createdAt", { createdAt: serverTimestamp() }],
        ["a chosen editedAt", { editedAt: new Date(0) }],
    ])("the author cannot write %s", async (description, changes) => {
        await arrangePost();

        await assertFails(updateDoc(getPostAs("author"), changes));
    });

    test("the official role moves a post into the official category", async () => {
        await arrangePost({ account: { roles: ["official"] } });

        await assertSucceeds(updateDoc(getPostAs("author"), { category: "official" }));
    });

    test.each(["author", "moderator"])("the %s cannot unhide a post directly", async (userId) => {
        await arrangePost({ post: { hidden: true } });

        await assertFails(updateDoc(getPostAs(userId), { hidden: false }));
    });

    test.each(["other", "moderator", null])("user %s can neither edit nor delete it", async (userId) => {
        await arrangePost();

        await assertFails(updateDoc(getPostAs(userId), { title: "Changed" }));
        await assertFails(deleteDoc(getPostAs(userId)));
    });

    test("a suspended author cannot edit", async () => {
        await arrangePost({ account: { suspendedAt: new Date() } });

        await assertFails(updateDoc(getPostAs("author"), { title: "Changed" }));
    });
});

test("the author deletes a post", async () => {
    await arrangePost();

    await assertSucceeds(deleteDoc(getPostAs("author")));
});
