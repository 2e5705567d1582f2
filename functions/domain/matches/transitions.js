// A transition is a pure function from a match to `{ match, rejectionReason }`. The reason is null on success.

export function acceptTransition(match, changes = {}) {
    return { match: { ...match, ...changes }, rejectionReason: null };
}

export function rejectTransition(match, rejectionReason) {
    return { match, rejectionReason };
}

/** Rejects a transition that the match's status does not allow, as "match-live", "match-abandoned" and so on. */
export function rejectForStatus(match) {
    return rejectTransition(match, `match-${match.status}`);
}
