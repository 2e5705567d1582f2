import { tournamentFormSchema } from "./schemas.js";

function getReason(fields) {
    return tournamentFormSchema.safeParse({ name: "Winter Cup", ...fields }).error?.issues[0].message;
}

test("only the name is required, and entrants start with 100 tokens", () => {
    expect(tournamentFormSchema.parse({ name: "  Winter Cup " })).toEqual({
        name: "Winter Cup",
        description: "",
        prizes: "",
        startTokens: 100,
    });
});

test.each([
    ["５００", 500],
    [" 1,000 ", 1000],
])("the starting tokens %p are read as %p", (typedText, expectedTokens) => {
    expect(tournamentFormSchema.parse({ name: "Cup", startTokens: typedText }).startTokens).toBe(
        expectedTokens,
    );
});

test.each([
    ["a blank name", { name: " " }, "text-required"],
    ["a name of 51 characters", { name: "盃".repeat(51) }, "text-too-long:50"],
    ["a description of 2,001 characters", { description: "a".repeat(2001) }, "text-too-long:2000"],
    ["prizes of 501 characters", { prizes: "a".repeat(501) }, "text-too-long:500"],
    ["0 starting tokens", { startTokens: "0" }, "number-too-small:1"],
    ["100,001 starting tokens", { startTokens: "100001" }, "number-too-large:100000"],
    ["fractional starting tokens", { startTokens: "1.5" }, "integer-required"],
    ["empty starting tokens", { startTokens: "" }, "integer-required"],
])("%s is refused", (_description, fields, expectedReason) => {
    expect(getReason(fields)).toBe(expectedReason);
});

test("an emoji counts as one character of the name", () => {
    expect(getReason({ name: "🏆".repeat(50) })).toBeUndefined();
});
