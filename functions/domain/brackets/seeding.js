/** Returns the names that occur more than once in `playerNames`. */
export function findDuplicateNames(playerNames) {
    const seenNames = new Set();
    const duplicateNames = new Set();
    playerNames.forEach((name) => (seenNames.has(name) ? duplicateNames : seenNames).add(name));
    return [...duplicateNames];
}

/** Tells a resize or a reorder, in which a name leaves one seed and appears at another, from a rename. */
export function isSeedingChanged(previousNames, nextNames) {
    if (previousNames.length !== nextNames.length) {
        return true;
    }
    const replacedNames = new Set(previousNames.filter((name, index) => name !== nextNames[index]));
    return nextNames.some((name, index) => name !== previousNames[index] && replacedNames.has(name));
}
