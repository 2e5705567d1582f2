import { screen, waitFor } from "@testing-library/react-native";
import { createPlayer } from "../../../dev/seed/createPlayer.js";
import { readDocument } from "../../../tests/support/documents.js";
import { secureStoreItems } from "../../../tests/support/phone/fakeSecureStore.js";
import { renderApp } from "../../../tests/support/phone/renderApp.jsx";
import { pressControl, typeText } from "../../../tests/support/phone/userActions.js";
import { updateStoredReceipts } from "../../services/receiptStorage.js";

test("a new nickname is saved and shown on return", async () => {
    const player = await createPlayer();
    await renderApp({ player, path: "/settings" });

    await pressControl("Edit profile");
    await typeText("Nickname", " 小美 ");
    await pressControl("Save");

    expect(await screen.findByRole("button", { name: "Blocked players" })).toBeOnTheScreen();
    expect(await screen.findByText("小美")).toBeOnTheScreen();
    expect(await readDocument(`users/${player.userId}`)).toMatchObject({ nickname: "小美" });
});

test("the chosen language survives a restart", async () => {
    await renderApp({ player: await createPlayer(), path: "/settings" });
    await pressControl("Language, English");
    await pressControl("繁體中文", "radio");
    await screen.findByText("設定");

    await renderApp();

    expect(await screen.findByRole("tab", { name: "我的" })).toBeOnTheScreen();
});

test.each([
    [[], 0],
    [["moderator"], 1],
])("with the roles %j there are %i moderation rows", async (roles, expectedCount) => {
    await renderApp({ player: await createPlayer({ roles }), path: "/settings" });

    await screen.findByText("Blocked players");

    expect(screen.queryAllByText("Moderation queue")).toHaveLength(expectedCount);
});

test("deleting the account empties the keychain, uncredited receipts included", async () => {
    const player = await createPlayer();
    const { keychain } = await renderApp({ player, path: "/settings/delete-account" });
    await typeText("Type DELETE to confirm", "DELETE");
    const receipt = { store: "appStore", productId: "unknown", storeTransactionId: "1", failureReason: null };
    await updateStoredReceipts(keychain, player.userId, () => [receipt]);

    await pressControl("Delete my account");

    await screen.findByText("Your account has been deleted");
    await waitFor(() => expect([...secureStoreItems.keys()]).toEqual([]));
});
