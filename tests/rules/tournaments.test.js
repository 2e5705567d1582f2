import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { TOURNAMENT_TEXT_LIMITS } from "@spinward/domain";
import {
    collection,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    query,
    setDoc,
    Timestamp,
    updateDoc,
    where,
} from "firebase/firestore";

import { buildImageDocuments, buildPlayerDocuments, setUpRules } from "../support/rules.js";

const TOURNAMENT = {
    organiserId: "organiser",
    name: "Winter Cup",
    description: "",
    prizes: "",
    posterUrl: null,
    inviteCode: "K7MX4PD",
    startTokens: 100,
    status: "open",
    memberIds: ["organiser", "entrant"],
    isOrganiserEntrant: false,
    createdAt: Timestamp.now(),
};
const POSTER_URL = "https://media.example.com/organiser/poster.jpg";
const ENTRANT_IMAGE_URL = "https://media.example.com/entrant/photo.jpg";
const ENTRY = { tournamentId: "cup", tokens: 100, wins: 0, losses: 0, status: "active" };

const { getDatabaseAs, writeDocuments } = setUpRules();

function editAs(userId, changes) {
    return updateDoc(doc(getDatabaseAs(userId), "tournaments/cup"), changes);
}

beforeEach(() =>
    writeDocuments({
        ...buildPlayerDocuments("organiser"),
        ...buildPlayerDocuments("entrant"),
        ...buildImageDocuments("organiser", [POSTER_URL]),
        ...buildImageDocuments("entrant", [ENTRANT_IMAGE_URL]),
        "tournaments/cup": TOURNAMENT,
        "tournaments/cup/entries/entrant": { ...ENTRY, userId: "entrant" },
        "tournaments/cup/entries/removed": { ...ENTRY, userId: "removed", status: "removed" },
    }),
);

describe("reading", () => {
    test.each(["organiser", "entrant"])("the %s reads the tournament and its entries", async (userId) => {
        await assertSucceeds(getDoc(doc(getDatabaseAs(userId), "tournaments/cup")));
        await assertSucceeds(getDocs(collection(getDatabaseAs(userId), "tournaments/cup/entries")));
    });

    test.each(["removed", "stranger", null])("the non-member %s reads neither", async (userId) => {
        await assertFails(getDoc(doc(getDatabaseAs(userId), "tournaments/cup")));
        await assertFails(getDocs(collection(getDatabaseAs(userId), "tournaments/cup/entries")));
    });

    test("a player lists only their own tournaments", async () => {
        const tournaments = collection(getDatabaseAs("entrant"), "tournaments");

        await assertSucceeds(getDocs(query(tournaments, where("memberIds", "array-contains", "entrant"))));
        await assertFails(getDocs(query(tournaments, where("inviteCode", "==", "K7MX4PD"))));
    });
});

describe("editing", () => {
    test("the organiser edits the name, description, prizes and poster", async () => {
        await assertSucceeds(
            editAs("organiser", {
                name: "冬季盃",
                description: "A\nB",
                prizes: "Medal",
                posterUrl: POSTER_URL,
            }),
        );
    });

    test.each(["entrant", null])("the non-organiser %s cannot edit", async (userId) => {
        await assertFails(editAs(userId, { name: "Mine" }));
    });

    test("a suspended organiser cannot edit", async () => {
        await writeDocuments(
            buildPlayerDocuments("organiser", { account: { suspendedAt: Timestamp.now() } }),
        );

        await assertFails(editAs("organiser", { name: "Renamed" }));
    });

    test.each(Object.entries(TOURNAMENT_TEXT_LIMITS))(
        "%s holds %i characters, as in the domain",
        async (field, limit) => {
            await assertSucceeds(editAs("organiser", { [field]: "🏆".repeat(limit) }));
            await assertFails(editAs("organiser", { [field]: "a".repeat(limit + 1) }));
        },
    );

    test.each([
        ENTRANT_IMAGE_URL,
        "https://media.example.com/organiser/deleted.jpg",
        "https://other.example.com/organiser/poster.jpg",
    ])("the poster cannot be %s", async (posterUrl) => {
        await assertFails(editAs("organiser", { posterUrl }));
    });

    test.each([
        ["status", "finished"],
        ["startTokens", 999],
        ["inviteCode", "AAAAAAA"],
        ["memberIds", ["organiser"]],
        ["organiserId", "entrant"],
        ["isOrganiserEntrant", true],
        ["createdAt", Timestamp.fromMillis(0)],
    ])("only the server writes %s", async (field, value) => {
        await assertFails(editAs("organiser", { [field]: value }));
    });
});

test("no client creates or deletes a tournament", async () => {
    await assertFails(setDoc(doc(getDatabaseAs("organiser"), "tournaments/free"), TOURNAMENT));
    await assertFails(deleteDoc(doc(getDatabaseAs("organiser"), "tournaments/cup")));
});

test.each(["organiser", "entrant"])("the %s cannot create, change or delete an entry", async (userId) => {
    const entries = collection(getDatabaseAs(userId), "tournaments/cup/entries");

    await assertFails(setDoc(doc(entries, "organiser"), { ...ENTRY, userId: "organiser" }));
    await assertFails(updateDoc(doc(entries, "entrant"), { tokens: 999 }));
    await assertFails(deleteDoc(doc(entries, "entrant")));
});
