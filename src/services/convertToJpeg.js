import { countBase64Bytes, fitImageSize, MAX_IMAGE_BYTES } from "@spinward/domain";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITIES = [0.8, 0.6, 0.4];

/** Decodes a photo upright and within the size limit. The picker's own width and height can be 0 or swapped. */
async function renderFittedImage(context) {
    const original = await context.renderAsync();
    const size = fitImageSize(original);
    if (size.width === original.width && size.height === original.height) {
        return original;
    }
    original.release();
    return context.resize(size).renderAsync();
}

async function encodeJpeg(image, [quality, ...lowerQualities]) {
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true });
    const shouldRetry = countBase64Bytes(base64) > MAX_IMAGE_BYTES && lowerQualities.length > 0;
    return shouldRetry ? encodeJpeg(image, lowerQualities) : base64;
}

/** Returns a local photo as a base64 JPEG within the upload limits. Encoding the pixels again drops its metadata. */
export async function convertToJpeg(localUri) {
    const context = ImageManipulator.manipulate(localUri);
    let image;
    try {
        image = await renderFittedImage(context);
        return await encodeJpeg(image, JPEG_QUALITIES);
    } catch (cause) {
        const error = new Error("localUri does not name a readable image.", { cause });
        throw Object.assign(error, { details: { reason: "image-unreadable" } });
    } finally {
        // The garbage collector does not see a bitmap's native memory, which is 190 MB at 48 megapixels.
        image?.release();
        context.release();
    }
}
