import { createIntegerSchema, parseInteger } from "./numbers.js";

test.each([
    ["２０", 20],
    [" 20 ", 20],
    ["1,200", 1200],
    ["１，２００", 1200],
])("%j is read as %d", (text, expectedValue) => {
    expect(parseInteger(text)).toBe(expectedValue);
});

test.each(["", "2.5", "1,2", "1e3", "0x10", "twenty"])("%j is not an integer", (text) => {
    expect(parseInteger(text)).toBeNaN();
});

test("an integer past the limit is refused with the limit", () => {
    const result = createIntegerSchema({ min: 3, max: 7 }).safeParse("８");

    expect(result.error.issues[0].message).toBe("number-too-large:7");
});
