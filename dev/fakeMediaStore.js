export function createFakeMediaStorage() {
    return {};
}
