import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, Timestamp, updateDoc } from "firebase/firestore";

import { buildPlayerDocuments, setUpRules } from "../support/rules.js";

const { getDatabaseAs, writeDocuments } = setUpRules();

const BLOCK_PATH = "users/owner/blockedUsers/other";
const NOTIFICATION_PATH = "users/owner/notifications/first";

function getDocumentAs(userId, path) {
    return doc(getDatabaseAs(userId), path);
}

function createBlockAs(userId, blockedUserId, fields) {
    return setDoc(getDocumentAs(userId, `users/owner/blockedUsers/${blockedUserId}`), {
        createdAt: serverTimestamp(),
        ...fields,
    });
}

beforeEach(() =>
    writeDocuments({
        ...buildPlayerDocuments("owner"),
        ...buildPlayerDocuments("other", { account: { roles: ["moderator"] } }),
        [BLOCK_PATH]: { createdAt: Timestamp.now() },
        [NOTIFICATION_PATH]: { type: "commentAdded", read: false },
        "reports/first": { status: "open" },
        "rateLimits/owner_report": { userId: "owner" },
    }),
);

test("a player can read, add to and remove from their blocked list", async () => {
    await assertSucceeds(getDoc(getDocumentAs("owner", BLOCK_PATH)));
    await assertSucceeds(createBlockAs("owner", "third"));
    await assertSucceeds(deleteDoc(getDocumentAs("owner", BLOCK_PATH)));
});

test("a block names another player and has no further field", async () => {
    await assertFails(createBlockAs("owner", "owner"));
    await assertFails(createBlockAs("owner", "third", { note: "text" }));
});

test.each(["other", null])("the user %s has no access to another's blocked list", async (userId) => {
    await assertFails(getDoc(getDocumentAs(userId, BLOCK_PATH)));
    await assertFails(createBlockAs(userId, "third"));
    await assertFails(deleteDoc(getDocumentAs(userId, BLOCK_PATH)));
});

test("a player can read a notification and mark it read", async () => {
    await assertSucceeds(getDoc(getDocumentAs("owner", NOTIFICATION_PATH)));
    await assertSucceeds(updateDoc(getDocumentAs("owner", NOTIFICATION_PATH), { read: true }));
});

test("a player can neither create nor rewrite a notification", async () => {
    await assertFails(setDoc(getDocumentAs("owner", "users/owner/notifications/new"), { read: true }));
    await assertFails(updateDoc(getDocumentAs("owner", NOTIFICATION_PATH), { read: true, type: "other" }));
});

test.each(["other", null])("the user %s has no access to another's notifications", async (userId) => {
    await assertFails(getDoc(getDocumentAs(userId, NOTIFICATION_PATH)));
    await assertFails(updateDoc(getDocumentAs(userId, NOTIFICATION_PATH), { read: true }));
});

test.each([
    ["other", "reports/first"],
    ["owner", "reports/first"],
    ["owner", "rateLimits/owner_report"],
])("the user %s has no access to %s", async (userId, path) => {
    await assertFails(getDoc(getDocumentAs(userId, path)));
    await assertFails(deleteDoc(getDocumentAs(userId, path)));
});
