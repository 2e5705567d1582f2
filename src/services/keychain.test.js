import * as SecureStore from "expo-secure-store";

import { secureStoreItems } from "../../tests/support/phone/fakeSecureStore.js";
import { createKeychain } from "./keychain.js";

jest.mock("expo-secure-store", () => {
    const fakeSecureStore = require("../../tests/support/phone/fakeSecureStore.js");
    return { __esModule: true, ...fakeSecureStore, setItemAsync: jest.fn(fakeSecureStore.setItemAsync) };
});

const AUTH_KEY = "firebase:authUser:key:[DEFAULT]";
const LONG_VALUE = "陀😈x".repeat(1000);

afterEach(() => secureStoreItems.clear());

test("a long value under Auth's key survives a restart", async () => {
    await createKeychain().setItem(AUTH_KEY, LONG_VALUE);

    expect(await createKeychain().getItem(AUTH_KEY)).toBe(LONG_VALUE);
});

test("keys that differ only in a forbidden character stay apart", async () => {
    const keychain = createKeychain();

    await keychain.setItem("a:b", "value");

    expect(await keychain.getItem("a[b")).toBeNull();
});

test("removing a rewritten item leaves nothing behind", async () => {
    const keychain = createKeychain();
    keychain.setItem(AUTH_KEY, LONG_VALUE);
    keychain.setItem(AUTH_KEY, "short");

    await keychain.removeItem(AUTH_KEY);

    expect(secureStoreItems.size).toBe(0);
});

test("an interrupted write keeps the old value", async () => {
    const keychain = createKeychain();
    await keychain.setItem(AUTH_KEY, "old");
    SecureStore.setItemAsync.mockRejectedValueOnce(new Error("Interrupted."));

    await expect(keychain.setItem(AUTH_KEY, LONG_VALUE)).rejects.toThrow("Interrupted.");

    expect(await keychain.getItem(AUTH_KEY)).toBe("old");
});
