import { MATCH_SIDES } from "./matchText.js";

const DISPLAYED_FIELDS = [
    "slot",
    "stage",
    "status",
    "aSeed",
    "bSeed",
    "aName",
    "bName",
    "aScore",
    "bScore",
    "winner",
];

/** The comparison for `memo`. Every result rebuilds all match objects but changes only a few. */
export function areMatchPropsEqual({ match: previousMatch, ...previousProps }, { match, ...props }) {
    return (
        Object.keys(props).every((key) => props[key] === previousProps[key]) &&
        DISPLAYED_FIELDS.every((field) => match[field] === previousMatch[field]) &&
        MATCH_SIDES.every((side) => match[`${side}Source`].slot === previousMatch[`${side}Source`].slot)
    );
}
