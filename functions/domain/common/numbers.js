import { z } from "zod/v3";

const INTEGER_PATTERN = /^[+-]?(\d+|\d{1,3}(,\d{3})+)$/;

/** Parses a typed integer, with full-width digits or thousands separators. Returns NaN for other text. */
export function parseInteger(text) {
    const halfWidthText = text.normalize("NFKC").trim();
    return INTEGER_PATTERN.test(halfWidthText) ? Number(halfWidthText.replace(/,/g, "")) : NaN;
}

/** Builds the schema of an integer field that accepts a number or typed text. */
export function createIntegerSchema({ min, max }) {
    return z.preprocess(
        (value) => (typeof value === "string" ? parseInteger(value) : value),
        z
            .number({ message: "integer-required" })
            .min(min, `number-too-small:${min}`)
            .max(max, `number-too-large:${max}`)
            .int("integer-required"),
    );
}
