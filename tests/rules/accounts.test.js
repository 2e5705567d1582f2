import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { CITY_CODES, profileEditSchema } from "@spinward/domain";
import {
    collectionGroup,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    setDoc,
    Timestamp,
    updateDoc,
} from "firebase/firestore";
import { buildPlayerDocuments, setUpRules } from "../support/rules.js";

const PROFILE_PATH = "users/owner";
const ACCOUNT_PATH = "users/owner/private/account";
const OWNER_DOCUMENTS = buildPlayerDocuments("owner");

const { getDatabaseAs, writeDocuments } = setUpRules();

function getReferenceAs(userId, path) {
    return doc(getDatabaseAs(userId), path);
}

beforeEach(() => writeDocuments({ ...OWNER_DOCUMENTS, ...buildPlayerDocuments("other") }));

describe("a profile", () => {
    test("is readable only when signed in", async () => {
        await assertSucceeds(getDoc(getReferenceAs("other", PROFILE_PATH)));
        await assertFails(getDoc(getReferenceAs(null, PROFILE_PATH)));
    });

    test("is editable only by its owner", async () => {
        const changes = { nickname: "小美", homeCity: "TW-KHH" };

        await assertFails(updateDoc(getReferenceAs("other", PROFILE_PATH), changes));
        await assertFails(updateDoc(getReferenceAs(null, PROFILE_PATH), changes));
        await assertSucceeds(updateDoc(getReferenceAs("owner", PROFILE_PATH), changes));
    });

    test.each([
        ...Object.keys(OWNER_DOCUMENTS[PROFILE_PATH]).filter((field) => !(field in profileEditSchema.shape)),
        "deletedAt",
        "roles",
    ])("has the server-only field %s", async (field) => {
        await assertFails(updateDoc(getReferenceAs("owner", PROFILE_PATH), { [field]: 5 }));
    });

    test.each(["", "a", "ab", "😈", "😈".repeat(16), "😈".repeat(17), "陀".repeat(16), "a".repeat(17), 12])(
        "accepts the nickname %j exactly when the domain does",
        async (nickname) => {
            const assertOutcome = profileEditSchema.shape.nickname.safeParse(nickname).success
                ? assertSucceeds
                : assertFails;

            await assertOutcome(updateDoc(getReferenceAs("owner", PROFILE_PATH), { nickname }));
        },
    );

    test("accepts the domain's cities and no other", async () => {
        for (const homeCity of CITY_CODES) {
            await assertSucceeds(updateDoc(getReferenceAs("owner", PROFILE_PATH), { homeCity }));
        }
        await assertFails(updateDoc(getReferenceAs("owner", PROFILE_PATH), { homeCity: "TW-XXX" }));
    });

    test("cannot be created or deleted by a client", async () => {
        await assertFails(
            setDoc(getReferenceAs("newcomer", "users/newcomer"), OWNER_DOCUMENTS[PROFILE_PATH]),
        );
        await assertFails(deleteDoc(getReferenceAs("owner", PROFILE_PATH)));
    });

    test("cannot be restored from its tombstone", async () => {
        await writeDocuments({ "users/deleted": { deletedAt: Timestamp.now() } });
        const tombstone = getReferenceAs("deleted", "users/deleted");

        await assertFails(updateDoc(tombstone, { nickname: "Mei", homeCity: "TW-TPE" }));
        await assertFails(deleteDoc(tombstone));
    });
});

describe("the private account", () => {
    test("is readable only by its owner", async () => {
        await assertSucceeds(getDoc(getReferenceAs("owner", ACCOUNT_PATH)));
        await assertFails(getDoc(getReferenceAs("other", ACCOUNT_PATH)));
        await assertFails(getDoc(getReferenceAs(null, ACCOUNT_PATH)));
    });

    test("cannot be listed", async () => {
        await assertFails(getDocs(collectionGroup(getDatabaseAs("other"), "private")));
    });

    test.each(Object.keys(OWNER_DOCUMENTS[ACCOUNT_PATH]))("has the server-only field %s", async (field) => {
        await assertFails(updateDoc(getReferenceAs("owner", ACCOUNT_PATH), { [field]: 5 }));
    });

    test("cannot be created or deleted by a client", async () => {
        await assertFails(
            setDoc(getReferenceAs("newcomer", "users/newcomer/private/account"), { roles: [] }),
        );
        await assertFails(deleteDoc(getReferenceAs("owner", ACCOUNT_PATH)));
    });
});

test.each(["providerLinks/line_owner", "pendingDeletions/owner"])(
    "%s is closed to its own user",
    async (path) => {
        await writeDocuments({ [path]: { userId: "owner" } });

        await assertFails(getDoc(getReferenceAs("owner", path)));
        await assertFails(setDoc(getReferenceAs("owner", path), { userId: "owner" }));
    },
);
