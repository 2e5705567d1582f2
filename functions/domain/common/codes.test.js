import { codeSchema } from "./codes.js";

test.each([
    ["lower case", "k7mx4pd"],
    ["full-width characters", "Ｋ７ＭＸ４ＰＤ"],
    ["spaces and hyphens", " K7M-X4 PD\n"],
    ["a dash from a word processor", "K7M–X4PD"],
    ["an app link", "spinward://battle/K7MX4PD"],
    ["a web link inside a message", "來對戰！ https://spinward.example/invite/k7mx4pd?from=line 等你"],
])("a code is read from %s", (_, text) => {
    expect(codeSchema.parse(text)).toBe("K7MX4PD");
});

test.each([
    ["six characters", "K7MX4P", "code-length:7"],
    ["a character outside the alphabet", "K7MX4P0", "code-characters"],
])("a code with %s is refused", (_, text, expectedReason) => {
    expect(codeSchema.safeParse(text).error.issues[0].message).toBe(expectedReason);
});
