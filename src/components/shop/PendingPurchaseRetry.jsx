export default function PendingPurchaseRetry() {
    return null;
}
