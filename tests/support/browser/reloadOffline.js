import { ports } from "../../../dev/environment.js";

/** Restarts the app without a network. Its own files still load, as they are installed on a phone. */
export async function reloadOffline(page) {
    await page.route(
        (url) => url.port === String(ports.preview),
        async (route) => route.fulfill({ response: await route.fetch() }),
    );
    await page.context().setOffline(true);
    await page.reload();
}
