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

/** Returns the `candidateNames` that `playerNames` lacks. A name listed once covers only one candidate. */
export function findUnlistedNames(candidateNames, playerNames) {
    const unmatchedNames = [...playerNames];
    return candidateNames.filter((name) => {
        const index = unmatchedNames.indexOf(name);
        if (index >= 0) {
            unmatchedNames.splice(index, 1);
        }
        return index < 0;
    });
}

/** Returns the names in a uniformly random order (Fisher-Yates). `getRandom` is like Math.random. */
export function shuffleNames(playerNames, getRandom) {
    const names = [...playerNames];
    for (let index = names.length - 1; index > 0; index -= 1) {
        const otherIndex = Math.floor(getRandom() * (index + 1));
        [names[index], names[otherIndex]] = [names[otherIndex], names[index]];
    }
    return names;
}

function getSearchKey(text) {
    return text
        .normalize("NFKD")
        .replace(/[\u0300-\u036F\s]/g, "")
        .toLowerCase();
}

/** Returns `{ seed, name }` of the players that `searchText` names or numbers, ignoring case, width and accents. */
export function searchBracketPlayers(playerNames, searchText) {
    const searchKey = getSearchKey(searchText);
    return playerNames
        .map((name, index) => ({ seed: index + 1, name }))
        .filter(({ seed, name }) => String(seed) === searchKey || getSearchKey(name).includes(searchKey));
}
