import fc from "fast-check";

import { countCharacters, createTextSchema, normalizeText } from "./text.js";

const noteSchema = createTextSchema({ minLength: 1, maxLength: 200 });

function getReason(schema, value) {
    return schema.safeParse(value).error.issues[0].message;
}

test("an emoji counts as one character", () => {
    expect(countCharacters("陀😈")).toBe(2);
});

test("a decomposed accent counts as one character", () => {
    expect(countCharacters("e\u0301")).toBe(1);
});

test("199 characters and an emoji fit a limit of 200", () => {
    const text = `${"a".repeat(199)}😈`;

    expect(noteSchema.parse(text)).toBe(text);
});

test("text past the limit is refused with the limit", () => {
    expect(getReason(noteSchema, "a".repeat(201))).toBe("text-too-long:200");
});

test("spaces and zero-width characters alone do not fill a required field", () => {
    expect(getReason(noteSchema, " \u3000\u200B\n")).toBe("text-required");
});

test("a line break pasted into a single-line field becomes a space", () => {
    expect(noteSchema.parse("Daan Park\r\nnorth gate")).toBe("Daan Park north gate");
});

test("a multiline field keeps its line breaks", () => {
    const bodySchema = createTextSchema({ maxLength: 200, multiline: true });

    expect(bodySchema.parse("one\r\n\r\ntwo")).toBe("one\n\ntwo");
});

test("an emoji sequence keeps its joiners", () => {
    expect(normalizeText("👨‍👩‍👧")).toBe("👨‍👩‍👧");
});

test("normalising twice equals normalising once", () => {
    const property = fc.property(fc.string({ unit: "binary" }), (text) => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    });

    fc.assert(property, { seed: 1 });
});
