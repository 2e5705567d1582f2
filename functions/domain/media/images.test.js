import fc from "fast-check";

import { countBase64Bytes, fitImageSize, MAX_IMAGE_DIMENSION } from "./images.js";

const PROPERTY_OPTIONS = { seed: 4 };
const sideLength = fc.integer({ min: 1, max: 20_000 });

test.each([
    [8000, 6000, 1600, 1200],
    [3024, 4032, 1200, 1600],
    [1600, 1600, 1600, 1600],
    [16, 9, 16, 9],
    [20_000, 2, 1600, 1],
])("%i x %i px fits as %i x %i px", (width, height, expectedWidth, expectedHeight) => {
    expect(fitImageSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});

test("the longer side is the smaller of its original length and the limit", () => {
    const property = fc.property(sideLength, sideLength, (width, height) => {
        const size = fitImageSize({ width, height });

        const expectedLength = Math.min(Math.max(width, height), MAX_IMAGE_DIMENSION);
        expect(Math.max(size.width, size.height)).toBe(expectedLength);
    });
    fc.assert(property, PROPERTY_OPTIONS);
});

test("countBase64Bytes equals the decoded length", () => {
    const property = fc.property(fc.uint8Array(), (bytes) => {
        expect(countBase64Bytes(Buffer.from(bytes).toString("base64"))).toBe(bytes.length);
    });
    fc.assert(property, PROPERTY_OPTIONS);
});
