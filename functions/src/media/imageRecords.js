import { getImageId } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { createRefusal } from "../core/refusals.js";

/**
 * One server-only document per stored file: `ownerId`, `url`, `fileKey`, `createdAt`, `usageCheckAt` (when the
 * clean-up next checks for a use, or null) and `status` ("uploading", "stored" or "deleting").
 */
export function getImageCollection() {
    return getFirestore().collection("images");
}

export function getImageReference(url) {
    return getImageCollection().doc(getImageId(url));
}

/** Refuses a URL outside the caller's own directory on the media host. */
export function assertOwnImageUrl(account, url) {
    if (url !== `${account.mediaUrlPrefix}${getImageId(url)}.jpg`) {
        throw createRefusal("image-not-owned", "The image URL is not under the caller's mediaUrlPrefix.");
    }
}

/**
 * Refuses URLs that are not the caller's own stored uploads. When `reader` is the transaction that saves
 * the URLs, the clean-up cannot delete the images in between.
 */
export async function assertUsableImages(account, urls, reader = getFirestore()) {
    if (urls.length === 0) {
        return;
    }
    urls.forEach((url) => assertOwnImageUrl(account, url));
    const records = await reader.getAll(...urls.map(getImageReference));
    const missingUrls = urls.filter(
        (url, index) => records[index].get("status") !== "stored" || records[index].get("url") !== url,
    );
    if (missingUrls.length > 0) {
        throw createRefusal("image-expired", `${missingUrls.length} image URLs name no stored upload.`, {
            missingUrls,
        });
    }
}
