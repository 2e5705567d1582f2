import {
    findDuplicateNames,
    findUnlistedNames,
    isSeedingChanged,
    searchBracketPlayers,
    shuffleNames,
} from "./seeding.js";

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

test("an import skips listed names, but keeps a second entrant with the same name", () => {
    expect(findUnlistedNames(["小明", "Mei", "小明"], ["小明", "Kai"])).toEqual(["Mei", "小明"]);
});

test("each sequence of random choices gives a different order", () => {
    const choiceSequences = [0, 0.4, 0.8].flatMap((first) => [0, 0.5].map((second) => [first, second]));

    const orders = choiceSequences.map((choices) => shuffleNames([..."ABC"], () => choices.shift()).join(""));

    expect(orders.sort()).toEqual(["ABC", "ACB", "BAC", "BCA", "CAB", "CBA"]);
});

test.each([
    ["jose", [1]],
    ["ＫＡＩ l", [2]],
    ["哲", [3]],
    ["2", [2]],
    ["(", []],
])("searching for %j finds the seeds %j", (searchText, expectedSeeds) => {
    const players = searchBracketPlayers(["José", "Kai Lin", "阿哲"], searchText);

    expect(players.map(({ seed }) => seed)).toEqual(expectedSeeds);
});
