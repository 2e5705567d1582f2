/** Returns the rows of `pages`. A row that moved down between two reads is on both pages, and the later copy wins. */
export function flattenPages(pages = []) {
    const rows = pages.flatMap((page) => page.rows);
    const latestRowsById = new Map(rows.map((row) => [row.id, row]));
    return rows.filter((row) => latestRowsById.get(row.id) === row);
}
