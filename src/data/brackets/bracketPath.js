/** A slug comes from a link, so it is encoded: a damaged one then names a missing bracket, not another path. */
export function getBracketPath(shareSlug) {
    return `brackets/${encodeURIComponent(shareSlug)}`;
}
