import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createFakeBilling } from "../../../dev/fakeBilling.js";
import { createPlayer } from "../../../dev/seed/createPlayer.js";
import { expectDiamondBalance } from "../../../tests/support/diamonds.js";
import { setNetworkConnected } from "../../../tests/support/phone/deviceEvents.js";
import { renderApp } from "../../../tests/support/phone/renderApp.jsx";
import { createBilling } from "../../services/billing.js";
import { readStoredReceipts } from "../../services/receiptStorage.js";

async function buySmallestPack() {
    fireEvent.press(await screen.findByRole("button", { name: "Buy 10 red diamonds for NT$30" }));
}

afterEach(() => {
    delete globalThis.fakeBilling;
});

test("a receipt that could not be sent stays in the keychain and is credited at the next launch", async () => {
    const player = await createPlayer();
    const fakeBilling = createFakeBilling();
    async function purchaseThenDisconnect(productId) {
        const purchase = await fakeBilling.purchase(productId);
        setNetworkConnected(false);
        return purchase;
    }
    const services = { billing: { ...fakeBilling, purchase: purchaseThenDisconnect } };
    const { keychain } = await renderApp({ player, path: "/shop", services });
    await buySmallestPack();
    await screen.findByText("Paid, not added yet");
    const [{ storeTransactionId }] = await readStoredReceipts(keychain, player.userId);
    const plainItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    screen.unmount();

    setNetworkConnected(true);
    await renderApp({ player });

    await waitFor(async () => expect(await readStoredReceipts(keychain, player.userId)).toEqual([]));
    await expectDiamondBalance(player, 10);
    expect(JSON.stringify(plainItems)).not.toContain(storeTransactionId);
});

test.each([
    ["cancelled", /Purchase cancelled/],
    ["failed", /couldn't complete the purchase/],
    ["pending", "Waiting for payment"],
])("a %s purchase is explained and credits nothing", async (outcome, expectedText) => {
    const player = await createPlayer();
    globalThis.fakeBilling = { outcome };
    await renderApp({ player, path: "/shop" });

    await buySmallestPack();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    await expectDiamondBalance(player, 0);
});

test("the production billing service makes the shop say that purchases are unavailable", async () => {
    await renderApp({ player: await createPlayer(), path: "/shop", services: { billing: createBilling() } });

    expect(await screen.findByText(/Purchases aren't available/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Buy 10 red diamonds" })).toBeDisabled();
});

test("a purchase that began at Create tournament goes on to the editor", async () => {
    await renderApp({ player: await createPlayer(), path: "/events" });
    fireEvent.press(await screen.findByRole("button", { name: /^Create tournament/ }));

    await buySmallestPack();

    expect(await screen.findByText("New tournament")).toBeOnTheScreen();
});
