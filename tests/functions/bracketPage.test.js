import { createPlayerNames, playBracket } from "../../dev/seed/bracketResults.js";
import { appendResults, createBracketWithResults } from "../../dev/seed/createBracketWithResults.js";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { createBracketPageRoutes } from "../../functions/src/brackets/pageRoutes.js";
import { createBackend } from "../support/createBackend.js";
import { updateDocument } from "../support/documents.js";

const routes = createBracketPageRoutes(createBackend().services);
const RESULTS = playBracket(createPlayerNames(4));

let ownerId;

beforeAll(async () => {
    ownerId = (await createPlayer()).userId;
});

/** Returns the page's visible text, with single spaces. */
async function readPageText(path) {
    const response = await routes.request(`/bracket/${path}`);
    const [, body] = (await response.text()).split("<body>");
    return body.replace(/<[^>]+>/g, " ").replace(/\s+/g, " ");
}

test("the page shows scores, including 0, and placeholders", async () => {
    const shareSlug = await createBracketWithResults({ ownerId, results: RESULTS.slice(0, 1) });

    const pageText = await readPageText(shareSlug);

    expect(pageText).toContain("W1-1 1 Player 1 won 4 4 Player 4 0");
    expect(pageText).toContain("W2-1 1 Player 1 Winner of W1-2");
    expect(pageText).not.toMatch(/false|null|undefined/);
});

test("a finished bracket names its champion, in the reader's language", async () => {
    const shareSlug = await createBracketWithResults({ ownerId, results: RESULTS });

    expect(await readPageText(`${shareSlug}?lang=zh-TW`)).toContain("冠軍 Player 1");
});

test("following a player shows their next match", async () => {
    const shareSlug = await createBracketWithResults({ ownerId, results: RESULTS.slice(0, 2) });

    expect(await readPageText(`${shareSlug}?player=4`)).toContain("Player 4 0 won, 1 lost · Next match L1-1");
});

test("a title and names that look like markup stay text", async () => {
    const playerNames = ["<script>alert(1)</script>", '"><img src=x>', "=1+1", "Mei"];
    const shareSlug = await createBracketWithResults({
        ownerId,
        title: '"></title><img src=x>',
        playerNames,
    });

    const page = await (await routes.request(`/bracket/${shareSlug}?player=1`)).text();

    expect(page).toContain("&lt;script&gt;alert(1)&lt;/script&gt;");
    expect(page).not.toMatch(/<script>alert|<img/);
});

test("a refresh reads only the results after the last one seen", async () => {
    const shareSlug = await createBracketWithResults({ ownerId, results: RESULTS.slice(0, 1) });
    await readPageText(shareSlug);
    // Results never change in the product, so this marker appears only if result 1 is read again.
    await updateDocument(`brackets/${shareSlug}/results/1`, { aScore: 777 });
    await appendResults(shareSlug, RESULTS.slice(1, 2), { authorId: ownerId, firstSequence: 2 });

    const pageText = await readPageText(shareSlug);

    expect(pageText).toContain("2 of 6 matches played");
    expect(pageText).not.toContain("777");
});

test("an unchanged page answers 304", async () => {
    const path = `/bracket/${await createBracketWithResults({ ownerId })}`;
    const { headers } = await routes.request(path);

    const response = await routes.request(path, { headers: { "If-None-Match": headers.get("ETag") } });

    expect(response.status).toBe(304);
});

test.each(["missing", "a%2Fresults%2F1", "__name__"])("the slug %s answers 404", async (shareSlug) => {
    const response = await routes.request(`/bracket/${shareSlug}`);

    expect(response.status).toBe(404);
    expect(await response.text()).toContain("Bracket not found");
});
