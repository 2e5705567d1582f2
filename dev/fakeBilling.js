export function createFakeBilling() {
    return {};
}
