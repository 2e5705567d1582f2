import { formatAccountToken } from "@spinward/domain";
import { keepPreviousData, useQuery, useQueryClient } from "@tanstack/react-query";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { collection, query, where } from "firebase/firestore";

import { useServices } from "../context/services.js";
import { useSession } from "../context/session.js";
import { readStoredReceipts, updateStoredReceipts } from "../services/receiptStorage.js";
import { useAction } from "./core/actions.js";
import { callFunction } from "./core/callFunction.js";
import { usePagedQuery, useServerQuery } from "./core/serverQueries.js";

// After any other failure the receipt may still be worth diamonds, so it is kept.
const FINAL_REASONS = ["receipt-used", "receipt-revoked"];

function getReceiptsQueryKey(userId) {
    return ["receipts", userId];
}

/** The user's ledger, newest first. It is private, so it is never persisted. */
export function useDiamondLedger() {
    const { userId, account } = useSession();
    return usePagedQuery({
        // A new balance means a new entry.
        queryKey: ["diamondLedger", account.redDiamonds],
        buildQuery: (firestore) =>
            query(collection(firestore, "diamondLedger"), where("userId", "==", userId)),
        placeholderData: keepPreviousData,
        gcTime: 0,
    });
}

export function usePackPrices() {
    const { billing } = useServices();
    return useServerQuery({
        queryKey: ["packPrices"],
        read: () => billing.getPrices(),
        enabled: billing.isAvailable(),
    });
}

/** Returns the receipts that are not credited yet. `failureReason` is null until a first attempt has failed. */
export function useStoredReceipts() {
    const { keychain } = useServices();
    const { userId } = useSession();
    const { data } = useQuery({
        queryKey: getReceiptsQueryKey(userId),
        queryFn: () => readStoredReceipts(keychain, userId),
        networkMode: "always",
        staleTime: Infinity,
    });
    return data ?? [];
}

function useReceiptOperations() {
    const { firebase, keychain } = useServices();
    const { userId } = useSession();
    const queryClient = useQueryClient();

    async function updateReceipts(transformReceipts) {
        const receipts = await updateStoredReceipts(keychain, userId, transformReceipts);
        queryClient.setQueryData(getReceiptsQueryKey(userId), receipts);
    }

    /** Replaces a stored receipt with `replacements`, which holds one receipt or none. */
    function replaceReceipt({ storeTransactionId }, replacements) {
        return updateReceipts((receipts) =>
            receipts.flatMap((stored) =>
                stored.storeTransactionId === storeTransactionId ? replacements : stored,
            ),
        );
    }

    /** Resolves to `{ diamondCount }`, or to `{ error }` for a kept receipt. Rejects when the refusal is final. */
    async function redeemReceipt(receipt) {
        try {
            const { diamondCount } = await callFunction(firebase, "redeemReceipt", receipt);
            await replaceReceipt(receipt, []);
            return { diamondCount };
        } catch (error) {
            if (FINAL_REASONS.includes(error.reason)) {
                await replaceReceipt(receipt, []);
                throw error;
            }
            await replaceReceipt(receipt, [{ ...receipt, failureReason: error.reason }]);
            return { error };
        }
    }

    return {
        readReceipts: () => readStoredReceipts(keychain, userId),
        addReceipt: (receipt) => updateReceipts((receipts) => [...receipts, receipt]),
        removeReceipt: (receipt) => replaceReceipt(receipt, []),
        redeemReceipt,
    };
}

/** Buys the pack with the given product ID. The receipt reaches the keychain before it is sent. */
export function usePurchasePack(options) {
    const { billing } = useServices();
    const { addReceipt, redeemReceipt } = useReceiptOperations();
    return useAction(async (productId, { userId }) => {
        const accountToken = formatAccountToken(
            await digestStringAsync(CryptoDigestAlgorithm.SHA256, userId),
        );
        const { store, storeTransactionId } = await billing.purchase(productId, { accountToken });
        const receipt = { store, productId, storeTransactionId, failureReason: null };
        await addReceipt(receipt);
        return redeemReceipt(receipt);
    }, options);
}

/** Sends every stored receipt again. Resolves to the credited `diamondCount` and the last kept `error`. */
export function useRetryReceipts(options) {
    const { readReceipts, redeemReceipt } = useReceiptOperations();
    return useAction(async () => {
        let total = { diamondCount: 0 };
        for (const receipt of await readReceipts()) {
            const { diamondCount = 0, error = total.error } = await redeemReceipt(receipt);
            total = { diamondCount: total.diamondCount + diamondCount, error };
        }
        return total;
    }, options);
}

export function useDiscardReceipt(options) {
    return useAction(useReceiptOperations().removeReceipt, options);
}
