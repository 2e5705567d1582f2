import { z } from "zod/v3";

export const CODE_LENGTH = 7;
export const CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";

const CODE_IN_LINK = /\/(?:battle|invite|tournament)\/([A-Z0-9]+)/i;
const SEPARATORS = /[\s\u200B\u2010-\u2015\u2212\u30FC-]/g;

/** Returns the code in typed or pasted text: any case or width, with spaces or hyphens, or inside a link. */
export function normalizeCode(text) {
    const halfWidthText = text.normalize("NFKC");
    const codeText = CODE_IN_LINK.exec(halfWidthText)?.[1] ?? halfWidthText;
    return codeText.replace(SEPARATORS, "").toUpperCase();
}

export const codeSchema = z
    .string({ message: `code-length:${CODE_LENGTH}` })
    .transform(normalizeCode)
    .pipe(z.string().length(CODE_LENGTH, `code-length:${CODE_LENGTH}`))
    .pipe(z.string().regex(new RegExp(`^[${CODE_ALPHABET}]+$`), "code-characters"));
