import { randomUUID } from "node:crypto";

import { createPlayer } from "../../dev/seed/createPlayer.js";
import { postsArea } from "../../functions/src/posts/index.js";
import { createBackend } from "../support/createBackend.js";
import { readCollection, readDocument, updateDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";
import { uploadTestImage } from "../support/images.js";
import { createPost } from "../support/posts.js";

const { callAs } = createBackend();

function publishPost(player, fields) {
    return callAs(player, "publishPost", {
        requestId: randomUUID(),
        category: "mods",
        city: "TW-TPE",
        title: "Low tip test",
        body: "",
        imageUrls: [],
        ...fields,
    });
}

async function readOutcome({ userId }) {
    const posts = await readCollection("posts");
    const ledgerEntries = (await readCollection("diamondLedger")).filter((entry) => entry.userId === userId);
    return {
        postCount: posts.filter((post) => post.authorId === userId).length,
        balance: (await readDocument(`users/${userId}/private/account`)).redDiamonds,
        ledgerSum: ledgerEntries.reduce((sum, entry) => sum + entry.delta, 0),
    };
}

test("publishing stores the normalised post and costs 1 diamond", async () => {
    const author = await createPlayer({ redDiamonds: 3 });
    const imageUrls = [await uploadTestImage(callAs, author)];

    const { postId } = await publishPost(author, { title: " 低軸\n測試 ", body: "a\r\nb", imageUrls });

    expect(await readDocument(`posts/${postId}`)).toMatchObject({
        authorId: author.userId,
        title: "低軸 測試",
        body: "a\nb",
        imageUrls,
    });
    expect(await readOutcome(author)).toEqual({ postCount: 1, balance: 2, ledgerSum: 2 });
});

test("a request cannot set server fields", async () => {
    const author = await createPlayer({ redDiamonds: 1 });

    const { postId } = await publishPost(author, { authorId: "other", commentCount: 99, pinned: true });

    const post = await readDocument(`posts/${postId}`);
    expect(post).toMatchObject({ authorId: author.userId, commentCount: 0, hidden: false, sold: false });
    expect(post).not.toHaveProperty("pinned");
});

test("a retry after the last diamond was spent returns the same post", async () => {
    const author = await createPlayer({ redDiamonds: 1 });

    const first = await publishPost(author, { requestId: "r1" });
    const second = await publishPost(author, { requestId: "r1" });

    expect(second).toMatchObject({ postId: first.postId, isRepeated: true });
    expect(await readOutcome(author)).toEqual({ postCount: 1, balance: 0, ledgerSum: 0 });
});

test("without diamonds no post is created", async () => {
    const author = await createPlayer();

    await expectRefusal(publishPost(author), "insufficient-diamonds");

    expect(await readOutcome(author)).toEqual({ postCount: 0, balance: 0, ledgerSum: 0 });
});

test.each([
    ["official-role-required", { category: "official" }],
    ["text-too-long:50", { title: "陀".repeat(51) }],
    ["text-abusive", { body: "fuck you" }],
    ["too-many-images:9", { imageUrls: Array(10).fill("https://media.example.com/user/a.jpg") }],
    ["image-not-owned", { imageUrls: ["https://media.example.com/user/a.jpg"] }],
])("a post refused as %s costs nothing", async (expectedReason, fields) => {
    const author = await createPlayer({ redDiamonds: 1 });

    await expectRefusal(publishPost(author, fields), expectedReason);

    expect(await readOutcome(author)).toEqual({ postCount: 0, balance: 1, ledgerSum: 1 });
});

test("the official role can post in the official category", async () => {
    const author = await createPlayer({ redDiamonds: 1, roles: ["official"] });

    const { postId } = await publishPost(author, { category: "official" });

    expect(await readDocument(`posts/${postId}`)).toHaveProperty("category", "official");
});

test("another user's image is refused", async () => {
    const author = await createPlayer({ redDiamonds: 1 });
    await uploadTestImage(callAs, author);
    const otherUrl = await uploadTestImage(callAs, await createPlayer());

    await expectRefusal(publishPost(author, { imageUrls: [otherUrl] }), "image-not-owned");
});

test("a deleted upload is refused by its URL", async () => {
    const author = await createPlayer({ redDiamonds: 1 });
    const imageUrls = [await uploadTestImage(callAs, author), await uploadTestImage(callAs, author)];
    await callAs(author, "removeImage", { url: imageUrls[1] });

    await expect(publishPost(author, { imageUrls })).rejects.toHaveProperty("details", {
        reason: "image-expired",
        missingUrls: [imageUrls[1]],
    });
});

test("a suspended user cannot publish", async () => {
    const author = await createPlayer({ redDiamonds: 1 });
    await updateDocument(`users/${author.userId}/private/account`, { suspendedAt: new Date() });

    await expectRefusal(publishPost(author), "account-suspended");
});

test("eraseUserData deletes that user's posts only, hidden ones included", async () => {
    const [author, otherAuthor] = await Promise.all([createPlayer(), createPlayer()]);
    await Promise.all([createPost(author), createPost(author, { hidden: true }), createPost(otherAuthor)]);

    await postsArea.eraseUserData(author.userId);

    expect(await readOutcome(author)).toHaveProperty("postCount", 0);
    expect(await readOutcome(otherAuthor)).toHaveProperty("postCount", 1);
});
