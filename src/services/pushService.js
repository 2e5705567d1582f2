export function createPushService() {
    return {};
}
