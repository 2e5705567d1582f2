import { findDuplicateNames, isSeedingChanged } from "./seeding.js";

test("each repeated name is reported once", () => {
    expect(findDuplicateNames(["小明", "A", "小明", "小明", "B"])).toEqual(["小明"]);
});

test.each([
    ["a rename", "XBCD", false],
    ["a rename to another player's name", "BBCD", false],
    ["a swap", "BACD", true],
    ["a move with a rename", "BXCD", true],
    ["an added player", "ABCDE", true],
])("isSeedingChanged for %s", (_, nextNames, expectedValue) => {
    expect(isSeedingChanged([..."ABCD"], [...nextNames])).toBe(expectedValue);
});
