import { deriveBracket, HOUR_MS } from "@spinward/domain";
import { Timestamp } from "firebase/firestore";

import { buildResult, createPlayerNames, playBracket } from "../../dev/seed/bracketResults.js";
import { appendResult, buildNewerResultsQuery } from "../../src/data/brackets/appendResult.js";
import { readRows } from "../../src/data/core/serverQueries.js";
import { buildPlayerDocuments, setUpRules } from "../support/rules.js";

// These tests run the app's own write path against the real rules, one client for each editor.
const { getDatabaseAs, writeDocuments } = setUpRules();
const EDITOR_IDS = ["owner", "first", "second"];
const BRACKET = {
    shareSlug: "slug",
    ownerId: "owner",
    playerNames: createPlayerNames(32),
    seedingVersion: 1,
    passwordVersion: 1,
};
const RESULTS = playBracket(BRACKET.playerNames);

beforeEach(() => {
    const grant = { passwordVersion: 1, expiresAt: Timestamp.fromMillis(Date.now() + HOUR_MS) };
    return writeDocuments({
        ...Object.assign({}, ...[...EDITOR_IDS, "viewer"].map((userId) => buildPlayerDocuments(userId))),
        "brackets/slug": BRACKET,
        "bracketEditGrants/slug_first": grant,
        "bracketEditGrants/slug_second": grant,
    });
});

function saveAs(authorId, newResult, seenResults = []) {
    const firebase = { firestore: getDatabaseAs(authorId) };
    return appendResult(firebase, {
        bracket: BRACKET,
        seenResults,
        newResult,
        authorId,
        onResults: () => {},
    });
}

function readLog() {
    return readRows(buildNewerResultsQuery(getDatabaseAs(null), "slug", 0));
}

test("three editors entering results at once lose none, and every winner advances", async () => {
    await Promise.all(
        EDITOR_IDS.map(async (editorId, editorIndex) => {
            for (const result of RESULTS.slice(2 * editorIndex, 2 * editorIndex + 2)) {
                await saveAs(editorId, result);
            }
        }),
    );

    const log = await readLog();
    expect(log.map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4, 5, 6]);
    expect(deriveBracket(BRACKET.playerNames, log)).toEqual(
        deriveBracket(BRACKET.playerNames, RESULTS.slice(0, 6)),
    );
});

test("of two different results for one match, one is saved and the other editor is told", async () => {
    const outcomes = await Promise.allSettled([
        saveAs("first", RESULTS[0]),
        saveAs("second", buildResult(RESULTS[0], "b")),
    ]);

    expect(outcomes.map((outcome) => outcome.reason?.reason ?? "saved").sort()).toEqual([
        "match-changed",
        "saved",
    ]);
    expect(await readLog()).toHaveLength(1);
});

test("saving again after a lost response adds nothing", async () => {
    await saveAs("first", RESULTS[0]);

    await saveAs("first", RESULTS[0]);

    expect(await readLog()).toHaveLength(1);
});

test("a correction never clears a result that its editor has not seen", async () => {
    const seenResults = RESULTS.slice(0, 2);
    await saveAs("first", seenResults[0]);
    await saveAs("first", seenResults[1]);
    await saveAs(
        "second",
        RESULTS.find(({ slot }) => slot === "W2-1"),
        seenResults,
    );

    const correction = saveAs("first", buildResult(RESULTS[0], "b"), seenResults);

    await expect(correction).rejects.toHaveProperty("reason", "dependents-changed");
    expect(await readLog()).toHaveLength(3);
});

test("a result for a list that has since been reordered is refused", async () => {
    await writeDocuments({ "brackets/slug": { ...BRACKET, seedingVersion: 2 } });

    await expect(saveAs("first", RESULTS[0])).rejects.toHaveProperty("reason", "bracket-reseeded");
});

test("without a grant nothing is written", async () => {
    await expect(saveAs("viewer", RESULTS[0])).rejects.toHaveProperty("reason", "permission-denied");

    expect(await readLog()).toEqual([]);
});
