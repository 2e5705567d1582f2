import { z } from "zod/v3";

const LINE_BREAKS = /\r\n?|[\u2028\u2029]/g;
// Control characters except line feed and tab, zero-width spaces and text-direction overrides.
const INVISIBLE_CHARACTERS = /[^\P{Cc}\n\t]|[\u200B\u2060\uFEFF\u202A-\u202E]/gu;
const LINE_BREAKS_AND_TABS = /[\n\t]+/g;

/** Returns text as it is stored: NFC, trimmed, with "\n" line breaks and no invisible characters. */
export function normalizeText(text) {
    return text.replace(LINE_BREAKS, "\n").replace(INVISIBLE_CHARACTERS, "").normalize("NFC").trim();
}

/** Like normalizeText, for single-line fields: pasted line breaks and tabs become one space. */
export function normalizeLine(text) {
    return normalizeText(text).replace(LINE_BREAKS_AND_TABS, " ");
}

/** Counts the code points of the normalised text, so that an emoji counts as 1. */
export function countCharacters(text) {
    return Array.from(normalizeText(text)).length;
}

/** Builds the schema of a text field. Lengths are in code points, and the output is normalised. */
export function createTextSchema({ minLength = 0, maxLength, multiline = false }) {
    const tooShortReason = minLength === 1 ? "text-required" : `text-too-short:${minLength}`;
    return z
        .string({ message: "text-required" })
        .transform(multiline ? normalizeText : normalizeLine)
        .refine((text) => countCharacters(text) >= minLength, tooShortReason)
        .refine((text) => countCharacters(text) <= maxLength, `text-too-long:${maxLength}`);
}
