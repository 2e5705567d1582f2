/**
 * The app's PushService: `register()` resolves to this device's push token, or to null where device push is
 * unavailable, as it is until the operator supplies a service.
 */
export function createPushService() {
    return { register: async () => null };
}
