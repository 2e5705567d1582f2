export function createFakeScanner() {
    return {};
}
