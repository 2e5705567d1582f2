import { createPlayer, TEST_PASSWORD } from "../../dev/seed/createPlayer.js";
import { expect, test } from "../support/browser/fixtures.js";
import { failBackend, navigateTo, stallBackend } from "../support/browser/pageStates.js";

const MEI = { email: "mei@spinward.example", password: TEST_PASSWORD };

function setBillingOutcome(page, outcome) {
    return page.evaluate((settings) => (globalThis.fakeBilling = settings), { outcome });
}

async function buyPack(page, outcome) {
    await setBillingOutcome(page, outcome);
    await page.getByRole("button", { name: "NT$30" }).click();
}

test("balance and history", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: MEI, path: "/shop" });
    await expect(page.getByText(t("shop.ledger.refund"), { exact: true })).toBeVisible();
    await capture(page, "shop");

    await page.mouse.move(195, 400);
    await page.mouse.wheel(0, 2000);
    await capture(page, "history");

    await page.mouse.wheel(0, -2000);
    await page.context().setOffline(true);
    await expect(page.getByRole("status").getByText(t("common.offline"), { exact: true })).toBeVisible();
    await capture(page, "offline");
});

test("purchase states", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: await createPlayer(), path: "/shop?requiredDiamonds=10" });
    await expect(page.getByText(t("shop.ledger.empty.title"))).toBeVisible();
    await capture(page, "shortfall");

    for (const outcome of ["cancelled", "failed"]) {
        await buyPack(page, outcome);
        await expect(page.getByText(t(`errors.purchase-${outcome}`))).toBeVisible();
        await capture(page, outcome);
    }

    await buyPack(page, "invalid");
    await expect(page.getByText(t("shop.receipt.invalid.title"))).toBeVisible();
    await capture(page, "receipt-invalid");
    await page.getByRole("button", { name: t("shop.receipt.discard.action") }).click();
    await page
        .getByRole("dialog")
        .getByRole("button", { name: t("shop.receipt.discard.action") })
        .click();

    await buyPack(page, "pending");
    await expect(page.getByText(t("shop.receipt.pending.title"))).toBeVisible();
    await capture(page, "payment-pending");
});

test("paid but not credited", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: await createPlayer(), path: "/shop" });
    await expect(page.getByText(t("shop.ledger.empty.title"))).toBeVisible();
    const endFailure = await failBackend(page);
    await buyPack(page);
    await expect(page.getByText(t("shop.receipt.uncredited.title"))).toBeVisible();
    await capture(page, "uncredited");

    endFailure();
    await page.getByRole("button", { name: t("shop.receipt.check") }).click();
    await expect(page.getByText(t("shop.ledger.purchase"), { exact: true })).toBeVisible();
    await capture(page, "credited");
});

test("unavailable, with the history loading", async ({ openApp, t, capture }) => {
    const page = await openApp({ player: await createPlayer(), path: "/events" });
    await expect(page.getByText(t("events.empty.title"))).toBeVisible();
    await setBillingOutcome(page, "unavailable");
    const resumeBackend = await stallBackend(page);
    await navigateTo(page, "/shop");
    await expect(page.getByText(t("errors.billing-unavailable"))).toBeVisible();
    await capture(page, "unavailable");
    resumeBackend();
});
