import { createHash, generateKeyPairSync } from "node:crypto";

import { DAY_MS, formatAccountToken } from "@spinward/domain";
import { Timestamp } from "firebase-admin/firestore";

import { createPlayer } from "../../dev/seed/createPlayer.js";
import { createReceiptValidator } from "../../functions/src/diamonds/createReceiptValidator.js";
import { diamondsArea } from "../../functions/src/diamonds/index.js";
import { getPurchaseReference } from "../../functions/src/diamonds/storePurchases.js";
import { issueCertificate } from "../support/certificates.js";
import { createBackend } from "../support/createBackend.js";
import { expectDiamondBalance, readLedger } from "../support/diamonds.js";
import { updateDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";
import { issueAppleChain, startFakeAppStore, startFakeGooglePlay } from "../support/storeServers.js";

let appStore;
let googlePlay;
let settings;
let buyer;

const endpoints = {};
const { callAs, services } = createBackend({
    receiptValidator: createReceiptValidator(() => settings, endpoints),
});

function redeemReceipt(receipt, player = buyer) {
    return callAs(player, "redeemReceipt", receipt);
}

function deriveAccountToken({ userId }) {
    return formatAccountToken(createHash("sha256").update(userId).digest("hex"));
}

beforeAll(async () => {
    [appStore, googlePlay] = await Promise.all([startFakeAppStore(), startFakeGooglePlay()]);
});
beforeEach(async () => {
    Object.assign(endpoints, { appStore: appStore.endpoints, googlePlay: googlePlay.endpoints });
    Object.assign(appStore.forcedStatuses, { Production: null, Sandbox: null });
    Object.assign(googlePlay.forcedStatuses, { get: null, consume: null });
    settings = { appStore: { ...appStore.settings }, googlePlay: { ...googlePlay.settings } };
    buyer = await createPlayer();
});
afterAll(() => {
    appStore.close();
    googlePlay.close();
});

describe("App Store", () => {
    test("a purchase credits its pack through the ledger", async () => {
        const receipt = await appStore.addPurchase();

        expect(await redeemReceipt(receipt)).toMatchObject({ diamondCount: 10 });
        expect(await readLedger(buyer)).toMatchObject([
            { delta: 10, reason: "purchase", storeTransactionId: receipt.storeTransactionId },
        ]);
        await expectDiamondBalance(buyer, 10);
    });

    test("the quantity multiplies the pack", async () => {
        await redeemReceipt(await appStore.addPurchase({ quantity: 3 }));

        await expectDiamondBalance(buyer, 30);
    });

    test.each([
        ["does not know the transaction", null],
        ["answers 401 before the first release", 401],
    ])("the sandbox is asked when production %s", async (_description, productionStatus) => {
        appStore.forcedStatuses.Production = productionStatus;
        const receipt = await appStore.addPurchase({ environment: "Sandbox" });

        await redeemReceipt(receipt);

        expect((await getPurchaseReference(receipt).get()).data()).toMatchObject({
            diamondCount: 10,
            isTest: true,
        });
    });

    test.each([
        ["of another app", { bundleId: "app.other" }, "receipt-invalid"],
        ["of another product", { productId: "diamonds_30" }, "receipt-invalid"],
        ["that is not a consumable", { type: "Non-Consumable" }, "receipt-invalid"],
        ["that was refunded", { revocationDate: 1 }, "receipt-revoked"],
    ])("a transaction %s credits nothing", async (_description, fields, expectedReason) => {
        await expectRefusal(redeemReceipt(await appStore.addPurchase(fields)), expectedReason);
        await expectDiamondBalance(buyer, 0);
    });

    test.each(["404404", "not-a-number"])(
        "the unknown transaction %s is invalid",
        async (storeTransactionId) => {
            await expectRefusal(
                redeemReceipt({ store: "appStore", productId: "diamonds_10", storeTransactionId }),
                "receipt-invalid",
            );
        },
    );

    test("a credited transaction does not credit again under an ID with a leading zero", async () => {
        const receipt = await appStore.addPurchase();
        await redeemReceipt(receipt);

        await expectRefusal(
            redeemReceipt({ ...receipt, storeTransactionId: `0${receipt.storeTransactionId}` }),
            "receipt-invalid",
        );
    });

    const issueOtherRoot = () => issueCertificate({ name: "Root", isAuthority: true });
    test.each([
        ["another root", () => ({ chain: issueAppleChain(issueOtherRoot()) }), /not the pinned root/],
        [
            "an intermediate that the pinned root did not sign",
            (root) => ({ chain: issueAppleChain(root, { intermediate: { issuer: issueOtherRoot() } }) }),
            /not signed by the next/,
        ],
        [
            "a leaf of another intermediate",
            (root) => ({ chain: [issueAppleChain(root)[0], ...issueAppleChain(root).slice(1)] }),
            /not signed by the next/,
        ],
        [
            "an intermediate that is no authority",
            (root) => ({ chain: issueAppleChain(root, { intermediate: { isAuthority: false } }) }),
            /not signed by the next/,
        ],
        [
            "a leaf without Apple's extension",
            (root) => ({ chain: issueAppleChain(root, { leaf: { markerOid: null } }) }),
            /lacks its App Store extension/,
        ],
        [
            "an intermediate without Apple's extension",
            (root) => ({ chain: issueAppleChain(root, { intermediate: { markerOid: null } }) }),
            /lacks its App Store extension/,
        ],
        [
            "an expired leaf",
            (root) => ({ chain: issueAppleChain(root, { leaf: { lastYear: 2001 } }) }),
            /not valid at/,
        ],
        ["a chain of two", (root) => ({ chain: issueAppleChain(root).slice(0, 2) }), /Expected 3/],
        [
            "another key's signature",
            () => ({ signingKey: issueOtherRoot().privateKey }),
            /signature verification failed/,
        ],
    ])("a response with %s credits nothing", async (_description, buildOptions, expectedMessage) => {
        const receipt = await appStore.addPurchase(buildOptions(appStore.root));

        await expect(redeemReceipt(receipt)).rejects.toThrow(expectedMessage);
        await expectDiamondBalance(buyer, 0);
    });

    test.each([429, 500])("a receipt is credited on the retry after status %i", async (status) => {
        const receipt = await appStore.addPurchase();
        appStore.forcedStatuses.Production = status;
        await expectRefusal(redeemReceipt(receipt), "store-unreachable");

        appStore.forcedStatuses.Production = null;
        await redeemReceipt(receipt);

        await expectDiamondBalance(buyer, 10);
    });

    test("a store that refuses the connection is unreachable", async () => {
        const closedStore = await startFakeAppStore();
        closedStore.close();
        endpoints.appStore = closedStore.endpoints;

        await expectRefusal(redeemReceipt(await appStore.addPurchase()), "store-unreachable");
    });

    test("a key that Apple rejects makes the store unavailable, not the receipt invalid", async () => {
        const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
        settings.appStore.privateKey = privateKey.export({ type: "pkcs8", format: "pem" });

        await expectRefusal(redeemReceipt(await appStore.addPurchase()), "store-unavailable");
    });

    test("a purchase with an account token is credited only to that account", async () => {
        const receipt = await appStore.addPurchase({
            appAccountToken: deriveAccountToken(buyer).toUpperCase(),
        });

        await expectRefusal(redeemReceipt(receipt, await createPlayer()), "receipt-used");
        expect(await redeemReceipt(receipt)).toMatchObject({ diamondCount: 10 });
    });
});

describe("Google Play", () => {
    test("a purchase is credited, then consumed", async () => {
        const { receipt, purchase } = googlePlay.addPurchase({
            obfuscatedExternalAccountId: deriveAccountToken(buyer),
        });

        await redeemReceipt(receipt);

        await expectDiamondBalance(buyer, 30);
        expect(purchase.consumptionState).toBe(1);
    });

    test("a pending purchase is neither credited nor consumed until it is paid", async () => {
        const { receipt, purchase } = googlePlay.addPurchase({ purchaseState: 2 });
        await expectRefusal(redeemReceipt(receipt), "purchase-pending");
        await expectDiamondBalance(buyer, 0);
        expect(purchase.consumptionState).toBe(0);

        purchase.purchaseState = 0;
        await redeemReceipt(receipt);

        await expectDiamondBalance(buyer, 30);
    });

    test.each([
        ["a cancelled purchase", { purchaseState: 1 }, "receipt-revoked"],
        ["another product", { productId: "diamonds_10" }, "receipt-invalid"],
        ["another account's purchase", { obfuscatedExternalAccountId: "other" }, "receipt-used"],
    ])("%s credits nothing", async (_description, fields, expectedReason) => {
        await expectRefusal(redeemReceipt(googlePlay.addPurchase(fields).receipt), expectedReason);
        await expectDiamondBalance(buyer, 0);
    });

    test.each([
        [400, "receipt-invalid"],
        [410, "receipt-invalid"],
        [403, "store-unavailable"],
        [503, "store-unreachable"],
    ])("status %i is reported as %s", async (status, expectedReason) => {
        googlePlay.forcedStatuses.get = status;

        await expectRefusal(redeemReceipt(googlePlay.addPurchase().receipt), expectedReason);
    });

    test("a service account that Google rejects makes the store unavailable", async () => {
        settings.googlePlay.clientEmail = "other@spinward.example";

        await expectRefusal(redeemReceipt(googlePlay.addPurchase().receipt), "store-unavailable");
    });

    test("the clean-up consumes a purchase whose first consumption failed", async () => {
        const { receipt, purchase } = googlePlay.addPurchase();
        googlePlay.forcedStatuses.consume = 503;
        await redeemReceipt(receipt);
        expect(purchase.consumptionState).toBe(0);

        googlePlay.forcedStatuses.consume = null;
        await diamondsArea.runCleanup(Date.now(), services);

        expect(purchase.consumptionState).toBe(1);
        await expectDiamondBalance(buyer, 30);
    });

    test("the clean-up stops retrying after Google's three-day deadline", async () => {
        const { receipt } = googlePlay.addPurchase();
        googlePlay.forcedStatuses.consume = 503;
        await redeemReceipt(receipt);

        await diamondsArea.runCleanup(Date.now() + 4 * DAY_MS, services);

        expect((await getPurchaseReference(receipt).get()).get("needsConsumption")).toBe(false);
    });
});

describe("either store", () => {
    test("a replayed receipt succeeds again and credits once", async () => {
        const receipt = await appStore.addPurchase();
        await redeemReceipt(receipt);

        expect(await redeemReceipt(receipt)).toMatchObject({ diamondCount: 10 });
        await expectDiamondBalance(buyer, 10);
    });

    test("a receipt sent twice at once credits once", async () => {
        const { receipt } = googlePlay.addPurchase();

        await Promise.all([redeemReceipt(receipt), redeemReceipt(receipt)]);

        await expectDiamondBalance(buyer, 30);
    });

    test("a receipt that one account redeemed is refused to another", async () => {
        const receipt = await appStore.addPurchase();
        await redeemReceipt(receipt);

        await expectRefusal(redeemReceipt(receipt, await createPlayer()), "receipt-used");
    });

    test("erasing an account removes its ledger and keeps its purchase IDs against replay", async () => {
        const receipt = await appStore.addPurchase();
        await redeemReceipt(receipt);

        await diamondsArea.eraseUserData(buyer.userId);

        expect(await readLedger(buyer)).toEqual([]);
        expect((await getPurchaseReference(receipt).get()).get("userId")).toBeNull();
        await expectRefusal(redeemReceipt(receipt, await createPlayer()), "receipt-used");
    });

    test("a suspended buyer is credited", async () => {
        await updateDocument(`users/${buyer.userId}/private/account`, { suspendedAt: Timestamp.now() });

        await redeemReceipt(await appStore.addPurchase());

        await expectDiamondBalance(buyer, 10);
    });

    test.each(["appStore", "googlePlay"])("%s without a key reports itself unavailable", async (store) => {
        settings[store].privateKey = "";

        await expectRefusal(
            redeemReceipt({ store, productId: "diamonds_10", storeTransactionId: "1" }),
            "store-unavailable",
        );
    });

    test("a product outside the catalogue is refused", async () => {
        await expectRefusal(
            redeemReceipt({ ...(await appStore.addPurchase()), productId: "diamonds_9999" }),
            "product-unknown",
        );
    });
});
