import { getDevConfig } from "./devConfig.js";
import { createFakeIdentityProviders } from "./fakeIdentityProviders.js";
import { createFakeMediaStorage } from "./fakeMediaStore.js";
import { createFakePushService } from "./fakePush.js";
import { createFakeReceiptValidator } from "./fakeReceiptValidator.js";
import { getPorts, PROJECT_ID } from "./ports.js";

/** Builds the stand-ins that the functions use in development and in tests. */
export function createServerServices() {
    const ports = getPorts(Number(process.env.SPINWARD_PORT_OFFSET ?? 0));
    // The address under which phones and browsers reach this computer.
    const host = process.env.SPINWARD_HOST ?? "127.0.0.1";
    return {
        mediaStorage: createFakeMediaStorage({ host, port: ports.media }),
        receiptValidator: createFakeReceiptValidator(),
        pushService: createFakePushService(),
        identityProviders: createFakeIdentityProviders(),
        getConfig: () => getDevConfig({ host, ports, projectId: PROJECT_ID }),
        secrets: { media: [], billing: [], identity: [] },
    };
}
