export function createFakePushService() {
    return {};
}
