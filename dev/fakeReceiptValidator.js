export function createFakeReceiptValidator() {
    return {};
}
