import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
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
import { buildLiveMatch } from "../support/matchBuilders.js";
import { buildPlayerDocuments, setUpRules } from "../support/rules.js";

const MATCH_PATH = "matches/match";
const EVENT_PATH = `${MATCH_PATH}/finishEvents/1`;
const PRESENCE_PATH = `${MATCH_PATH}/presence/host`;

const { getDatabaseAs, writeDocuments } = setUpRules();

function getReference(userId, path) {
    return doc(getDatabaseAs(userId), path);
}

function listMatches(userId, ...constraints) {
    return getDocs(query(collection(getDatabaseAs(userId), "matches"), ...constraints));
}

function writeHeartbeat(userId, { path = PRESENCE_PATH, ...fields } = {}) {
    return setDoc(getReference(userId, path), { heartbeatAt: serverTimestamp(), ...fields });
}

beforeEach(() =>
    writeDocuments({
        ...buildPlayerDocuments("host"),
        ...buildPlayerDocuments("guest"),
        ...buildPlayerDocuments("other"),
        [MATCH_PATH]: buildLiveMatch({ invitedUserId: "invited" }),
        [EVENT_PATH]: { seq: 1, scorerSideUserId: "host", type: "spin", points: 1 },
        [PRESENCE_PATH]: { heartbeatAt: Timestamp.now() },
    }),
);

describe.each([MATCH_PATH, EVENT_PATH, PRESENCE_PATH])("%s", (path) => {
    test.each(["host", "guest"])("the %s reads it", (userId) =>
        assertSucceeds(getDoc(getReference(userId, path))),
    );

    test.each(["other", null])("user %s cannot read it", (userId) =>
        assertFails(getDoc(getReference(userId, path))),
    );

    test("the host cannot delete it", () => assertFails(deleteDoc(getReference("host", path))));
});

describe("a match", () => {
    test("is listed by its players", () =>
        assertSucceeds(listMatches("guest", where("playerIds", "array-contains", "guest"))));

    test("is listed by the invited user", () =>
        assertSucceeds(listMatches("invited", where("invitedUserId", "==", "invited"))));

    test("is not listed by another user", () =>
        assertFails(listMatches("other", where("playerIds", "array-contains", "guest"))));

    test("cannot be found by its code", () =>
        assertFails(listMatches("other", where("code", "==", "K7MX4PD"))));

    test("cannot be created by a client", () =>
        assertFails(setDoc(getReference("host", "matches/new"), buildLiveMatch())));

    test("has no field that a player can change", async () => {
        for (const fieldName of Object.keys(buildLiveMatch())) {
            await assertFails(updateDoc(getReference("host", MATCH_PATH), { [fieldName]: "changed" }));
        }
    });
});

describe("a finish event", () => {
    test("cannot be created by the host", () =>
        assertFails(setDoc(getReference("host", `${MATCH_PATH}/finishEvents/2`), { seq: 2, points: 3 })));

    test("cannot be changed by the host", () =>
        assertFails(updateDoc(getReference("host", EVENT_PATH), { points: 3 })));
});

describe("the heartbeat", () => {
    test("is written by the host of a live match", () => assertSucceeds(writeHeartbeat("host")));

    test.each(["guest", "other", null])("is not written by user %s", (userId) =>
        assertFails(writeHeartbeat(userId)),
    );

    test("is not written under the guest's own ID", () =>
        assertFails(writeHeartbeat("guest", { path: `${MATCH_PATH}/presence/guest` })));

    test("carries only the server's time", () =>
        assertFails(writeHeartbeat("host", { heartbeatAt: Timestamp.fromMillis(Date.now() + 60_000) })));

    test("carries no other field", () => assertFails(writeHeartbeat("host", { points: 1 })));

    test("is not written after the match ends", async () => {
        await writeDocuments({ [MATCH_PATH]: buildLiveMatch({ status: "finished" }) });

        await assertFails(writeHeartbeat("host"));
    });
});
