import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, setLogLevel, Timestamp, writeBatch } from "firebase/firestore";
import { LOOPBACK_HOST, ports } from "../../dev/environment.js";

const RULES_PATH = path.resolve(import.meta.dirname, "../../firestore.rules");

/** Returns the two documents of an active player, keyed by path, for `writeDocuments`. */
export function buildPlayerDocuments(userId, { profile, account } = {}) {
    return {
        [`users/${userId}`]: {
            nickname: userId,
            homeCity: "taipei",
            starCoins: 100,
            titleLevel: 1,
            wins: 0,
            losses: 0,
            currentStreak: 0,
            longestStreak: 0,
            finishCounts: { spin: 0, over: 0, burst: 0, extreme: 0 },
            socialCount: 0,
            createdAt: Timestamp.now(),
            ...profile,
        },
        [`users/${userId}/private/account`]: {
            email: `${userId}@example.com`,
            authMethods: ["password"],
            redDiamonds: 0,
            inviteCode: "ABCDEFG",
            invitedBy: null,
            roles: [],
            activeMatchId: null,
            suspendedAt: null,
            writeBlockedUntil: null,
            lastCoinClaimAt: null,
            mediaUrlPrefix: `https://media.example.com/${userId}/`,
            termsAcceptedAt: Timestamp.now(),
            ...account,
        },
    };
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
            firestore: { host: LOOPBACK_HOST, port: ports.firestore, rules: readFileSync(RULES_PATH, "utf8") },
        });
    });
    afterEach(() => environment.clearFirestore());
    afterAll(() => environment.cleanup());

    /** Returns a client database signed in as `userId`, or signed out when `userId` is null. */
    function getDatabaseAs(userId) {
        if (!databasesByUserId.has(userId)) {
            const context = userId ? environment.authenticatedContext(userId) : environment.unauthenticatedContext();
            databasesByUserId.set(userId, context.firestore());
        }
        return databasesByUserId.get(userId);
    }

    /** Writes `{ [path]: data }` with the rules disabled. */
    function writeDocuments(dataByPath) {
        return environment.withSecurityRulesDisabled((context) => {
            const database = context.firestore();
            const batch = writeBatch(database);
            Object.entries(dataByPath).forEach(([documentPath, data]) => batch.set(doc(database, documentPath), data));
            return batch.commit();
        });
    }

    return { getDatabaseAs, writeDocuments };
}
