import { randomUUID } from "node:crypto";
import { createChallenge } from "../../dev/seed/createChallenge.js";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { createAccountFlows, followResetLink } from "../support/browser/accountFlows.js";
import { recordFinish } from "../support/browser/battle.js";
import { expect, test } from "../support/browser/fixtures.js";
import { navigateTo } from "../support/browser/pageStates.js";
import { callOverHttp, getIdToken } from "../support/callOverHttp.js";
import { createMatchFlows } from "../support/matchFlows.js";
import { createPost } from "../support/posts.js";

function buildRegistration() {
    return { email: `${randomUUID()}@spinward.example`, password: "12345678", nickname: "Newcomer" };
}

function getTab(page, name) {
    return page.getByRole("tab", { name, exact: true });
}

/** In a browser, AsyncStorage is localStorage, and the stand-in for the keychain is sessionStorage. */
function readAsyncStorage(page) {
    return page.evaluate(() => JSON.stringify(localStorage));
}

test("acceptance 1: registering in Taipei shows an empty Taipei board, 100 star coins and Rookie", async ({
    openApp,
    t,
}) => {
    const page = await openApp();
    const { fillRegistration, getButton } = createAccountFlows(page, t);

    await fillRegistration(buildRegistration());
    await getButton("accounts.register.submit").click();

    await expect(page.getByRole("button", { name: "City: Taipei" })).toBeVisible();
    await expect(page.getByRole("heading", { name: "The arena is open" })).toBeVisible();
    await getTab(page, "Me").click();
    await expect(page.getByLabel("100 star coins").filter({ visible: true }).first()).toBeVisible();
    await expect(page.getByText("Rookie").first()).toBeVisible();
});

test("acceptance 12: deleting the account signs out, removes the posts and makes sign-in fail", async ({
    openApp,
    t,
}) => {
    const [player, reader] = await Promise.all([
        createPlayer({ homeCity: "TW-PEN" }),
        createPlayer({ homeCity: "TW-PEN" }),
    ]);
    const title = `Farewell ${player.nickname}`;
    await createPost(player, { title, city: "TW-PEN" });
    await createPost(reader, { title: `Staying ${reader.nickname}`, city: "TW-PEN" });
    await createMatchFlows(callOverHttp).createFinishedMatch({ host: player, guest: reader });
    await getIdToken(player);
    const readerPage = await openApp({ player: reader, path: "/community" });
    await expect(readerPage.getByText(title)).toBeVisible();
    const page = await openApp({ player });
    const { getButton, getField, openSettings, submitLogin } = createAccountFlows(page, t);

    await openSettings();
    await getButton("settings.deletion.title").click();
    await expect(getButton("settings.deletion.submit")).toBeDisabled();
    await getField("settings.deletion.confirmationLabel", { word: "DELETE" }).fill("DELETE");
    await getButton("settings.deletion.submit").click();

    await expect(page.getByText(t("settings.deletion.done"))).toBeVisible();
    await submitLogin(player);
    await expect(page.getByText(t("errors.credentials-incorrect"))).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(
        player.userId,
    );
    await expect(callOverHttp(player, "createMatch")).rejects.toThrow(/profile-required|UNAUTHENTICATED/);

    const laterPage = await openApp({ player: reader, path: "/community" });
    await expect(laterPage.getByText(`Staying ${reader.nickname}`)).toBeVisible();
    await expect(laterPage.getByText(title)).toBeHidden();
    await getTab(laterPage, "Battle").click();
    await expect(laterPage.getByText("Deleted player")).toBeVisible();
});

test("a refused registration keeps the form and succeeds once corrected", async ({ openApp, t }) => {
    const inviter = await createPlayer();
    const registration = buildRegistration();
    const page = await openApp();
    const { fillRegistration, getButton, getField } = createAccountFlows(page, t);

    await fillRegistration({ ...registration, email: inviter.email, inviteCode: "ZZZZZZZ" });
    await getButton("accounts.register.submit").click();
    await expect(page.getByText(t("errors.email-in-use"))).toBeVisible();
    await getField("accounts.email").fill(registration.email);
    await getButton("accounts.register.submit").click();
    await expect(page.getByText(t("errors.code-unknown"))).toBeVisible();
    await getField("accounts.inviteCode").fill(inviter.inviteCode.toLowerCase());
    await getButton("accounts.register.submit").click();

    await expect(getTab(page, "Board")).toBeVisible();
});

test("an invite link outlasts a LINE sign-in and profile set-up, which happens once", async ({
    openApp,
    t,
}) => {
    const [inviter, subject] = [await createPlayer(), randomUUID()];
    const page = await openApp({ path: `/invite/${inviter.inviteCode}` });
    const { continueWithProvider, fillNewProfile, getButton, getField, signOut } = createAccountFlows(
        page,
        t,
    );

    await continueWithProvider("line", { subject });
    await fillNewProfile({ nickname: "Line player", homeCity: "TW-KIN" });
    await getButton("accounts.setup.submit").click();
    await expect(getField("me.invite.codeLabel")).toHaveValue(inviter.inviteCode);
    await getButton("common.back").click();
    await signOut();
    await continueWithProvider("line", { subject });

    await expect(page.getByRole("button", { name: "City: Kinmen" })).toBeVisible();
});

test("password reset answers alike for any address, and the new password signs in", async ({
    openApp,
    t,
}) => {
    const player = await createPlayer();
    const page = await openApp();
    const { getButton, getField, submitLogin } = createAccountFlows(page, t);

    for (const email of ["nobody@spinward.example", player.email]) {
        await getButton("accounts.login.forgotPassword").click();
        await getField("accounts.email").fill(` ${email.toUpperCase()} `);
        await getButton("accounts.reset.submit").click();
        await expect(page.getByText(t("accounts.reset.sentMessage", { email }))).toBeVisible();
        await getButton("accounts.reset.backToLogin").click();
    }
    await followResetLink({ email: player.email, newPassword: "new-password" });
    await submitLogin({ email: player.email, password: "new-password" });

    await expect(getTab(page, "Board")).toBeVisible();
});

test("private data never reaches AsyncStorage, and the next user of the phone sees nothing of the first", async ({
    openApp,
    t,
}) => {
    const [firstPlayer, secondPlayer] = await Promise.all([
        createPlayer({ homeCity: "TW-LIE", redDiamonds: 7319 }),
        createPlayer({ homeCity: "TW-TTT" }),
    ]);
    const venue = `Pier of ${firstPlayer.nickname}`;
    await createChallenge({ authorId: firstPlayer.userId, city: "TW-LIE", venue });
    const page = await openApp();
    const { signOut, submitLogin } = createAccountFlows(page, t);
    await submitLogin(firstPlayer);
    await expect(page.getByText(venue)).toBeVisible();
    await getTab(page, "Me").click();
    await page.getByRole("button", { name: t("me.shop"), exact: true }).click();
    await expect(page.getByText("+7,319")).toBeVisible();
    await navigateTo(page, "/compose");
    await page.getByRole("textbox", { name: "Title" }).fill("Unfinished draft");

    await expect.poll(() => readAsyncStorage(page)).toContain(venue);
    await expect.poll(() => readAsyncStorage(page)).toContain("Unfinished draft");
    await page.goto("/");
    expect(await readAsyncStorage(page)).not.toMatch(
        new RegExp(
            `${firstPlayer.email}|${firstPlayer.password}|${firstPlayer.inviteCode}|redDiamonds|\\b7319\\b|accessToken`,
        ),
    );

    await signOut();
    await submitLogin(secondPlayer);
    await expect(page.getByRole("button", { name: "City: Taitung" })).toBeVisible();
    await navigateTo(page, "/compose");
    await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("");
    expect(await readAsyncStorage(page)).not.toMatch(
        new RegExp(`${firstPlayer.userId}|${venue}|Unfinished draft`),
    );
});

test("signing out with an unsent score warns first", async ({ openApp, t }) => {
    const { host } = await createMatchFlows(callOverHttp).createLiveMatch();
    const page = await openApp({ player: host });
    await expect(page.getByRole("button", { name: /^Spin/ }).first()).toBeVisible();
    await page.context().setOffline(true);
    await recordFinish(page, "Spin", host);
    await navigateTo(page, "/settings");

    await page.getByRole("button", { name: t("app.signOut") }).click();

    await expect(page.getByText(t("settings.signOut.unsentScores", { count: 1 }))).toBeVisible();
    await expect(page.getByRole("button", { name: t("settings.signOut.discardScores") })).toBeVisible();
});
