import { getAllowedPostCategories, postFormSchema } from "./posts.js";

const VALID_FIELDS = { category: "mods", city: "TW-TPE", title: "Low tip test", body: "" };

test("only the official role adds the official category", () => {
    expect(getAllowedPostCategories(["moderator"])).toEqual(["experience", "trade", "mods", "showcase"]);
    expect(getAllowedPostCategories(["official"])).toContain("official");
});

test("an emoji counts as one character at each limit", () => {
    const fields = { ...VALID_FIELDS, title: "😈".repeat(50), body: "😈".repeat(2000) };

    expect(postFormSchema.parse(fields)).toEqual(fields);
});

test.each([
    ["category-required", { category: null }],
    ["text-required", { title: " \u3000\n" }],
    ["text-too-long:50", { title: "陀".repeat(51) }],
    ["text-too-long:2000", { body: "a".repeat(2001) }],
    ["text-abusive", { title: "fuck you" }],
])("the form reports %s", (expectedReason, fields) => {
    const { error } = postFormSchema.safeParse({ ...VALID_FIELDS, ...fields });

    expect(error.issues.map((issue) => issue.message)).toEqual([expectedReason]);
});
