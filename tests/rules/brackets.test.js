import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { BRACKET_LIMITS, HOUR_MS } from "@spinward/domain";
import {
    collection,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    query,
    serverTimestamp,
    setDoc,
    Timestamp,
    updateDoc,
    where,
} from "firebase/firestore";

import { buildPlayerDocuments, setUpRules } from "../support/rules.js";

const { getDatabaseAs, writeDocuments } = setUpRules();
const BRACKET_PATH = "brackets/slug";
const GRANT_PATH = "bracketEditGrants/slug_editor";

function buildGrant(fields) {
    return { passwordVersion: 2, expiresAt: Timestamp.fromMillis(Date.now() + HOUR_MS), ...fields };
}

function writeResult(userId, fields = {}, resultId = String(fields.sequence ?? 1)) {
    return setDoc(doc(getDatabaseAs(userId), BRACKET_PATH, "results", resultId), {
        sequence: 1,
        slot: "W1-1",
        aSeed: 1,
        bSeed: 4,
        aScore: 4,
        bScore: 2,
        winner: "a",
        seedingVersion: 3,
        authorId: userId,
        createdAt: serverTimestamp(),
        ...fields,
    });
}

function listBrackets(userId, ...constraints) {
    return getDocs(query(collection(getDatabaseAs(userId), "brackets"), ...constraints));
}

beforeEach(() =>
    writeDocuments({
        ...buildPlayerDocuments("owner"),
        ...buildPlayerDocuments("editor"),
        ...buildPlayerDocuments("other"),
        "tournaments/cup": { memberIds: ["owner", "editor"] },
        [BRACKET_PATH]: {
            ownerId: "owner",
            tournamentId: "cup",
            title: "Cup",
            playerNames: ["A", "B", "C", "D"],
            seedingVersion: 3,
            passwordVersion: 2,
        },
        "bracketPasswords/slug": { editPasswordHash: "salt:key" },
        [GRANT_PATH]: buildGrant(),
    }),
);

describe("reading", () => {
    test("the slug opens the bracket and its results when signed out", async () => {
        await assertSucceeds(getDoc(doc(getDatabaseAs(null), BRACKET_PATH)));
        await assertSucceeds(getDocs(collection(getDatabaseAs(null), BRACKET_PATH, "results")));
    });

    test("only the owner lists by owner, and only members by tournament", async () => {
        await assertSucceeds(listBrackets("owner", where("ownerId", "==", "owner")));
        await assertSucceeds(listBrackets("editor", where("tournamentId", "==", "cup")));
        await assertFails(listBrackets("other", where("ownerId", "==", "owner")));
        await assertFails(listBrackets("other", where("tournamentId", "==", "cup")));
        await assertFails(listBrackets("owner"));
        await assertFails(listBrackets(null));
    });

    test.each(["owner", "editor", null])("%s cannot read or write the hash or a grant", async (userId) => {
        for (const path of ["bracketPasswords/slug", GRANT_PATH]) {
            await assertFails(getDoc(doc(getDatabaseAs(userId), path)));
            await assertFails(setDoc(doc(getDatabaseAs(userId), path), buildGrant()));
        }
    });
});

describe("the bracket document", () => {
    const getBracketAs = (userId) => doc(getDatabaseAs(userId), BRACKET_PATH);

    test("the owner renames it within the domain's limit", async () => {
        const title = "😈".repeat(BRACKET_LIMITS.titleLength);

        await assertSucceeds(updateDoc(getBracketAs("owner"), { title }));
        await assertFails(updateDoc(getBracketAs("owner"), { title: `${title}x` }));
        await assertFails(updateDoc(getBracketAs("owner"), { title: "" }));
    });

    test("the owner cannot write a server field or create a bracket", async () => {
        const serverFields = {
            ownerId: "other",
            tournamentId: null,
            playerNames: [],
            size: 5,
            seedingVersion: 1,
            passwordVersion: 1,
        };
        for (const [field, value] of Object.entries(serverFields)) {
            await assertFails(updateDoc(getBracketAs("owner"), { [field]: value }));
        }
        await assertFails(setDoc(doc(getDatabaseAs("owner"), "brackets/new"), { ownerId: "owner" }));
    });

    test("nobody but the owner renames or deletes it", async () => {
        for (const userId of ["editor", "other", null]) {
            await assertFails(updateDoc(getBracketAs(userId), { title: "Mine" }));
            await assertFails(deleteDoc(getBracketAs(userId)));
        }
        await assertSucceeds(deleteDoc(getBracketAs("owner")));
    });
});

describe("results", () => {
    test("the owner and a grant holder append in sequence", async () => {
        await assertSucceeds(writeResult("owner"));
        await assertSucceeds(writeResult("editor", { sequence: 2 }));
    });

    test.each(["other", null])("%s has no grant and cannot write", async (userId) => {
        await assertFails(writeResult(userId));
    });

    test.each([
        ["the grant has expired", { [GRANT_PATH]: buildGrant({ expiresAt: Timestamp.fromMillis(0) }) }],
        ["the password has changed", { [GRANT_PATH]: buildGrant({ passwordVersion: 1 }) }],
        ["they are suspended", buildPlayerDocuments("editor", { account: { suspendedAt: Timestamp.now() } })],
    ])("a co-editor cannot write when %s", async (_, documents) => {
        await writeDocuments(documents);

        await assertFails(writeResult("editor"));
    });

    test("a grant for another bracket does not count", async () => {
        await writeDocuments({ "bracketEditGrants/otherSlug_other": buildGrant() });

        await assertFails(writeResult("other"));
    });

    test("a result is never overwritten or deleted", async () => {
        await writeResult("owner");

        await assertFails(writeResult("owner", { bScore: 3 }));
        await assertFails(deleteDoc(doc(getDatabaseAs("owner"), BRACKET_PATH, "results/1")));
    });

    test("a walkover, a cleared match and the highest score are accepted", async () => {
        await assertSucceeds(writeResult("owner", { aScore: null, bScore: null }));
        await assertSucceeds(writeResult("owner", { sequence: 2, aScore: null, bScore: null, winner: null }));
        await assertSucceeds(writeResult("owner", { sequence: 3, aScore: BRACKET_LIMITS.maxScore }));
    });

    test.each([
        ["a tie", { bScore: 4 }],
        ["a winner with the lower score", { winner: "b" }],
        ["scores without a winner", { winner: null }],
        ["a score over the limit", { aScore: BRACKET_LIMITS.maxScore + 1 }],
        ["a gap in the sequence", { sequence: 2 }],
        ["an earlier seedingVersion", { seedingVersion: 2 }],
        ["an unknown seed", { bSeed: 5 }],
        ["a malformed slot", { slot: "<b>" }],
        ["another author", { authorId: "editor" }],
        ["a client's time", { createdAt: Timestamp.fromMillis(0) }],
        ["an extra field", { note: "x" }],
    ])("%s is refused", async (_, fields) => {
        await assertFails(writeResult("owner", fields));
    });

    test("the document ID must be the sequence", async () => {
        await assertFails(writeResult("owner", {}, "7"));
    });
});
