import { LOOPBACK_HOST, ports } from "../../../dev/environment.js";
import { PROJECT_ID } from "../../../dev/ports.js";

/** Returns the steps of the sign-in and settings screens for one page, in the language of `t`. */
export function createAccountFlows(page, t) {
    const getButton = (key) => page.getByRole("button", { name: t(key), exact: true });
    const getField = (key, options) => page.getByRole("textbox", { name: t(key, options), exact: true });

    async function submitLogin({ email, password }) {
        await getField("accounts.email").fill(email);
        await getField("accounts.password").fill(password);
        await getButton("accounts.login.submit").click();
    }

    async function fillNewProfile({ nickname, homeCity = "TW-TPE", inviteCode = "" }) {
        await getField("accounts.nickname").fill(nickname);
        await getButton("accounts.homeCity").click();
        await page
            .getByRole("dialog")
            .getByLabel(t(`cities.${homeCity}`), { exact: true })
            .click();
        await getField("accounts.inviteCode").fill(inviteCode);
        await page.getByRole("checkbox", { name: t("accounts.acceptTerms") }).click();
    }

    async function fillRegistration({ email, password, ...profile }) {
        await getButton("accounts.login.register").click();
        await getField("accounts.email").fill(email);
        await getField("accounts.password").fill(password);
        await fillNewProfile(profile);
    }

    /** Signs in with a provider's button. `answer` is the `fakeSignIn` value of dev/fakeSignInProviders.js. */
    async function continueWithProvider(providerName, answer) {
        await page.evaluate((value) => (globalThis.fakeSignIn = value), answer);
        await getButton(`accounts.login.providers.${providerName}`).click();
    }

    async function openSettings() {
        await page.getByRole("tab", { name: t("app.tabs.Me"), exact: true }).click();
        await getButton("me.menu.settings").click();
    }

    async function signOut() {
        await openSettings();
        await getButton("app.signOut").click();
        await page
            .getByRole("dialog")
            .getByRole("button", { name: t("app.signOut") })
            .click();
    }

    return {
        getButton,
        getField,
        submitLogin,
        fillNewProfile,
        fillRegistration,
        continueWithProvider,
        openSettings,
        signOut,
    };
}

/** Chooses a new password through the link of the last reset email, which the Auth emulator keeps. */
export async function followResetLink({ email, newPassword }) {
    const response = await fetch(
        `http://${LOOPBACK_HOST}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
    );
    const { oobLink } = (await response.json()).oobCodes.findLast((oobCode) => oobCode.email === email);
    await fetch(`${oobLink}&newPassword=${newPassword}`);
}
