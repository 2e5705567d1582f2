import { flattenPages } from "./flattenPages.js";

test("a player who drops to the next page between two reads is listed once, at the new position", () => {
    const mei = { id: "mei", starCoins: 200 };
    const ren = { id: "ren", starCoins: 150 };
    const kai = { id: "kai", starCoins: 120 };

    const rows = flattenPages([{ rows: [{ ...kai, starCoins: 300 }, mei] }, { rows: [ren, kai] }]);

    expect(rows).toEqual([mei, ren, kai]);
});
