import { MINUTE_MS } from "@spinward/domain";
import { useEffect } from "react";

import { useIsOnline } from "../../context/connectivity.js";
import { useRetryReceipts, useStoredReceipts } from "../../data/diamonds.js";
import { showErrorMessage } from "../layout/flashMessages.js";
import { showCreditMessage } from "./showCreditMessage.js";

const RETRY_INTERVAL_MS = MINUTE_MS;

/** Sends uncredited receipts again at launch, on reconnection, and every minute while one remains. */
export default function PendingPurchaseRetry() {
    const isOnline = useIsOnline();
    const hasReceipts = useStoredReceipts().length > 0;
    const { mutate: retryReceipts } = useRetryReceipts({
        onSuccess: showCreditMessage,
        onError: showErrorMessage,
    });

    useEffect(() => {
        if (isOnline) {
            retryReceipts();
        }
    }, [isOnline, retryReceipts]);

    useEffect(() => {
        if (!isOnline || !hasReceipts) {
            return undefined;
        }
        const timer = setInterval(() => retryReceipts(), RETRY_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [isOnline, hasReceipts, retryReceipts]);

    return null;
}
