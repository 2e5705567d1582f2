import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { buildInitialAccount, buildInitialProfile, getImageId } from "@spinward/domain";
import { doc, setLogLevel, Timestamp, writeBatch } from "firebase/firestore";
import { LOOPBACK_HOST, ports } from "../../dev/environment.js";

const RULES_PATH = path.resolve(import.meta.dirname, "../../firestore.rules");

/** Returns the two documents of an active player, keyed by path, for `writeDocuments`. */
export function buildPlayerDocuments(userId, { profile, account } = {}) {
    const email = `${userId}@spinward.example`;
    return {
        [`users/${userId}`]: {
            ...buildInitialProfile({ nickname: userId, homeCity: "TW-TPE" }),
            createdAt: Timestamp.now(),
            ...profile,
        },
        [`users/${userId}/private/account`]: {
            ...buildInitialAccount({ email, authMethods: ["password"], inviteCode: "ABCDEFG" }),
            ...account,
        },
    };
}

/** Returns the records of the images at `urls`, keyed by path, for `writeDocuments`. */
export function buildImageDocuments(ownerId, urls, status = "stored") {
    return Object.fromEntries(urls.map((url) => [`images/${getImageId(url)}`, { ownerId, url, status }]));
}

/** Loads firestore.rules into a project of this test file's own, which is emptied after each test. */
export function setUpRules() {
    const databasesByUserId = new Map();
    let environment;

    beforeAll(async () => {
        // The SDK logs a warning for each denied write.
        setLogLevel("silent");
        environment = await initializeTestEnvironment({
            projectId: `demo-${randomUUID().slice(0, 8)}`,
            firestore: {
                host: LOOPBACK_HOST,
                port: ports.firestore,
                rules: readFileSync(RULES_PATH, "utf8"),
            },
        });
    });
    afterEach(() => environment.clearFirestore());
    afterAll(() => environment.cleanup());

    /** Returns a client database signed in as `userId`, or signed out when `userId` is null. */
    function getDatabaseAs(userId) {
        if (!databasesByUserId.has(userId)) {
            const context = userId
                ? environment.authenticatedContext(userId)
                : environment.unauthenticatedContext();
            databasesByUserId.set(userId, context.firestore());
        }
        return databasesByUserId.get(userId);
    }

    /** Writes `{ [path]: data }` with the rules disabled. */
    function writeDocuments(dataByPath) {
        return environment.withSecurityRulesDisabled((context) => {
            const database = context.firestore();
            const batch = writeBatch(database);
            Object.entries(dataByPath).forEach(([documentPath, data]) =>
                batch.set(doc(database, documentPath), data),
            );
            return batch.commit();
        });
    }

    return { getDatabaseAs, writeDocuments };
}
