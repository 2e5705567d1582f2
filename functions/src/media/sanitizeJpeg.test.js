import fc from "fast-check";
import sharp from "sharp";

import { createImage } from "../../../tests/support/images.js";
import { sanitizeJpeg } from "./sanitizeJpeg.js";

test.each([false, true])("keeps the pixels of a JPEG with progressive = %s", async (progressive) => {
    const image = createImage({ width: 1600, height: 9 }).withExif({ IFD0: { Artist: "Mei" } });
    const original = await image.jpeg({ progressive }).toBuffer();

    const sanitized = sanitizeJpeg(original);

    expect(sanitized.includes("Mei")).toBe(false);
    expect((await sharp(sanitized).raw().toBuffer()).equals(await sharp(original).raw().toBuffer())).toBe(
        true,
    );
});

test("drops data after the end of the image", async () => {
    const jpeg = await createImage().jpeg().toBuffer();

    expect(sanitizeJpeg(Buffer.concat([jpeg, Buffer.from("appended archive")]))).toEqual(jpeg);
});

test("refuses a JPEG truncated at any offset", async () => {
    const jpeg = await createImage().jpeg().toBuffer();

    for (let length = 0; length < jpeg.length; length += 1) {
        expect(() => sanitizeJpeg(jpeg.subarray(0, length))).toThrow("not a complete JPEG");
    }
});

test("refuses arbitrary bytes after a JPEG signature", () => {
    const property = fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) => {
        expect(() => sanitizeJpeg(Buffer.from([0xff, 0xd8, 0xff, ...bytes]))).toThrow("not a complete JPEG");
    });
    fc.assert(property, { seed: 4 });
});
