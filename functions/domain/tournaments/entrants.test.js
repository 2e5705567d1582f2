import fc from "fast-check";

import { listEntrantIds, rankEntries } from "./entrants.js";

function buildEntry(userId, fields) {
    return { userId, tokens: 100, wins: 0, status: "active", joinedAt: 0, ...fields };
}

function listRanks(entries) {
    return rankEntries(entries).map(({ userId, rank }) => `${rank} ${userId}`);
}

test("standings sort by tokens, then wins", () => {
    const entries = [
        buildEntry("leo", { tokens: 150, wins: 3 }),
        buildEntry("mei", { tokens: 130, wins: 9 }),
        buildEntry("yuna", { tokens: 150, wins: 4 }),
    ];

    expect(listRanks(entries)).toEqual(["1 yuna", "2 leo", "3 mei"]);
});

test("equal results share a rank and stand in the order of joining", () => {
    const entries = [
        buildEntry("late", { joinedAt: 2 }),
        buildEntry("last", { tokens: 0 }),
        buildEntry("early", { joinedAt: 1 }),
        buildEntry("first", { tokens: 200 }),
    ];

    expect(listRanks(entries)).toEqual(["1 first", "2 early", "2 late", "4 last"]);
});

test.each(["left", "removed"])("an entry with the status %s has no rank", (status) => {
    expect(listRanks([buildEntry("gone", { tokens: 900, status }), buildEntry("mei")])).toEqual(["1 mei"]);
});

test("a rank is one more than the number of strictly better entries", () => {
    const resultsArbitrary = fc.array(fc.record({ tokens: fc.nat(4), wins: fc.nat(2) }), { maxLength: 30 });

    fc.assert(
        fc.property(resultsArbitrary, (results) => {
            for (const { tokens, wins, rank } of rankEntries(
                results.map((result) => buildEntry("x", result)),
            )) {
                const betterResults = results.filter(
                    (other) => other.tokens > tokens || (other.tokens === tokens && other.wins > wins),
                );
                expect(rank).toBe(betterResults.length + 1);
            }
        }),
        { seed: 1 },
    );
});

test("the organiser counts as an entrant only after joining", () => {
    const tournament = { organiserId: "zhe", memberIds: ["zhe", "mei"] };

    expect(listEntrantIds({ ...tournament, isOrganiserEntrant: false })).toEqual(["mei"]);
    expect(listEntrantIds({ ...tournament, isOrganiserEntrant: true })).toEqual(["zhe", "mei"]);
});
