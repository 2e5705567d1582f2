import { ports } from "../../../dev/environment.js";

function isFirestoreUrl(url) {
    return url.port === String(ports.firestore);
}

function isFunctionsUrl(url) {
    return url.port === String(ports.functions);
}

function isBackendUrl(url) {
    return isFirestoreUrl(url) || isFunctionsUrl(url) || url.port === String(ports.auth);
}

/** Opens `path` without reloading the page, so the session and the query cache stay in memory. */
export async function navigateTo(page, path) {
    await page.evaluate((targetPath) => {
        history.pushState(null, "", targetPath);
        dispatchEvent(new PopStateEvent("popstate"));
    }, path);
}

async function stallRequests(page, matchesUrl) {
    let resumeRequests;
    const resumed = new Promise((resolve) => {
        resumeRequests = resolve;
    });
    await page.route(matchesUrl, async (route) => {
        await resumed;
        await route.fallback();
    });
    return resumeRequests;
}

/** Holds every later request to the backend, for a loading state. Returns the function that sends them. */
export function stallBackend(page) {
    return stallRequests(page, isBackendUrl);
}

/** As `stallBackend`, but only for Firestore, so that a stored session can still be restored. */
export function stallFirestore(page) {
    return stallRequests(page, isFirestoreUrl);
}

/**
 * Makes every later read and call fail while the page stays online, for an error state. Listeners that
 * are already open, such as the session's, keep working. Returns the function that ends the failure.
 */
export async function failBackend(page) {
    let isFailing = true;
    await page.route(isBackendUrl, (route) => {
        const request = route.request();
        if (!isFailing) {
            return route.fallback();
        }
        if (!request.url().includes("/Listen/channel")) {
            return route.abort();
        }
        // Reads share one stream. The server rejects each new target that names a reserved collection ID.
        const postData = request
            .postData()
            ?.replace(/(collectionId%22%3A%22|%2Fdocuments%2F)([A-Za-z]+)/g, "$1__$2__");
        return route.fallback({ postData });
    });
    return () => {
        isFailing = false;
    };
}
