import { MAX_IMAGE_BYTES, MINUTE_MS, UNUSED_IMAGE_RETENTION_MS } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";
import sharp from "sharp";

import { createPlayer } from "../../dev/seed/createPlayer.js";
import { createHttpMediaStorage } from "../../functions/src/media/createHttpMediaStorage.js";
import { mediaArea } from "../../functions/src/media/index.js";
import { createBackend } from "../support/createBackend.js";
import { readCollection, readDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";
import {
    createImage,
    createPortraitPhoto,
    downloadImage,
    isImageServed,
    uploadTestImage,
} from "../support/images.js";
import { createPost } from "../support/posts.js";

const { callAs, writeWithTriggers, services } = createBackend();

async function createPlayerWithImage() {
    const player = await createPlayer();
    return { player, url: await uploadTestImage(callAs, player) };
}

function createFailingBackend(methodName) {
    const failRequest = () => Promise.reject(new Error("The media server answered with status 507."));
    return createBackend({ mediaStorage: { ...services.mediaStorage, [methodName]: failRequest } });
}

function runCleanupAfter(delayMs) {
    return mediaArea.runCleanup(Date.now() + delayMs, services);
}

describe("uploadImage", () => {
    test("serves the image under the caller's mediaUrlPrefix", async () => {
        const { player, url } = await createPlayerWithImage();

        const { mediaUrlPrefix } = await readDocument(`users/${player.userId}/private/account`);
        expect(mediaUrlPrefix.endsWith(`/${player.userId}/`)).toBe(true);
        expect(url.replace(mediaUrlPrefix, "")).toMatch(/^\w+\.jpg$/);
        expect(await sharp(await downloadImage(url)).metadata()).toMatchObject({ format: "jpeg", width: 64 });
    });

    test("removes location data", async () => {
        const photo = await createPortraitPhoto({ width: 60, height: 80 });

        const url = await uploadTestImage(callAs, await createPlayer(), photo);

        expect(await sharp(photo).metadata()).toHaveProperty("exif");
        expect(await sharp(await downloadImage(url)).metadata()).not.toHaveProperty("exif");
    });

    test("returns the same URL for a retried request", async () => {
        const player = await createPlayer();
        const request = {
            requestId: "r1",
            base64: (await createImage().jpeg().toBuffer()).toString("base64"),
        };

        const first = await callAs(player, "uploadImage", request);
        const second = await callAs(player, "uploadImage", request);

        expect(second.url).toBe(first.url);
    });

    test("does not replace a file when a request ID is reused for other content", async () => {
        const player = await createPlayer();
        async function uploadWithBackground(background) {
            const base64 = (await createImage({ background }).jpeg().toBuffer()).toString("base64");
            return (await callAs(player, "uploadImage", { requestId: "r1", base64 })).url;
        }

        expect(await uploadWithBackground("red")).not.toBe(await uploadWithBackground("blue"));
    });

    test.each([
        ["a PNG", () => createImage().png().toBuffer(), "image-unreadable"],
        ["a web page", () => Buffer.from("<html></html>"), "image-unreadable"],
        ["a side of 1,601 px", () => createImage({ height: 1601 }).jpeg().toBuffer(), "image-too-large"],
        ["one byte above 2 MB", () => Buffer.alloc(MAX_IMAGE_BYTES + 1), "image-too-large"],
    ])("refuses %s", async (description, createBytes, expectedReason) => {
        await expectRefusal(
            uploadTestImage(callAs, await createPlayer(), await createBytes()),
            expectedReason,
        );
    });

    test("refuses a signed-out caller", async () => {
        await expectRefusal(uploadTestImage(callAs, null), "signed-out");
    });

    test("refuses the 201st image of a day", async () => {
        const player = await createPlayer();
        const batch = getFirestore().batch();
        for (let index = 0; index < 200; index += 1) {
            batch.create(getFirestore().collection("images").doc(), {
                ownerId: player.userId,
                createdAt: new Date(),
            });
        }
        await batch.commit();

        await expectRefusal(uploadTestImage(callAs, player), "image-quota");
    });

    test("reports a media server without configuration as unavailable", async () => {
        const backend = createBackend({ mediaStorage: createHttpMediaStorage(() => ({})) });

        await expectRefusal(uploadTestImage(backend.callAs, await createPlayer()), "media-unavailable");
    });

    test("reports a failure of the media server", async () => {
        const backend = createFailingBackend("putFile");

        await expectRefusal(uploadTestImage(backend.callAs, await createPlayer()), "upload-failed");
    });
});

describe("removeImage", () => {
    test("deletes the caller's unused image, and can be repeated", async () => {
        const { player, url } = await createPlayerWithImage();

        await callAs(player, "removeImage", { url });
        await callAs(player, "removeImage", { url });

        expect(await isImageServed(url)).toBe(false);
    });

    test("refuses another user's image", async () => {
        const { url } = await createPlayerWithImage();
        const { player: otherPlayer } = await createPlayerWithImage();

        await expectRefusal(callAs(otherPlayer, "removeImage", { url }), "image-not-owned");
    });

    test("keeps another user's image that is named under the caller's prefix", async () => {
        const { player, url } = await createPlayerWithImage();
        const { player: otherPlayer } = await createPlayerWithImage();

        await callAs(otherPlayer, "removeImage", { url: url.replace(player.userId, otherPlayer.userId) });

        expect(await isImageServed(url)).toBe(true);
    });

    test("keeps an image that a post shows", async () => {
        const { player, url } = await createPlayerWithImage();
        await createPost(player, { imageUrls: [url] });

        await callAs(player, "removeImage", { url });

        expect(await isImageServed(url)).toBe(true);
    });
});

describe("triggers", () => {
    test("an edit deletes only the image that it removed", async () => {
        const { player, url: keptUrl } = await createPlayerWithImage();
        const removedUrl = await uploadTestImage(callAs, player);
        const postId = await createPost(player, { imageUrls: [keptUrl, removedUrl] });

        await writeWithTriggers(`posts/${postId}`, (post) => post.update({ imageUrls: [keptUrl] }));

        expect(await isImageServed(removedUrl)).toBe(false);
        expect(await isImageServed(keptUrl)).toBe(true);
    });

    test("deleting a post deletes its images, also when the event repeats", async () => {
        const { player, url } = await createPlayerWithImage();
        const postId = await createPost(player, { imageUrls: [url] });

        const { redeliverEvent } = await writeWithTriggers(`posts/${postId}`, (post) => post.delete());
        await redeliverEvent();

        expect(await isImageServed(url)).toBe(false);
    });

    test("deleting a post keeps an image that an open report shows", async () => {
        const { player, url } = await createPlayerWithImage();
        const postId = await createPost(player, { imageUrls: [url] });
        await callAs(await createPlayer(), "submitReport", {
            targetType: "post",
            targetId: postId,
            reason: "scam",
        });

        await writeWithTriggers(`posts/${postId}`, (post) => post.delete());

        expect(await isImageServed(url)).toBe(true);
    });

    test("removing a tournament's poster deletes it", async () => {
        const { url } = await createPlayerWithImage();
        const { path } = await getFirestore().collection("tournaments").add({ posterUrl: url });

        await writeWithTriggers(path, (tournament) => tournament.update({ posterUrl: null }));

        expect(await isImageServed(url)).toBe(false);
    });
});

describe("clean-up", () => {
    test("keeps an unused upload during the retention period", async () => {
        const { url } = await createPlayerWithImage();

        await runCleanupAfter(UNUSED_IMAGE_RETENTION_MS - MINUTE_MS);

        expect(await isImageServed(url)).toBe(true);
    });

    test("deletes an abandoned upload, and keeps post images and posters", async () => {
        const { player, url: abandonedUrl } = await createPlayerWithImage();
        const postImageUrl = await uploadTestImage(callAs, player);
        const posterUrl = await uploadTestImage(callAs, player);
        await createPost(player, { imageUrls: [postImageUrl] });
        await getFirestore().collection("tournaments").add({ posterUrl });

        await runCleanupAfter(UNUSED_IMAGE_RETENTION_MS);

        expect(await isImageServed(abandonedUrl)).toBe(false);
        expect(await isImageServed(postImageUrl)).toBe(true);
        expect(await isImageServed(posterUrl)).toBe(true);
    });

    test("completes a deletion that the media server failed", async () => {
        const { player, url } = await createPlayerWithImage();
        await expect(
            createFailingBackend("deleteFile").callAs(player, "removeImage", { url }),
        ).rejects.toThrow("507");

        await runCleanupAfter(MINUTE_MS);

        expect(await isImageServed(url)).toBe(false);
    });
});

test("eraseUserData deletes every file and record of that user only", async () => {
    const { player, url } = await createPlayerWithImage();
    const { url: otherUrl } = await createPlayerWithImage();

    await mediaArea.eraseUserData(player.userId, services);
    await mediaArea.eraseUserData(player.userId, services);

    expect(await isImageServed(url)).toBe(false);
    expect(await isImageServed(otherUrl)).toBe(true);
    expect((await readCollection("images")).map((image) => image.ownerId)).not.toContain(player.userId);
});
