export function createBilling() {
    return {};
}
