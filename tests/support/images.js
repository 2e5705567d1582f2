import sharp from "sharp";

const GPS_TAGS = {
    GPSLatitudeRef: "N",
    GPSLatitude: "25/1 2/1 0/1",
    GPSLongitudeRef: "E",
    GPSLongitude: "121/1 33/1 0/1",
};

/** Returns a sharp pipeline for a single-colour image. */
export function createImage({ width = 64, height = 48, background = "#63A002" } = {}) {
    return sharp({ create: { width, height, channels: 3, background } });
}

/**
 * Builds a portrait photo as a phone camera saves it: landscape pixels, EXIF orientation 6 and GPS tags.
 * Shown upright, its upper half is red and its lower half is blue.
 */
export async function createPortraitPhoto({ width, height }) {
    const redHalf = await createImage({ width: height / 2, height: width, background: "red" })
        .png()
        .toBuffer();
    return createImage({ width: height, height: width, background: "blue" })
        .composite([{ input: redHalf, left: 0, top: 0 }])
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: GPS_TAGS })
        .jpeg()
        .toBuffer();
}

/** Builds a 1,600 px square PNG of noise, which is above 2 MB as a JPEG of quality 0.8. */
export function createNoisePng() {
    const noise = { type: "gaussian", mean: 128, sigma: 400 };
    return sharp({ create: { width: 1600, height: 1600, channels: 3, noise } })
        .png()
        .toBuffer();
}

export async function downloadImage(url) {
    const response = await fetch(url);
    return Buffer.from(await response.arrayBuffer());
}

/** Returns whether the media server has a file at `url`. */
export async function isImageServed(url) {
    return (await fetch(url, { method: "HEAD" })).ok;
}

/** Uploads a JPEG through the `uploadImage` callable and returns its URL. */
export async function uploadTestImage(callAs, player, bytes) {
    const jpegBytes = bytes ?? (await createImage().jpeg().toBuffer());
    const request = { requestId: crypto.randomUUID(), base64: jpegBytes.toString("base64") };
    return (await callAs(player, "uploadImage", request)).url;
}
