import { findMissingIndexes, parseReportedIndex } from "./indexes.js";

const CITY_FIELD = { fieldPath: "city", order: "ASCENDING" };
const NEWEST_FIRST_FIELD = { fieldPath: "createdAt", order: "DESCENDING" };
const FEED_INDEX = {
    collectionGroup: "posts",
    queryScope: "COLLECTION",
    fields: [CITY_FIELD, NEWEST_FIRST_FIELD],
};
const CITY_GROUP_INDEX = { collectionGroup: "posts", queryScope: "COLLECTION_GROUP", fields: [CITY_FIELD] };

function buildReportedIndex(documentIdOrder) {
    return {
        name: "projects/demo/databases/(default)/collectionGroups/posts/indexes/_",
        queryScope: "COLLECTION",
        fields: [...FEED_INDEX.fields, { fieldPath: "__name__", order: documentIdOrder }],
    };
}

test("a document ID in the direction of the last field is implied", () => {
    expect(parseReportedIndex(buildReportedIndex("DESCENDING"))).toEqual(FEED_INDEX);
});

test("a document ID in the opposite direction is part of the index", () => {
    expect(parseReportedIndex(buildReportedIndex("ASCENDING")).fields).toHaveLength(3);
});

test("an undeclared index is reported once", () => {
    const missingIndexes = findMissingIndexes([FEED_INDEX, FEED_INDEX], { indexes: [], fieldOverrides: [] });

    expect(missingIndexes).toEqual(["posts (COLLECTION): city ASCENDING, createdAt DESCENDING"]);
});

test("a declared composite index is not reported", () => {
    expect(findMissingIndexes([FEED_INDEX], { indexes: [FEED_INDEX], fieldOverrides: [] })).toEqual([]);
});

test.each([
    ["COLLECTION_GROUP", 0],
    ["COLLECTION", 1],
])("a field override of scope %s leaves %i collection-group indexes missing", (queryScope, expectedCount) => {
    const fieldOverride = {
        collectionGroup: "posts",
        fieldPath: "city",
        indexes: [{ queryScope, order: "ASCENDING" }],
    };

    const missingIndexes = findMissingIndexes([CITY_GROUP_INDEX], {
        indexes: [],
        fieldOverrides: [fieldOverride],
    });

    expect(missingIndexes).toHaveLength(expectedCount);
});
