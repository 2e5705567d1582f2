import { findCoveringPack, receiptSchema } from "./catalogue.js";

const RECEIPT = { store: "googlePlay", productId: "diamonds_10", storeTransactionId: "abc.AO-J1O_x" };

test.each([
    [1, 10],
    [10, 10],
    [11, 30],
    [100, 100],
])("a shortfall of %i is covered by the pack of %i", (missingCount, expectedCount) => {
    expect(findCoveringPack(missingCount).diamondCount).toBe(expectedCount);
});

test.each([0, -2, 101])("no pack is suggested for a shortfall of %i", (missingCount) => {
    expect(findCoveringPack(missingCount)).toBeNull();
});

test("a receipt cannot name its own amount", () => {
    expect(receiptSchema.parse({ ...RECEIPT, diamondCount: 999 })).toEqual(RECEIPT);
});

test.each(["", "..", "a/b", "a?b", "a:consume", "a".repeat(1001)])(
    "transaction ID %# is refused, since it is not one path segment of at most 1,000 characters",
    (storeTransactionId) => {
        const { error } = receiptSchema.safeParse({ ...RECEIPT, storeTransactionId });

        expect(error.issues[0].message).toBe("receipt-invalid");
    },
);
