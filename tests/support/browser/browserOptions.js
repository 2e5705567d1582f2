import { LOOPBACK_HOST, ports } from "../../../dev/environment.js";
import { findChromium } from "../../../scripts/support/prerequisites.js";

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

export const CONTEXT_OPTIONS = {
    baseURL: `http://${LOOPBACK_HOST}:${ports.preview}`,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: "en",
    timezoneId: "Asia/Taipei",
    permissions: ["clipboard-read", "clipboard-write"],
};

export function getLaunchOptions() {
    return {
        executablePath: findChromium(),
        args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`, "--disable-gpu"],
    };
}
