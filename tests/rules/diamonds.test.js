import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
    collection,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    query,
    setDoc,
    updateDoc,
    where,
} from "firebase/firestore";

import { buildPlayerDocuments, setUpRules } from "../support/rules.js";

const CHARGE = { userId: "owner", delta: -1, reason: "post", status: "consumed" };

const { getDatabaseAs, writeDocuments } = setUpRules();

function listOwnerLedgerAs(userId) {
    return getDocs(query(collection(getDatabaseAs(userId), "diamondLedger"), where("userId", "==", "owner")));
}

beforeEach(() =>
    writeDocuments({
        ...buildPlayerDocuments("owner"),
        ...buildPlayerDocuments("other"),
        "diamondLedger/charge": CHARGE,
        "storePurchases/purchase": { userId: "owner" },
    }),
);

test("a player lists their own ledger", async () => {
    await assertSucceeds(listOwnerLedgerAs("owner"));
});

test.each(["other", null])("the ledger is closed to the reader %s", async (userId) => {
    await assertFails(listOwnerLedgerAs(userId));
    await assertFails(getDoc(doc(getDatabaseAs(userId), "diamondLedger/charge")));
});

test.each([
    [
        "create a ledger entry",
        (database) => setDoc(doc(database, "diamondLedger/new"), { ...CHARGE, delta: 100 }),
    ],
    [
        "make a charge refundable",
        (database) => updateDoc(doc(database, "diamondLedger/charge"), { status: "pending" }),
    ],
    ["delete a charge", (database) => deleteDoc(doc(database, "diamondLedger/charge"))],
    [
        "change their balance",
        (database) => updateDoc(doc(database, "users/owner/private/account"), { redDiamonds: 100 }),
    ],
    [
        "take a role",
        (database) => updateDoc(doc(database, "users/owner/private/account"), { roles: ["official"] }),
    ],
    ["read a purchase record", (database) => getDoc(doc(database, "storePurchases/purchase"))],
    ["delete a purchase record", (database) => deleteDoc(doc(database, "storePurchases/purchase"))],
])("a player cannot %s", async (_description, sendRequest) => {
    await assertFails(sendRequest(getDatabaseAs("owner")));
});
