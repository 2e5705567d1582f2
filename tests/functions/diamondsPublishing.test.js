import { randomUUID } from "node:crypto";

import { MINUTE_MS } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { createPlayer } from "../../dev/seed/createPlayer.js";
import { diamondsArea } from "../../functions/src/diamonds/index.js";
import { publishPaidItem } from "../../functions/src/diamonds/publishPaidItem.js";
import { refundDiamonds } from "../../functions/src/diamonds/refundDiamonds.js";
import { spendDiamonds } from "../../functions/src/diamonds/spendDiamonds.js";
import { createBackend } from "../support/createBackend.js";
import { expectDiamondBalance, readLedger } from "../support/diamonds.js";
import { readCollection } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";

const { functions, services } = createBackend();

function buildRequest({ userId }) {
    return {
        userId,
        requestId: randomUUID(),
        reason: "post",
        now: Date.now(),
        writeItem(transaction) {
            const reference = getFirestore().collection(`users/${userId}/items`).doc();
            transaction.create(reference, {});
            return reference.id;
        },
    };
}

async function listItemIds({ userId }) {
    return (await readCollection(`users/${userId}/items`)).map((item) => item.id);
}

function runCleanupAfter(delayMs) {
    return diamondsArea.runCleanup(Date.now() + delayMs, services);
}

function failWrite() {
    throw new Error("The item's write failed.");
}

test("publishing creates the item and consumes one charge", async () => {
    const player = await createPlayer({ redDiamonds: 3 });

    const itemId = await publishPaidItem(buildRequest(player));

    expect(await listItemIds(player)).toEqual([itemId]);
    expect(await readLedger(player)).toMatchObject([
        { delta: 3 },
        { delta: -1, reason: "post", status: "consumed" },
    ]);
    await expectDiamondBalance(player, 2);
});

test("a balance below the price is refused without an item or a charge", async () => {
    const player = await createPlayer({ redDiamonds: 9 });

    await expectRefusal(
        publishPaidItem({ ...buildRequest(player), reason: "tournament" }),
        "insufficient-diamonds",
    );

    expect(await listItemIds(player)).toEqual([]);
    await expectDiamondBalance(player, 9);
});

test("a retry after the last diamond was spent returns the same item", async () => {
    const player = await createPlayer({ redDiamonds: 1 });
    const request = buildRequest(player);
    const itemId = await publishPaidItem(request);

    expect(await publishPaidItem(request)).toBe(itemId);
    await expectDiamondBalance(player, 0);
});

test("a double tap ends with one item and one charge", async () => {
    const player = await createPlayer({ redDiamonds: 5 });
    const request = buildRequest(player);

    const [firstId, secondId] = await Promise.all([publishPaidItem(request), publishPaidItem(request)]);

    expect(secondId).toBe(firstId);
    expect(await listItemIds(player)).toEqual([firstId]);
    await expectDiamondBalance(player, 4);
});

test("of two requests racing for the last diamond, one publishes", async () => {
    const player = await createPlayer({ redDiamonds: 1 });

    const results = await Promise.allSettled([
        publishPaidItem(buildRequest(player)),
        publishPaidItem(buildRequest(player)),
    ]);

    expect(results.map((result) => result.reason?.details.reason ?? "published").sort()).toEqual([
        "insufficient-diamonds",
        "published",
    ]);
    expect(await listItemIds(player)).toHaveLength(1);
    await expectDiamondBalance(player, 0);
});

test("a failure after the charge is refunded through a ledger entry", async () => {
    const player = await createPlayer({ redDiamonds: 1 });

    await expect(publishPaidItem({ ...buildRequest(player), writeItem: failWrite })).rejects.toThrow(
        "write failed",
    );

    expect(await readLedger(player)).toMatchObject([
        { delta: 1 },
        { delta: -1, status: "refunded" },
        { delta: 1, reason: "refund" },
    ]);
    await expectDiamondBalance(player, 1);
});

test("a retry after a refund is charged, so the item is not free", async () => {
    const player = await createPlayer({ redDiamonds: 2 });
    const request = buildRequest(player);
    await expect(publishPaidItem({ ...request, writeItem: failWrite })).rejects.toThrow("write failed");

    await publishPaidItem(request);

    expect(await listItemIds(player)).toHaveLength(1);
    await expectDiamondBalance(player, 1);
});

describe("after a crash between the charge and the item", () => {
    let player;
    let request;

    beforeEach(async () => {
        player = await createPlayer({ redDiamonds: 1 });
        request = buildRequest(player);
        await spendDiamonds(request);
    });

    test("the clean-up refunds the charge once", async () => {
        await runCleanupAfter(5 * MINUTE_MS);
        await runCleanupAfter(10 * MINUTE_MS);

        await expectDiamondBalance(player, 1);
    });

    test("the clean-up leaves a charge whose request may still be running", async () => {
        await runCleanupAfter(0);

        await expectDiamondBalance(player, 0);
    });

    test("a retry uses the pending charge, which the clean-up then leaves", async () => {
        await publishPaidItem(request);
        await runCleanupAfter(5 * MINUTE_MS);

        expect(await listItemIds(player)).toHaveLength(1);
        await expectDiamondBalance(player, 0);
    });
});

test("a consumed charge cannot be refunded", async () => {
    const player = await createPlayer({ redDiamonds: 1 });
    const request = buildRequest(player);
    const chargeId = await spendDiamonds(request);
    await publishPaidItem(request);

    await refundDiamonds({ userId: player.userId, chargeId, now: Date.now() });

    await expectDiamondBalance(player, 0);
});

test("two users with the same request ID are charged separately", async () => {
    const players = [await createPlayer({ redDiamonds: 1 }), await createPlayer({ redDiamonds: 1 })];

    for (const player of players) {
        await publishPaidItem({ ...buildRequest(player), requestId: "same" });
        await expectDiamondBalance(player, 0);
    }
});

test("spending and refunding are not deployed as functions", () => {
    expect(Object.keys(functions).filter((name) => /Diamonds$/.test(name))).toEqual([]);
});
