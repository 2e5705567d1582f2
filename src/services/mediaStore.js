export function createMediaStore() {
    return {};
}
