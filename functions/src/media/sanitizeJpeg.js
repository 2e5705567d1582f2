import { MAX_IMAGE_DIMENSION } from "@spinward/domain";
import { imageSize } from "image-size";

import { createRefusal } from "../core/refusals.js";

const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const START_OF_SCAN_MARKER = 0xffda;
// APP1 holds Exif and XMP, APP13 holds IPTC, and COM is free text. Each can carry a location.
const METADATA_MARKERS = [0xffe1, 0xffed, 0xfffe];
const MARKER_LENGTH = 2;

/** Copies a JPEG without its metadata segments and trailing data. Throws when it is malformed or truncated. */
function removeMetadata(bytes) {
    if (!bytes.subarray(0, MARKER_LENGTH).equals(START_OF_IMAGE)) {
        throw new Error("The start-of-image marker is missing.");
    }
    const segments = [START_OF_IMAGE];
    let offset = MARKER_LENGTH;
    while (bytes.readUInt16BE(offset) !== START_OF_SCAN_MARKER) {
        if (bytes[offset] !== 0xff) {
            throw new Error(`Expected a marker at offset ${offset}.`);
        }
        const segmentEnd = offset + MARKER_LENGTH + bytes.readUInt16BE(offset + MARKER_LENGTH);
        if (!METADATA_MARKERS.includes(bytes.readUInt16BE(offset))) {
            segments.push(bytes.subarray(offset, segmentEnd));
        }
        offset = segmentEnd;
    }
    const scanEnd = bytes.indexOf(END_OF_IMAGE, offset);
    if (scanEnd === -1) {
        throw new Error("The end-of-image marker is missing.");
    }
    return Buffer.concat([...segments, bytes.subarray(offset, scanEnd), END_OF_IMAGE]);
}

function parseJpeg(bytes) {
    try {
        const sanitizedBytes = removeMetadata(bytes);
        return { sanitizedBytes, ...imageSize(sanitizedBytes) };
    } catch (error) {
        throw createRefusal("image-unreadable", `The upload is not a complete JPEG: ${error.message}`);
    }
}

/** Returns the JPEG without metadata. Refuses any other content, and a side above MAX_IMAGE_DIMENSION. */
export function sanitizeJpeg(bytes) {
    const { sanitizedBytes, width, height } = parseJpeg(bytes);
    if (Math.max(width, height) > MAX_IMAGE_DIMENSION) {
        throw createRefusal(
            "image-too-large",
            `The image is ${width}x${height} px; the limit is ${MAX_IMAGE_DIMENSION} px per side.`,
        );
    }
    return sanitizedBytes;
}
