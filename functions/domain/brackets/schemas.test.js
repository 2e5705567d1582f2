import { bracketScoresSchema } from "./schemas.js";

test("the higher score wins, also in full-width digits", () => {
    expect(bracketScoresSchema.parse({ aScore: "２", bScore: 4 })).toEqual({
        aScore: 2,
        bScore: 4,
        winner: "b",
    });
});

test.each([
    ["3", "3", "scores-tied"],
    ["4", "", "integer-required"],
    ["4", "-1", "number-too-small:0"],
    ["1000", "1", "number-too-large:999"],
])("the scores %j and %j are refused as %s", (aScore, bScore, expectedReason) => {
    expect(bracketScoresSchema.safeParse({ aScore, bScore }).error.issues[0].message).toBe(expectedReason);
});
