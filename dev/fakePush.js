const FAKE_PUSH_TOKEN = "fake-push-token";

/** A PushService for the app and the functions that records its calls in memory. */
export function createFakePushService() {
    const calls = [];
    return {
        calls,
        async register() {
            calls.push({ method: "register" });
            return FAKE_PUSH_TOKEN;
        },
        async send(userId, payload) {
            calls.push({ method: "send", userId, payload });
            return { delivered: true };
        },
    };
}
