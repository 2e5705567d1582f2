import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { createPlayer } from "../../../dev/seed/createPlayer.js";
import { readDocument } from "../../../tests/support/documents.js";
import { setNetworkConnected } from "../../../tests/support/phone/deviceEvents.js";
import { secureStoreItems } from "../../../tests/support/phone/fakeSecureStore.js";
import { renderApp } from "../../../tests/support/phone/renderApp.jsx";
import { pressControl, submitLogin, typeText } from "../../../tests/support/phone/userActions.js";
import { REQUEST_TIMEOUT_MS } from "../../data/core/requestErrors.js";
import { createKeychain } from "../../services/keychain.js";
import { getUserStorageKey } from "../../services/userStorage.js";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => ({ type: "opened" })) }));

const { fetch: originalFetch, setTimeout: originalSetTimeout } = globalThis;

afterEach(() => {
    Object.assign(globalThis, { fetch: originalFetch, setTimeout: originalSetTimeout });
    delete globalThis.fakeSignIn;
});

/**
 * Submits a form while the requests to `endpoint` are held, and fires the app's request timeout.
 * Returns the function that lets those requests through.
 */
async function submitUntilTimeout(endpoint, submitForm) {
    let releaseRequests;
    const released = new Promise((resolve) => (releaseRequests = resolve));
    const heldUrls = [];
    globalThis.fetch = async (url, options) => {
        if (url.includes(endpoint)) {
            heldUrls.push(url);
            await released;
        }
        return originalFetch(url, options);
    };
    // Testing Library would take a Jest spy on setTimeout for fake timers.
    let fireTimeout;
    globalThis.setTimeout = (callback, delay, ...timerArguments) => {
        if (delay === REQUEST_TIMEOUT_MS) {
            fireTimeout = callback;
        }
        return originalSetTimeout(callback, delay, ...timerArguments);
    };

    await submitForm();
    await waitFor(() => expect(heldUrls).not.toEqual([]));
    await screen.findByRole("button", { busy: true });
    act(fireTimeout);
    await screen.findByText("That took too long. Check your signal and try again.");
    return releaseRequests;
}

describe("the session", () => {
    test("is kept only in the keychain, and survives a restart", async () => {
        const player = await createPlayer();
        await renderApp();
        await submitLogin(player);
        await screen.findByRole("tab", { name: "Board" });

        await renderApp({ path: "/settings" });

        expect(await screen.findByText(player.email)).toBeOnTheScreen();
        expect([...secureStoreItems.values()].join("")).toContain("refreshToken");
        const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
        expect(JSON.stringify(storedItems)).not.toMatch(new RegExp(`refreshToken|${player.email}`));
    });

    test("is read from the server when its copy in the keychain is damaged", async () => {
        await createKeychain().setItem("spinward-session", '{"userId":');

        await renderApp({ player: await createPlayer() });

        expect(await screen.findByRole("tab", { name: "Board" })).toBeOnTheScreen();
    });

    test("is cleared from the keychain and AsyncStorage by signing out", async () => {
        const player = await createPlayer();
        await AsyncStorage.setItem(getUserStorageKey(player.userId, "draft"), "{}");
        await renderApp({ player, path: "/settings" });

        await pressControl("Sign out");
        await screen.findByText("Sign out?");
        await pressControl("Sign out");

        expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
        await waitFor(() => expect([...secureStoreItems.keys()]).toEqual([]));
        expect(await AsyncStorage.getAllKeys()).toEqual([]);
    });
});

describe("after the timeout", () => {
    test("a late sign-in stores nothing, and a retry succeeds", async () => {
        const player = await createPlayer();
        const { firebase } = await renderApp();
        const releaseRequests = await submitUntilTimeout("signInWithPassword", () => submitLogin(player));

        releaseRequests();
        await waitFor(() => expect(firebase.signInClient.auth.currentUser).not.toBeNull());

        expect(firebase.auth.currentUser).toBeNull();
        expect(secureStoreItems.size).toBe(0);
        await pressControl("Sign in");
        expect(await screen.findByRole("tab", { name: "Board" })).toBeOnTheScreen();
    });

    test("a retried registration continues with the user that the late request created", async () => {
        const { firebase } = await renderApp({ path: "/register" });
        await typeText("Email", `${randomUUID()}@spinward.example`);
        await typeText("Password", "12345678");
        await typeText("Nickname", "Latecomer");
        await pressControl("Home city");
        fireEvent.press(await screen.findByLabelText("Kinmen"));
        await pressControl(/I accept/, "checkbox");
        const releaseRequests = await submitUntilTimeout("signUp", () => pressControl("Create account"));
        releaseRequests();
        await waitFor(() => expect(firebase.signInClient.auth.currentUser).not.toBeNull());
        const { uid: userId } = firebase.signInClient.auth.currentUser;

        await pressControl("Create account");

        expect(await screen.findByRole("tab", { name: "Board" })).toBeOnTheScreen();
        expect(await readDocument(`users/${userId}`)).toMatchObject({ nickname: "Latecomer" });
    });
});

test("a wrong password is explained, keeps the email and stores nothing", async () => {
    const { email } = await createPlayer();
    await renderApp();

    await submitLogin({ email, password: "wrong-password" });

    expect(await screen.findByText("The email or password is incorrect.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(email);
    expect(secureStoreItems.size).toBe(0);
});

test("signing in without a network says so at once", async () => {
    await renderApp();
    await screen.findByLabelText("Email");
    setNetworkConnected(false);

    await submitLogin({ email: "mei@spinward.example", password: "12345678" });

    expect(
        await screen.findByText("You're offline. Connect to the internet and try again."),
    ).toBeOnTheScreen();
});

test.each([
    ["refused", "That sign-in couldn't be confirmed. Please try again."],
    ["unconfigured", "This way of signing in isn't available yet. Use your email instead."],
])(
    "a provider that is %s is explained, and a cancelled retry shows no error",
    async (outcome, expectedMessage) => {
        await renderApp();
        globalThis.fakeSignIn = { outcome };
        await pressControl("Continue with LINE");
        await screen.findByText(expectedMessage);

        globalThis.fakeSignIn = { outcome: "cancelled" };
        await pressControl("Continue with LINE");

        await waitFor(() => expect(screen.queryByText(expectedMessage)).not.toBeOnTheScreen());
        expect(await screen.findByRole("button", { name: "Continue with LINE", busy: false })).toBeEnabled();
    },
);

test("the privacy policy opens in the in-app browser, in the app's language", async () => {
    const { config } = await renderApp();

    await pressControl("Privacy policy", "link");

    expect(openBrowserAsync).toHaveBeenCalledWith(`${config.publicPagesUrl}/privacy?lang=en`);
});
