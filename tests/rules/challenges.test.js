import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
    buildChallenge,
    CHALLENGE_NOTE_MAX_LENGTH,
    CHALLENGE_VENUE_MAX_LENGTH,
    DAY_MS,
    MINUTE_MS,
} from "@spinward/domain";
import {
    and,
    collection,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    or,
    query,
    serverTimestamp,
    setDoc,
    Timestamp,
    updateDoc,
    where,
} from "firebase/firestore";

import { buildPlayerDocuments, setUpRules } from "../support/rules.js";

const { getDatabaseAs, writeDocuments } = setUpRules();

const CHALLENGE = buildChallenge({
    authorId: "owner",
    mode: "instant",
    city: "TW-TPE",
    venue: "Park",
    note: "",
});

function getTimeAhead(durationMs) {
    return Timestamp.fromMillis(Date.now() + durationMs);
}

function getChallengeAs(userId, id = "visible") {
    return doc(getDatabaseAs(userId), "challenges", id);
}

function createChallengeAs(userId, fields) {
    return setDoc(getChallengeAs(userId, "new"), { ...CHALLENGE, createdAt: serverTimestamp(), ...fields });
}

beforeEach(() =>
    writeDocuments({
        ...buildPlayerDocuments("owner"),
        ...buildPlayerDocuments("other"),
        ...buildPlayerDocuments("moderator", { account: { roles: ["moderator"] } }),
        ...buildPlayerDocuments("suspended", { account: { suspendedAt: Timestamp.now() } }),
        ...buildPlayerDocuments("limited", { account: { writeBlockedUntil: getTimeAhead(DAY_MS) } }),
        ...buildPlayerDocuments("released", { account: { writeBlockedUntil: getTimeAhead(-MINUTE_MS) } }),
        "challenges/visible": CHALLENGE,
        "challenges/hidden": { ...CHALLENGE, hidden: true },
        "challenges/closed": { ...CHALLENGE, status: "closed" },
    }),
);

describe("creating a challenge", () => {
    test("text at the domain's limits is allowed, counted in code points", async () => {
        await assertSucceeds(
            createChallengeAs("owner", {
                venue: "😈".repeat(CHALLENGE_VENUE_MAX_LENGTH),
                note: "😈".repeat(CHALLENGE_NOTE_MAX_LENGTH),
            }),
        );
    });

    test("a time 15 minutes ahead is allowed", async () => {
        await assertSucceeds(
            createChallengeAs("owner", { mode: "scheduled", scheduledAt: getTimeAhead(15 * MINUTE_MS) }),
        );
    });

    test("an elapsed write block is no obstacle", async () => {
        await assertSucceeds(createChallengeAs("released", { authorId: "released" }));
    });

    test.each([
        ["an empty venue", { venue: "" }],
        ["a venue past the limit", { venue: "a".repeat(CHALLENGE_VENUE_MAX_LENGTH + 1) }],
        ["a note past the limit", { note: "a".repeat(CHALLENGE_NOTE_MAX_LENGTH + 1) }],
        ["an unknown city", { city: "TW-XXX" }],
        ["a time 10 minutes ahead", { mode: "scheduled", scheduledAt: getTimeAhead(10 * MINUTE_MS) }],
        ["a scheduled mode without a time", { mode: "scheduled" }],
        ["another author", { authorId: "other" }],
        ["a status", { status: "accepted" }],
        ["an accepter", { acceptedById: "other" }],
        ["a match", { matchId: "match" }],
        ["a comment count", { commentCount: 5 }],
        ["the hidden flag", { hidden: true }],
        ["its own creation time", { createdAt: getTimeAhead(DAY_MS) }],
        ["an unknown field", { pinned: true }],
    ])("the author cannot write %s", async (_description, fields) => {
        await assertFails(createChallengeAs("owner", fields));
    });

    test.each(["suspended", "limited", "deleted", null])("the user %s is denied", async (userId) => {
        await assertFails(createChallengeAs(userId, { authorId: userId }));
    });
});

describe("changing a challenge", () => {
    test("the author can close and delete it", async () => {
        await assertSucceeds(updateDoc(getChallengeAs("owner"), { status: "closed" }));
        await assertSucceeds(deleteDoc(getChallengeAs("owner")));
    });

    test.each(["other", "moderator", null])("the user %s can neither close nor delete it", async (userId) => {
        await assertFails(updateDoc(getChallengeAs(userId), { status: "closed" }));
        await assertFails(deleteDoc(getChallengeAs(userId)));
    });

    test.each([
        ["closed", { status: "open" }],
        ["hidden", { status: "closed", hidden: false }],
        ["visible", { status: "closed", acceptedById: "other" }],
        ["visible", { status: "closed", matchId: "match" }],
        ["visible", { status: "closed", commentCount: 9 }],
    ])("the author cannot update a %s one with %j", async (id, fields) => {
        await assertFails(updateDoc(getChallengeAs("owner", id), fields));
    });
});

describe("reading challenges", () => {
    test("a visible one needs a sign-in, and a suspension does not prevent it", async () => {
        await assertSucceeds(getDoc(getChallengeAs("suspended")));
        await assertFails(getDoc(getChallengeAs(null)));
    });

    test("a hidden one is readable only by its author and moderators", async () => {
        await assertSucceeds(getDoc(getChallengeAs("owner", "hidden")));
        await assertSucceeds(getDoc(getChallengeAs("moderator", "hidden")));
        await assertFails(getDoc(getChallengeAs("other", "hidden")));
    });

    test("a list must exclude other players' hidden challenges", async () => {
        const challenges = collection(getDatabaseAs("other"), "challenges");
        const isMine = or(
            where("authorId", "==", "other"),
            and(where("acceptedById", "==", "other"), where("hidden", "==", false)),
        );

        await assertSucceeds(getDocs(query(challenges, where("hidden", "==", false))));
        await assertSucceeds(getDocs(query(challenges, isMine)));
        await assertFails(getDocs(challenges));
    });
});
