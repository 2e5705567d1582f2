import { getTitle, getUnlockedTitleLevel } from "./titles.js";

test.each([
    [199, "rookie"],
    [200, "fighter"],
    [500, "veteran"],
    [1000, "champion"],
    [2000, "legend"],
])("%d star coins unlock %s", (starCoins, expectedName) => {
    expect(getTitle(getUnlockedTitleLevel(1, starCoins)).name).toBe(expectedName);
});

test("a title stays when the balance falls", () => {
    expect(getUnlockedTitleLevel(3, 0)).toBe(3);
});
