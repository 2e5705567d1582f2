import { createPlayerNames, playBracket } from "../../../dev/seed/bracketResults.js";
import { createMatchLookup } from "./createMatchLookup.js";
import { deriveBracket } from "./deriveBracket.js";
import { buildBracketStructure } from "./structure.js";

const PLAYER_NAMES = createPlayerNames(37);
const STRUCTURE = buildBracketStructure(PLAYER_NAMES.length);

test("each slot of a half-played bracket has the match that deriveBracket gives", () => {
    const results = playBracket(PLAYER_NAMES).slice(0, 36);
    const { matches } = deriveBracket(PLAYER_NAMES, results);

    const getMatch = createMatchLookup(STRUCTURE, PLAYER_NAMES, results);

    expect(matches.map(({ slot }) => getMatch(slot))).toEqual(matches);
});

test("a slot outside the bracket has no match", () => {
    expect(createMatchLookup(STRUCTURE, PLAYER_NAMES, [])("W7-1")).toBeUndefined();
});
