import { z } from "zod/v3";

/** The price of publishing, by ledger reason. */
export const DIAMOND_PRICES = { post: 1, tournament: 10 };

/** The consumable products, smallest first. Both stores use these product IDs, and they set the money prices. */
export const DIAMOND_PACKS = [
    { productId: "diamonds_10", diamondCount: 10 },
    { productId: "diamonds_30", diamondCount: 30 },
    { productId: "diamonds_100", diamondCount: 100 },
];

export function findDiamondPack(productId) {
    return DIAMOND_PACKS.find((pack) => pack.productId === productId) ?? null;
}

/** Returns the smallest pack that covers a shortfall, or null when nothing is missing or no pack covers it. */
export function findCoveringPack(missingCount) {
    return missingCount > 0
        ? (DIAMOND_PACKS.find((pack) => pack.diamondCount >= missingCount) ?? null)
        : null;
}

/** On Google Play, `storeTransactionId` is the purchase token. It becomes one segment of a URL path. */
export const receiptSchema = z.object({
    store: z.enum(["appStore", "googlePlay"]),
    productId: z.enum(
        DIAMOND_PACKS.map((pack) => pack.productId),
        { message: "product-unknown" },
    ),
    storeTransactionId: z
        .string({ message: "receipt-invalid" })
        .regex(/^\w[\w.-]{0,999}$/, "receipt-invalid"),
});
