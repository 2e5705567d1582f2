import { DAY_MS, HOUR_MS, MINUTE_MS } from "@spinward/domain";

import { createChallenge, createComment } from "../../dev/seed/createChallenge.js";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { sendNotification } from "../../functions/src/notifications/sendNotification.js";
import { createFakePushService } from "../../dev/fakePush.js";
import { expect, test } from "../support/browser/fixtures.js";
import { failBackend, navigateTo, stallBackend } from "../support/browser/pageStates.js";
import { updateDocument } from "../support/documents.js";

// react-native-paper-dates has no prop that names its dialogs.
const PICKER_OPTIONS = { ignoredRules: ["aria-dialog-name"] };

function getButton(page, name) {
    return page.getByRole("button", { name, exact: true });
}

test("board", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: await createPlayer({ starCoins: 640 }) });
    await expect(page.getByRole("button", { name: "Daan Park, north pavilion" })).toContainText("Kai");
    await capture(page, "list");

    await page.context().setOffline(true);
    await expect(page.getByText(t("common.offline"), { exact: true })).toBeVisible();
    await capture(page, "list-offline");
    await page.context().setOffline(false);

    await navigateTo(page, "/?city=all");
    await expect(page.getByRole("button", { name: "Calligraphy Greenway" })).toContainText("Yuna");
    await capture(page, "list-all-cities");

    await navigateTo(page, "/?city=TW-HUA");
    await expect(page.getByText(t("board.empty.title"))).toBeVisible();
    await capture(page, "list-empty");

    const resumeBackend = await stallBackend(page);
    await page.getByRole("radio", { name: t("board.filters.instant") }).click();
    await capture(page, "list-loading");
    resumeBackend();

    await failBackend(page);
    await page.getByRole("radio", { name: t("board.filters.scheduled") }).click();
    await expect(getButton(page, t("common.retry"))).toBeVisible();
    await capture(page, "list-error");
});

test("new challenge", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: await createPlayer(), path: "/challenges/new" });
    await expect(getButton(page, t("board.form.submit"))).toBeVisible();
    await capture(page, "form");

    await page.getByRole("radio", { name: t("board.filters.scheduled") }).click();
    await page.getByRole("textbox", { name: t("board.form.note") }).fill("陀螺".repeat(101));
    await getButton(page, t("board.form.submit")).click();
    await expect(page.getByText(t("errors.text-required"))).toBeVisible();
    await capture(page, "form-errors");

    await page.getByRole("button", { name: `${t("board.form.date")}:` }).click();
    await capture(page, "form-date", PICKER_OPTIONS);
    await getButton(page, t("common.done")).click();
    await page.getByRole("button", { name: `${t("board.form.time")}:` }).click();
    await capture(page, "form-time", PICKER_OPTIONS);
    await getButton(page, "toggle keyboard").click();
    await capture(page, "form-time-keyboard", PICKER_OPTIONS);
    await getButton(page, t("common.done")).click();

    await page.getByRole("button", { name: `${t("common.city.label")}:` }).click();
    await capture(page, "city-picker");
    await page.getByRole("textbox", { name: t("common.city.search") }).fill("Tokyo");
    await expect(page.getByText(t("common.city.noMatch"))).toBeVisible();
    await capture(page, "city-picker-empty");
    await getButton(page, t("common.dismiss")).click();

    await getButton(page, t("common.close")).click();
    await expect(page.getByText(t("common.discard.title"))).toBeVisible();
    await capture(page, "form-discard");
});

test("challenge detail", async ({ openApp, t, capture }) => {
    const player = await createPlayer({ nickname: "十六個字的超級無敵霹靂陀螺大玩家" });
    const fields = { authorId: player.userId, city: "TW-LIE" };
    const longestId = await createChallenge({
        ...fields,
        venue: "馬祖南竿福澳港旅客中心前廣場".repeat(5).slice(0, 60),
        note: "Bring attack, defence and stamina types. ".repeat(5).slice(0, 200),
        scheduledAt: Date.now() + 20 * DAY_MS,
        status: "accepted",
        acceptedById: "seed-leo",
    });
    const acceptedId = await createChallenge({
        ...fields,
        authorId: "seed-ivy",
        venue: "Beigan harbour",
        status: "accepted",
        acceptedById: player.userId,
    });
    await createComment({
        authorId: player.userId,
        parentId: acceptedId,
        text: "我十分鐘後到，穿綠色外套。",
    });
    const expiredId = await createChallenge({
        ...fields,
        venue: "Iron Fort",
        createdAt: Date.now() - 4 * HOUR_MS,
    });
    const hiddenId = await createChallenge({
        ...fields,
        venue: "Night market",
        hidden: true,
        createdAt: Date.now() - HOUR_MS,
    });

    const page = await openApp({ player, path: "/challenge/seed-daan-park" });
    await expect(getButton(page, t("board.comments.menu", { name: "Noa" }))).toBeVisible();
    await capture(page, "detail-open");

    const scenes = [
        ["detail-accepter", acceptedId, "我十分鐘後到"],
        ["detail-expired", expiredId, t("errors.challenge-expired")],
        ["detail-hidden", hiddenId, t("moderation.hidden.message")],
        ["detail-removed", "missing", t("errors.challenge-removed")],
        ["detail-author-longest", longestId, "Leo"],
    ];
    for (const [name, challengeId, expectedText] of scenes) {
        await navigateTo(page, `/challenge/${challengeId}`);
        await expect(page.getByText(expectedText).filter({ visible: true })).toBeVisible();
        await capture(page, name);
    }

    await getButton(page, t("common.moreActions")).click();
    await getButton(page, t("board.close.action")).click();
    await capture(page, "detail-close");

    await navigateTo(page, "/?filter=mine");
    await expect(page.getByRole("button", { name: "Beigan harbour" })).toContainText("Ivy");
    await capture(page, "list-mine");
});

test("report and block", async ({ openApp, t, capture }) => {
    const player = await createPlayer();
    const page = await openApp({ player, path: "/blocked-players" });
    await expect(page.getByText(t("moderation.blockedList.emptyTitle"))).toBeVisible();
    await capture(page, "blocked-empty");

    await navigateTo(page, "/challenge/seed-city-mall");
    await getButton(page, t("common.moreActions")).click();
    await getButton(page, t("moderation.report.titles.challenge")).click();
    await page.getByRole("radio", { name: t("moderation.reasons.spam") }).click();
    await capture(page, "report");
    await getButton(page, t("common.cancel")).click();

    await updateDocument(`users/${player.userId}/private/account`, {
        writeBlockedUntil: new Date(Date.now() + 5 * MINUTE_MS),
    });
    await expect(page.getByText(t("errors.rate-limited", { minutes: 5 }))).toBeVisible();
    await capture(page, "detail-rate-limited");

    await getButton(page, t("common.moreActions")).click();
    await capture(page, "safety-menu");
    await getButton(page, t("moderation.block.blockPlayer", { name: "阿哲" })).click();
    await getButton(page, t("moderation.block.confirm")).click();
    await expect(getButton(page, t("moderation.block.unblock"))).toBeVisible();
    await capture(page, "detail-blocked");

    await navigateTo(page, "/blocked-players");
    await expect(getButton(page, t("moderation.block.unblockPlayer", { name: "阿哲" }))).toBeVisible();
    await capture(page, "blocked-list");
});

test("notifications", async ({ openApp, t, capture }) => {
    const player = await createPlayer();
    const page = await openApp({ player, path: "/notifications" });
    await expect(page.getByText(t("notifications.empty.title"))).toBeVisible();
    await capture(page, "notifications-empty");

    const target = { userId: player.userId, targetType: "challenge", targetId: "seed-daan-park" };
    for (const [type, actorId] of [
        ["challengeWithdrawn", "seed-leo"],
        ["commentHidden", null],
        ["commentAdded", "seed-zhe"],
        ["challengeAccepted", "seed-kai"],
    ]) {
        await sendNotification(
            { pushService: createFakePushService() },
            { ...target, id: type, type, actorId },
        );
    }
    await updateDocument(`users/${player.userId}/notifications/challengeWithdrawn`, { read: true });
    await expect(page.getByText(t("notifications.types.challengeAccepted", { name: "Kai" }))).toBeVisible();
    await capture(page, "notifications");
});

test("moderation queue", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: await createPlayer({ roles: ["moderator"] }), path: "/moderation" });
    await expect(page.getByText("Ren", { exact: true }).filter({ visible: true })).toBeVisible();
    await capture(page, "queue");

    await getButton(page, t("moderation.actions.suspend")).first().click();
    await capture(page, "queue-suspend");
    await getButton(page, t("common.cancel")).click();

    await page.getByRole("tab", { name: t("moderation.queue.views.hidden") }).click();
    await expect(page.getByText(t("moderation.queue.empty.hidden"))).toBeVisible();
    await capture(page, "queue-empty");
});
