import { randomUUID } from "node:crypto";

import { HOUR_MS, MINUTE_MS } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { createPlayerNames, playBracket } from "../../dev/seed/bracketResults.js";
import { createBracketWithResults, TEST_BRACKET_PASSWORD } from "../../dev/seed/createBracketWithResults.js";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { unlockBracket } from "../../functions/src/brackets/editAccess.js";
import { bracketsArea } from "../../functions/src/brackets/index.js";
import { createBackend } from "../support/createBackend.js";
import { readCollection, readDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";

const { callAs, writeWithTriggers, services } = createBackend();
const PLAYER_NAMES = createPlayerNames(4);
const [FIRST_RESULT] = playBracket(PLAYER_NAMES);

let owner;
let editor;

beforeEach(async () => {
    [owner, editor] = await Promise.all([createPlayer(), createPlayer()]);
});

function createOwnedBracket(results = []) {
    return createBracketWithResults({ ownerId: owner.userId, results });
}

function unlockAsEditor(shareSlug, password = TEST_BRACKET_PASSWORD) {
    return callAs(editor, "unlockBracket", { shareSlug, password });
}

describe("createBracket", () => {
    function buildRequest(fields) {
        return {
            requestId: randomUUID(),
            title: "Cup",
            password: "open sesame",
            playerNames: PLAYER_NAMES,
            ...fields,
        };
    }

    test("stores normalised names, and keeps the password out of the bracket", async () => {
        const playerNames = [" Mei ", "<script>", "=1+1", "Mei"];

        const { shareSlug } = await callAs(owner, "createBracket", buildRequest({ playerNames }));

        expect(await readDocument(`brackets/${shareSlug}`)).toEqual({
            ownerId: owner.userId,
            tournamentId: null,
            title: "Cup",
            size: 4,
            playerNames: ["Mei", "<script>", "=1+1", "Mei"],
            shareSlug,
            seedingVersion: 1,
            passwordVersion: 1,
            createdAt: expect.anything(),
        });
        expect(await readDocument(`bracketPasswords/${shareSlug}`)).toEqual({
            editPasswordHash: expect.stringMatching(/^[0-9a-f]{32}:[0-9a-f]{64}$/),
        });
    });

    test("a repeated request returns the same bracket", async () => {
        const request = buildRequest();
        const { shareSlug } = await callAs(owner, "createBracket", request);

        expect(await callAs(owner, "createBracket", request)).toMatchObject({ shareSlug });
    });

    test.each([
        [{ playerNames: createPlayerNames(3) }, "too-few-players:4"],
        [{ playerNames: createPlayerNames(257) }, "too-many-players:256"],
        [{ playerNames: [...PLAYER_NAMES, " "] }, "text-required"],
        [{ playerNames: [...PLAYER_NAMES, "x".repeat(41)] }, "text-too-long:40"],
        [{ password: "abc" }, "text-too-short:4"],
    ])("refuses invalid input %#", async (fields, expectedReason) => {
        await expectRefusal(callAs(owner, "createBracket", buildRequest(fields)), expectedReason);
    });

    test("an abusive player name is refused", async () => {
        const request = buildRequest({ playerNames: ["Mei", "Kai", "Leo", "王八蛋"] });

        await expectRefusal(callAs(owner, "createBracket", request), "text-abusive");
    });

    test("only the organiser adds a bracket to a tournament", async () => {
        const { id: tournamentId } = await getFirestore()
            .collection("tournaments")
            .add({ organiserId: owner.userId, memberIds: [owner.userId, editor.userId] });

        await callAs(owner, "createBracket", buildRequest({ tournamentId }));

        await expectRefusal(
            callAs(editor, "createBracket", buildRequest({ tournamentId })),
            "organiser-required",
        );
    });
});

describe("updatePlayerNames", () => {
    test("resizing before the first result raises seedingVersion", async () => {
        const shareSlug = await createOwnedBracket();

        await callAs(owner, "updatePlayerNames", { shareSlug, playerNames: createPlayerNames(5) });

        expect(await readDocument(`brackets/${shareSlug}`)).toMatchObject({ size: 5, seedingVersion: 2 });
    });

    test("a rename after a result keeps seedingVersion", async () => {
        const shareSlug = await createOwnedBracket([FIRST_RESULT]);
        const playerNames = ["Mei", ...PLAYER_NAMES.slice(1)];

        await callAs(owner, "updatePlayerNames", { shareSlug, playerNames });

        expect(await readDocument(`brackets/${shareSlug}`)).toMatchObject({ playerNames, seedingVersion: 1 });
    });

    test("a reorder after a result is refused", async () => {
        const shareSlug = await createOwnedBracket([FIRST_RESULT]);
        const playerNames = [...PLAYER_NAMES].reverse();

        await expectRefusal(callAs(owner, "updatePlayerNames", { shareSlug, playerNames }), "seeding-locked");
    });
});

test.each([
    ["updatePlayerNames", { playerNames: PLAYER_NAMES }],
    ["changeBracketPassword", { password: "taken over" }],
])("a co-editor cannot call %s", async (functionName, data) => {
    const shareSlug = await createOwnedBracket();
    await unlockAsEditor(shareSlug);

    await expectRefusal(callAs(editor, functionName, { shareSlug, ...data }), "bracket-owner-only");
});

describe("unlockBracket", () => {
    function attemptAt(shareSlug, password, now) {
        return unlockBracket({ data: { shareSlug, password }, userId: editor.userId, now });
    }

    test("the password, also in full-width letters, gives a grant for 4 hours", async () => {
        const shareSlug = await createOwnedBracket();

        const { expiresAt, serverTime } = await unlockAsEditor(shareSlug, " ｓｐｉｎ ");

        const grant = await readDocument(`bracketEditGrants/${shareSlug}_${editor.userId}`);
        expect(grant.expiresAt.toMillis()).toBe(expiresAt);
        expect((expiresAt - serverTime) / HOUR_MS).toBeCloseTo(4, 1);
    });

    test("a wrong password gives no grant, and names the attempts left", async () => {
        const shareSlug = await createOwnedBracket();

        await expect(unlockAsEditor(shareSlug, "wrong")).rejects.toHaveProperty("details", {
            reason: "bracket-password-wrong",
            count: 4,
        });
        expect(await readDocument(`bracketEditGrants/${shareSlug}_${editor.userId}`)).toBeUndefined();
    });

    test("five wrong passwords lock that user out of that bracket for 15 minutes from the last", async () => {
        const [shareSlug, otherSlug] = [await createOwnedBracket(), await createOwnedBracket()];
        const startTime = Date.now();
        const getTime = (minutes) => startTime + minutes * MINUTE_MS;
        for (const minutes of [0, 1, 2, 3]) {
            await expectRefusal(attemptAt(shareSlug, "wrong", getTime(minutes)), "bracket-password-wrong");
        }

        await expectRefusal(attemptAt(shareSlug, "wrong", getTime(10)), "bracket-locked-out");

        await expectRefusal(attemptAt(shareSlug, TEST_BRACKET_PASSWORD, getTime(24)), "bracket-locked-out");
        await expect(attemptAt(otherSlug, TEST_BRACKET_PASSWORD, getTime(24))).resolves.toBeDefined();
        await expect(attemptAt(shareSlug, TEST_BRACKET_PASSWORD, getTime(25))).resolves.toBeDefined();
    });

    test("after a password change only the new password works, with a new passwordVersion", async () => {
        const shareSlug = await createOwnedBracket();

        await callAs(owner, "changeBracketPassword", { shareSlug, password: "new password" });

        await expectRefusal(unlockAsEditor(shareSlug), "bracket-password-wrong");
        expect(await unlockAsEditor(shareSlug, "new password")).toMatchObject({ passwordVersion: 2 });
    });

    test("an unknown bracket is refused", async () => {
        await expectRefusal(unlockAsEditor("missing"), "bracket-not-found");
    });
});

describe("deletion", () => {
    async function expectNoBracketContent(shareSlug) {
        expect(await readDocument(`brackets/${shareSlug}`)).toBeUndefined();
        expect(await readCollection(`brackets/${shareSlug}/results`)).toEqual([]);
        expect(await readDocument(`bracketPasswords/${shareSlug}`)).toBeUndefined();
        expect(await readDocument(`bracketEditGrants/${shareSlug}_${editor.userId}`)).toBeUndefined();
    }

    test("deleting a bracket deletes its results, password and grants", async () => {
        const shareSlug = await createOwnedBracket([FIRST_RESULT]);
        await unlockAsEditor(shareSlug);

        await writeWithTriggers(`brackets/${shareSlug}`, (reference) => reference.delete());

        await expectNoBracketContent(shareSlug);
    });

    test("erasing the owner deletes their brackets", async () => {
        const shareSlug = await createOwnedBracket([FIRST_RESULT]);
        await unlockAsEditor(shareSlug);

        await bracketsArea.eraseUserData(owner.userId, services);

        await expectNoBracketContent(shareSlug);
    });

    test("erasing a co-editor keeps their results without an author, and deletes their grant", async () => {
        const shareSlug = await createOwnedBracket([{ ...FIRST_RESULT, authorId: editor.userId }]);
        await unlockAsEditor(shareSlug);

        await bracketsArea.eraseUserData(editor.userId, services);

        expect(await readCollection(`brackets/${shareSlug}/results`)).toMatchObject([
            { ...FIRST_RESULT, authorId: null },
        ]);
        expect(await readDocument(`bracketEditGrants/${shareSlug}_${editor.userId}`)).toBeUndefined();
    });
});
