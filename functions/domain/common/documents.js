function convertTimestamps(value) {
    if (value === null || typeof value !== "object") {
        return value;
    }
    if (typeof value.toMillis === "function") {
        return value.toMillis();
    }
    if (Array.isArray(value)) {
        return value.map(convertTimestamps);
    }
    return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, convertTimestamps(item)]));
}

/**
 * Converts a document snapshot to the JSON form that the domain uses: `{ id, ...fields }`, with times in
 * epoch milliseconds. Returns null for a missing document.
 */
export function parseSnapshot(snapshot) {
    const fields = snapshot.data();
    return fields === undefined ? null : { ...convertTimestamps(fields), id: snapshot.id };
}
