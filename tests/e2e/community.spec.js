import { MAX_IMAGE_BYTES } from "@spinward/domain";
import sharp from "sharp";

import { createPlayer } from "../../dev/seed/createPlayer.js";
import { expect, test } from "../support/browser/fixtures.js";
import { buildFile, createPhotoFiles, pickPhotos } from "../support/browser/photoPicker.js";
import { readLedger } from "../support/diamonds.js";
import { readCollection, readDocument } from "../support/documents.js";
import {
    createImage,
    createNoisePng,
    createPortraitPhoto,
    downloadImage,
    isImageServed,
    uploadTestImage,
} from "../support/images.js";
import { callOverHttp } from "../support/callOverHttp.js";
import { createPost } from "../support/posts.js";

// The browser resizes 48 megapixels in JavaScript.
const CONVERSION_TIMEOUT_MS = 90_000;

function getButton(page, name) {
    return page.getByRole("button", { name });
}

async function openComposer(openApp, { redDiamonds = 3 } = {}) {
    const player = await createPlayer({ redDiamonds });
    const page = await openApp({ player, path: "/compose" });
    await page.getByRole("radio", { name: "Mods" }).click();
    await page.getByRole("textbox", { name: "Title" }).fill("Low tip test");
    return { player, page };
}

async function readPostsBy({ userId }) {
    return (await readCollection("posts")).filter((post) => post.authorId === userId);
}

async function readDiamondBalance({ userId }) {
    return (await readDocument(`users/${userId}/private/account`)).redDiamonds;
}

async function expectPublishedPost(page) {
    await expect(page.getByRole("heading", { name: "Low tip test" })).toBeVisible();
}

async function readDominantChannel(bytes, region) {
    const pixel = await sharp(bytes)
        .extract({ ...region, width: 1, height: 1 })
        .raw()
        .toBuffer();
    return ["red", "green", "blue"][pixel.indexOf(Math.max(...pixel))];
}

test("acceptance 11: the picker refuses a 10th image, and publishing deducts 1 diamond", async ({
    openApp,
}) => {
    const { player, page } = await openComposer(openApp);
    await pickPhotos(page, "Add photos", await createPhotoFiles(9));
    await expect(page.getByText("9 / 9")).toBeVisible();
    const fileChoosers = [];
    page.on("filechooser", (fileChooser) => fileChoosers.push(fileChooser));

    await getButton(page, "Add photos").click();
    await expect(page.getByText("You can add up to 9 photos.")).toBeVisible();
    await getButton(page, "Publish").dblclick();

    await expectPublishedPost(page);
    expect(fileChoosers).toHaveLength(0);
    expect((await readPostsBy(player)).map((post) => new Set(post.imageUrls).size)).toEqual([9]);
    expect(await readDiamondBalance(player)).toBe(2);
    expect((await readLedger(player)).map((entry) => entry.delta)).toEqual([3, -1]);
});

test("a portrait photo, a PNG, a tiny image and 48 megapixels become upright JPEGs", async ({ openApp }) => {
    const { player, page } = await openComposer(openApp);

    await pickPhotos(page, "Add photos", [
        buildFile(await createPortraitPhoto({ width: 1500, height: 2000 })),
        buildFile(await createNoisePng(), "image/png"),
        buildFile(await createImage({ width: 16, height: 9 }).jpeg().toBuffer()),
        buildFile(await createImage({ width: 8000, height: 6000 }).jpeg().toBuffer()),
    ]);
    await expect(page.getByText("4 / 9")).toBeVisible({ timeout: CONVERSION_TIMEOUT_MS });
    await getButton(page, "Publish").click({ timeout: CONVERSION_TIMEOUT_MS });

    await expectPublishedPost(page);
    const [post] = await readPostsBy(player);
    const files = await Promise.all(post.imageUrls.map(downloadImage));
    const images = await Promise.all(files.map((bytes) => sharp(bytes).metadata()));
    expect(images.map(({ format, width, height, exif }) => [format, width, height, exif])).toEqual([
        ["jpeg", 1200, 1600, undefined],
        ["jpeg", 1600, 1600, undefined],
        ["jpeg", 16, 9, undefined],
        ["jpeg", 1600, 1200, undefined],
    ]);
    expect(Math.max(...files.map((bytes) => bytes.length))).toBeLessThanOrEqual(MAX_IMAGE_BYTES);
    expect(await readDominantChannel(files[0], { left: 1100, top: 100 })).toBe("red");
    expect(await readDominantChannel(files[0], { left: 100, top: 1500 })).toBe("blue");
});

test("a file that is no image gets a clear error, and the draft is kept", async ({ openApp }) => {
    const { page } = await openComposer(openApp);

    await pickPhotos(page, "Add photos", [buildFile(Buffer.from("Not a photo"))]);

    await expect(page.getByText("That file isn't a photo Spinward can open.")).toBeVisible();
    await expect(getButton(page, "Publish")).toBeDisabled();
    await getButton(page, "Remove photo 1").click();
    await getButton(page, "Publish").click();
    await expectPublishedPost(page);
});

test("a draft survives a restart and a visit to the shop", async ({ openApp }) => {
    const { player, page } = await openComposer(openApp, { redDiamonds: 0 });
    await pickPhotos(page, "Add photos", await createPhotoFiles(2));
    await expect(getButton(page, "Make photo 2 the cover")).toBeVisible();

    await page.reload();
    await getButton(page, "Publish").click();
    await getButton(page, /^Buy 10 red diamonds/).click();
    await getButton(page, "Publish").click();

    await expectPublishedPost(page);
    expect((await readPostsBy(player)).map((post) => post.imageUrls.length)).toEqual([2]);
    expect(await readDiamondBalance(player)).toBe(9);
});

test("another player finds a post by city and category, and swipes and zooms its photos", async ({
    openApp,
}) => {
    const [author, reader] = await Promise.all([createPlayer(), createPlayer()]);
    const imageUrls = [
        await uploadTestImage(callOverHttp, author),
        await uploadTestImage(callOverHttp, author),
    ];
    const title = `Launcher ${author.nickname}`;
    await createPost(author, { title, imageUrls, city: "TW-PEN", category: "trade" });
    await createPost(author, { title: `${title} tuned`, city: "TW-PEN", category: "mods" });
    await createPost(author, { title: `${title} in Kinmen`, city: "TW-KIN", category: "trade" });
    const page = await openApp({ player: reader, path: "/community" });

    await getButton(page, "City: All cities").click();
    await page.getByRole("radio", { name: "Penghu" }).click();
    await page.getByRole("radio", { name: "Buy & sell" }).click();
    await expect(getButton(page, title)).toHaveCount(1);
    await getButton(page, title).click();
    await getButton(page, "Photo 1 of 2").click();
    const viewer = page.getByRole("dialog", { name: "Photo viewer" });
    await viewer.hover({ position: { x: 350, y: 420 } });
    await page.mouse.down();
    await page.mouse.move(40, 420, { steps: 8 });
    await page.mouse.up();
    await expect(viewer.getByText("2 / 2")).toBeVisible();
    await page.mouse.dblclick(195, 420);

    const photo = viewer.getByRole("img", { name: "Photo 2 of 2" });
    await expect(photo).toHaveJSProperty("naturalWidth", 64);
    await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(900);
});

test("the author edits a post, marks it as sold and deletes it", async ({ openApp }) => {
    const player = await createPlayer();
    const imageUrls = [await uploadTestImage(callOverHttp, player)];
    await createPost(player, { title: "Spare launcher", category: "trade", imageUrls });
    const page = await openApp({ player, path: "/my-posts" });
    async function chooseAction(name) {
        await getButton(page, "More actions").click();
        await getButton(page, name).click();
    }

    await getButton(page, "Spare launcher").click();
    await chooseAction("Edit post");
    await page.getByRole("textbox", { name: "Title" }).fill("Two launchers");
    await getButton(page, "Remove photo 1").click();
    await getButton(page, "Save changes").click();
    await expect(page.getByRole("heading", { name: "Two launchers" })).toBeVisible();
    await expect.poll(() => isImageServed(imageUrls[0])).toBe(false);

    await chooseAction("Mark as sold");
    await expect(page.getByRole("article").getByText("Sold")).toBeVisible();
    await getButton(page, /^Back$/).click();
    await expect(page.getByRole("article").getByText("Sold")).toBeVisible();

    await getButton(page, "Two launchers").click();
    await chooseAction("Delete post");
    await getButton(page, /^Delete$/).click();
    await expect(page.getByText("You haven't posted yet")).toBeVisible();
});
