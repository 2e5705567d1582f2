import { getDevConfig } from "./devConfig.js";
import { host, ports } from "./environment.js";
import { createFakeIdentityProviders } from "./fakeIdentityProviders.js";
import { createFakeMediaStorage } from "./fakeMediaStore.js";
import { createFakePushService } from "./fakePush.js";
import { createFakeReceiptValidator } from "./fakeReceiptValidator.js";

/** Builds the stand-ins that the functions use in development and in tests. */
export function createServerServices() {
    return {
        mediaStorage: createFakeMediaStorage({ host, port: ports.media }),
        receiptValidator: createFakeReceiptValidator(),
        pushService: createFakePushService(),
        identityProviders: createFakeIdentityProviders(),
        getConfig: () => getDevConfig({ host, ports }),
        secrets: { media: [], billing: [], identity: [] },
    };
}
