import { createPlayer, TEST_PASSWORD } from "../../dev/seed/createPlayer.js";
import { drawPicture } from "../../dev/seed/drawPicture.js";
import { SAMPLE_POSTS } from "../../dev/seed/samplePosts.js";
import { expect, test } from "../support/browser/fixtures.js";
import { failBackend, navigateTo, stallBackend } from "../support/browser/pageStates.js";
import { buildFile, pickPhotos } from "../support/browser/photoPicker.js";
import { callOverHttp } from "../support/callOverHttp.js";
import { uploadTestImage } from "../support/images.js";
import { createPost } from "../support/posts.js";

const MEI = { email: "mei@spinward.example", password: TEST_PASSWORD };
const PICTURES = SAMPLE_POSTS.flatMap((post) => post.pictures ?? []);
// An old date keeps these posts below the sample posts in the shared feed.
const OLD_DATE = new Date("2026-03-01T10:00:00Z");

function drawPictures(count) {
    return Promise.all(PICTURES.slice(0, count).map(drawPicture));
}

function getButton(page, name) {
    return page.getByRole("button", { name });
}

test("feed", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: MEI, path: "/community" });
    const selectCategory = (category) =>
        page.getByRole("radio", { name: t(`community.categories.${category}`) }).click();
    await expect(page.getByText("Yuna")).toBeVisible();
    await capture(page, "feed");

    await selectCategory("showcase");
    await expect(page.getByText("+2")).toBeVisible();
    await capture(page, "feed-category");

    await page.context().setOffline(true);
    await expect(page.getByText(t("common.offline"), { exact: true })).toBeVisible();
    await capture(page, "feed-offline");
    await page.context().setOffline(false);

    await getButton(page, t("common.city.all")).click();
    await page.getByRole("radio", { name: t("cities.TW-HUA") }).click();
    await expect(page.getByRole("heading", { name: t("community.feed.emptyTitle") })).toBeVisible();
    await capture(page, "feed-empty");

    const resumeBackend = await stallBackend(page);
    await selectCategory("mods");
    await capture(page, "feed-loading");
    resumeBackend();
    await expect(page.getByRole("heading", { name: t("community.feed.emptyTitle") })).toBeVisible();

    await failBackend(page);
    await selectCategory("trade");
    await expect(page.getByText(t("common.loadFailed"))).toBeVisible();
    await capture(page, "feed-error");
});

test("post detail", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: MEI, path: "/post/seed-stamina-builds" });
    await expect(page.getByText("Does the low tip scrape")).toBeAttached();
    await capture(page, "detail");

    await getButton(page, t("community.media.photoPosition", { number: 2, total: 3 })).click();
    await capture(page, "viewer");
    await getButton(page, t("common.close")).click();

    await navigateTo(page, "/post/seed-spare-launcher");
    await expect(page.getByText(t("community.detail.tradeNotice"))).toBeVisible();
    await capture(page, "detail-trade");

    await navigateTo(page, "/post/unknown");
    await expect(page.getByText(t("community.detail.removedTitle"))).toBeVisible();
    await capture(page, "detail-removed");
});

test("own posts with the longest text", async ({ openApp, t, capture }) => {
    const player = await createPlayer({ nickname: "陀".repeat(16) });
    const page = await openApp({ player, path: "/my-posts" });
    await expect(page.getByText(t("community.mine.emptyTitle"))).toBeVisible();
    await capture(page, "mine-empty");

    const pictures = await drawPictures(9);
    await createPost(player, {
        category: "trade",
        city: "TW-LIE",
        title: "W".repeat(25) + "陀".repeat(25),
        body: "很長的內文 Long text. ".repeat(200).slice(0, 2000),
        imageUrls: await Promise.all(pictures.map((bytes) => uploadTestImage(callOverHttp, player, bytes))),
        sold: true,
        hidden: true,
        createdAt: OLD_DATE,
        editedAt: OLD_DATE,
    });
    await page.reload();
    await expect(page.getByText(t("community.hidden"))).toBeVisible();
    await capture(page, "mine");

    await getButton(page, "WWW").click();
    await expect(page.getByRole("heading", { name: "WWW" })).toBeVisible();
    await capture(page, "detail-longest");

    await getButton(page, t("common.moreActions")).click();
    await capture(page, "author-menu");
    await getButton(page, t("community.detail.delete")).click();
    await capture(page, "delete-confirmation");
    await getButton(page, t("common.cancel")).click();

    await getButton(page, t("common.moreActions")).click();
    await getButton(page, t("community.detail.edit")).click();
    await capture(page, "edit");
    await page.getByText(t("community.composer.editIsFree")).scrollIntoViewIfNeeded();
    await capture(page, "edit-photos");
});

test("composer", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: await createPlayer({ redDiamonds: 12 }), path: "/compose" });
    const publishButton = getButton(page, t("community.composer.publish", { count: 1 }));
    const files = (await drawPictures(4)).map((bytes) => buildFile(bytes));
    await expect(publishButton).toBeVisible();
    await capture(page, "compose-empty");

    await publishButton.click();
    await expect(page.getByText(t("errors.category-required"))).toBeVisible();
    await capture(page, "compose-errors");

    await page.getByRole("radio", { name: t("community.categories.mods") }).click();
    await page.getByRole("textbox", { name: t("community.composer.titleLabel") }).fill(SAMPLE_POSTS[0].title);
    await pickPhotos(page, t("community.media.add"), files.slice(0, 2));
    await expect(getButton(page, t("community.media.makeCover", { number: 2 }))).toBeVisible();
    await page.reload();
    await expect(page.getByText(t("community.composer.draftRestored"))).toBeVisible();
    await capture(page, "compose-restored");

    await page.route("**/uploadImage", (route) => route.abort());
    await pickPhotos(page, t("community.media.add"), [files[2], buildFile(Buffer.from("Not a photo"))]);
    await expect(page.getByText(t("errors.connection-failed"))).toBeVisible();
    await page.route("**/uploadImage", () => {});
    await pickPhotos(page, t("community.media.add"), [files[3]]);
    await expect(page.getByText(t("community.media.status.uploading"))).toBeVisible();
    await page.getByText(t("community.media.coverHint")).scrollIntoViewIfNeeded();
    await capture(page, "compose-uploads");
});
