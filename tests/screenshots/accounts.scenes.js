import { randomUUID } from "node:crypto";
import { Timestamp } from "firebase-admin/firestore";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { createAccountFlows } from "../support/browser/accountFlows.js";
import { expect, test } from "../support/browser/fixtures.js";
import { stallBackend } from "../support/browser/pageStates.js";
import { getFunctionUrl } from "../support/callOverHttp.js";
import { updateDocument } from "../support/documents.js";

const LONGEST_NICKNAME = "極限爆裂旋風陀螺世界冠軍挑戰者王";

test("sign-in", async ({ openApp, capture, t }) => {
    const page = await openApp();
    const { continueWithProvider, getButton, submitLogin } = createAccountFlows(page, t);
    await expect(getButton("accounts.login.submit")).toBeVisible();
    await capture(page, "login");

    await getButton("accounts.login.submit").click();
    await expect(page.getByText(t("errors.email-required"))).toBeVisible();
    await capture(page, "login-invalid");

    await continueWithProvider("line", { outcome: "unconfigured" });
    await expect(page.getByText(t("errors.provider-unavailable"))).toBeVisible();
    await capture(page, "login-provider-unavailable");

    const resumeBackend = await stallBackend(page);
    await submitLogin({ email: "nobody@spinward.example", password: "wrong-password" });
    await capture(page, "login-pending");
    resumeBackend();
    await expect(page.getByRole("alert")).toBeVisible();
    await capture(page, "login-refused");
});

test("registration", async ({ openApp, capture, t }) => {
    const page = await openApp();
    const { getButton, getField } = createAccountFlows(page, t);
    await getButton("accounts.login.register").click();
    await capture(page, "register");

    await getField("accounts.email").fill("mei@");
    await getField("accounts.password").fill("short");
    await getField("accounts.nickname").fill(`${LONGEST_NICKNAME}者`);
    await getField("accounts.inviteCode").fill("ABC");
    await getButton("accounts.register.submit").click();
    await expect(page.getByText(t("errors.email-invalid"))).toBeVisible();
    await capture(page, "register-invalid");
});

test("password reset", async ({ openApp, capture, t }) => {
    const page = await openApp({ path: "/forgot-password" });
    const { getButton, getField } = createAccountFlows(page, t);
    await getField("accounts.email").fill("a.rather.long.address@spinward.example");
    await capture(page, "forgot-password");

    await getButton("accounts.reset.submit").click();
    await expect(getButton("accounts.reset.backToLogin")).toBeVisible();
    await capture(page, "forgot-password-sent");
});

test("profile set-up", async ({ openApp, capture, t }) => {
    const page = await openApp();
    const { continueWithProvider, fillNewProfile } = createAccountFlows(page, t);
    await continueWithProvider("apple", { subject: randomUUID() });
    await fillNewProfile({ nickname: "阿哲" });
    await capture(page, "profile-setup");
});

test("settings", async ({ openApp, capture, t }) => {
    const player = await createPlayer({
        nickname: LONGEST_NICKNAME,
        starCoins: 1640,
        redDiamonds: 12,
        roles: ["moderator"],
    });
    const page = await openApp({ player, path: "/settings" });
    const { getButton, getField } = createAccountFlows(page, t);
    await expect(getButton("settings.moderationQueue")).toBeVisible();
    await capture(page, "settings");

    await page.getByRole("button", { name: t("settings.language") }).click();
    await capture(page, "language");
    await page.getByRole("radio", { checked: true }).click();

    await getButton("app.signOut").click();
    await capture(page, "sign-out");
    await getButton("common.cancel").click();

    await getButton("settings.editProfile.title").click();
    await capture(page, "edit-profile");
    await getButton("common.back").click();

    await getButton("settings.deletion.title").click();
    await capture(page, "delete-account");
    await getField("settings.deletion.confirmationLabel", { word: "DELETE" }).fill("DELETE");
    await capture(page, "delete-account-confirmed");
    await getButton("common.back").click();

    await updateDocument(`users/${player.userId}/private/account`, { suspendedAt: Timestamp.now() });
    await expect(page.getByText(t("errors.account-suspended")).last()).toBeVisible();
    await capture(page, "settings-suspended");
});

test("public pages", async ({ page, capture }) => {
    for (const path of ["privacy", "terms", "support", "delete-account", "invite/K7M2QXA", "unknown"]) {
        await page.goto(`${getFunctionUrl("servePublicPages")}/${path}`);
        await capture(page, `page-${path.split("/")[0]}`);
    }
});
