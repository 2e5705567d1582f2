/**
 * The server's PushService: `send(userId, payload)` resolves to `{ delivered }`. The payload is a notification's
 * `{ id, type, actorId, targetType, targetId }`. Device push is unavailable until the operator supplies a service.
 */
export function createPushService() {
    return { send: async () => ({ delivered: false }) };
}
