import { serverTimestamp, where } from "firebase/firestore";
import { findPermittedActors } from "../support/accessMatrix.js";
import { buildPlayerDocuments, setUpRules } from "../support/rules.js";

const rules = setUpRules();

// A deleted player's ID token stays valid for up to an hour, so it reads like any other but writes nothing.
const EVERYONE = ["signedOut", "other", "owner", "suspended", "deleted"];
const SIGNED_IN = ["other", "owner", "suspended", "deleted"];
const ANY_OWNER = ["owner", "suspended", "deleted"];
const EXISTING_OWNER = ["owner", "suspended"];
const ACTIVE_OWNER = ["owner"];
const NO_ACCESS = { get: [], list: [], create: [], update: [], delete: [] };

const IS_VISIBLE = where("hidden", "==", false);

function buildPlayerTarget(path, ownerId, changes) {
    return { path, data: buildPlayerDocuments(ownerId)[path], changes };
}

function buildChallenge(authorId) {
    const data = {
        authorId,
        mode: "instant",
        city: "TW-TPE",
        venue: "Daan Park",
        note: "",
        scheduledAt: null,
        status: "open",
        acceptedById: null,
        matchId: null,
        commentCount: 0,
        hidden: false,
        createdAt: serverTimestamp(),
    };
    return { path: `challenges/${authorId}`, data, changes: { status: "closed" }, filters: [IS_VISIBLE] };
}

function buildPost(authorId) {
    const data = {
        authorId,
        category: "mods",
        city: "TW-TPE",
        title: "Title",
        body: "Body",
        imageUrls: [],
        sold: false,
        hidden: false,
        commentCount: 0,
        createdAt: serverTimestamp(),
        editedAt: null,
    };
    return { path: `posts/${authorId}`, data, changes: { title: "New title" }, filters: [IS_VISIBLE] };
}

function buildMatch(hostId) {
    return {
        path: `matches/${hostId}`,
        data: { hostId, playerIds: [hostId, "guest"], invitedUserId: null, status: "live" },
        changes: { status: "finished" },
        filters: [where("playerIds", "array-contains", hostId)],
    };
}

function buildTournament(organiserId) {
    return {
        path: `tournaments/${organiserId}`,
        data: {
            organiserId,
            memberIds: [organiserId],
            name: "Cup",
            description: "",
            prizes: "",
            posterUrl: null,
        },
        changes: { name: "Spring Cup" },
        filters: [where("memberIds", "array-contains", organiserId)],
    };
}

function buildBracket(ownerId) {
    return {
        path: `brackets/${ownerId}`,
        data: {
            ownerId,
            tournamentId: null,
            title: "Club",
            playerNames: ["A", "B", "C", "D"],
            seedingVersion: 1,
        },
        changes: { title: "Club night" },
        filters: [where("ownerId", "==", ownerId)],
    };
}

function buildChild(parent, childPath, target) {
    return { ...target, path: `${parent.path}/${childPath}`, parents: { [parent.path]: parent.data } };
}

function buildComment(parent, parentType) {
    const { authorId } = parent.data;
    const data = {
        authorId,
        parentType,
        parentId: authorId,
        text: "Hi",
        hidden: false,
        createdAt: serverTimestamp(),
    };
    return buildChild(parent, "comments/first", { data, changes: { text: "Hello" }, filters: [IS_VISIBLE] });
}

function buildResult(authorId) {
    const data = {
        sequence: 1,
        slot: "W1-1",
        aSeed: 1,
        bSeed: 4,
        aScore: 4,
        bScore: 2,
        winner: "a",
        seedingVersion: 1,
        authorId,
        createdAt: serverTimestamp(),
    };
    return buildChild(buildBracket(authorId), "results/1", { data, changes: { bScore: 3 } });
}

function buildOwnRecord(collectionId, userId) {
    return { path: `${collectionId}/${userId}`, data: { userId }, filters: [where("userId", "==", userId)] };
}

const SERVER_ONLY_COLLECTIONS = [
    "bracketEditGrants",
    "bracketPasswords",
    "codes",
    "images",
    "pendingDeletions",
    "providerLinks",
    "rateLimits",
    "reports",
    "storePurchases",
    "unlistedCollection",
];

const COMMENT_ACCESS = { get: SIGNED_IN, list: SIGNED_IN, create: ACTIVE_OWNER, delete: ACTIVE_OWNER };

const MATRIX = [
    [
        "users",
        (userId) => buildPlayerTarget(`users/${userId}`, userId, { nickname: "Renamed" }),
        { get: SIGNED_IN, list: SIGNED_IN, update: ACTIVE_OWNER },
    ],
    [
        "users/private",
        (userId) => buildPlayerTarget(`users/${userId}/private/account`, userId, { redDiamonds: 99 }),
        { get: ANY_OWNER },
    ],
    [
        "users/notifications",
        (userId) => ({
            path: `users/${userId}/notifications/first`,
            data: { read: false },
            changes: { read: true },
        }),
        { get: ANY_OWNER, list: ANY_OWNER, update: EXISTING_OWNER },
    ],
    [
        "users/blockedUsers",
        (userId) => ({ path: `users/${userId}/blockedUsers/rival`, data: { createdAt: serverTimestamp() } }),
        { get: ANY_OWNER, list: ANY_OWNER, create: ACTIVE_OWNER, delete: ACTIVE_OWNER },
    ],
    ["titles", () => ({ path: "titles/1", data: { minCoins: 0 } }), { get: SIGNED_IN, list: SIGNED_IN }],
    [
        "diamondLedger",
        (userId) => buildOwnRecord("diamondLedger", userId),
        { get: ANY_OWNER, list: ANY_OWNER },
    ],
    [
        "challenges",
        buildChallenge,
        { get: SIGNED_IN, list: SIGNED_IN, create: ACTIVE_OWNER, update: ACTIVE_OWNER, delete: ACTIVE_OWNER },
    ],
    ["challenges/comments", (userId) => buildComment(buildChallenge(userId), "challenge"), COMMENT_ACCESS],
    ["posts", buildPost, { get: SIGNED_IN, list: SIGNED_IN, update: ACTIVE_OWNER, delete: ACTIVE_OWNER }],
    ["posts/comments", (userId) => buildComment(buildPost(userId), "post"), COMMENT_ACCESS],
    ["matches", buildMatch, { get: ANY_OWNER, list: ANY_OWNER }],
    [
        "matches/finishEvents",
        (userId) => buildChild(buildMatch(userId), "finishEvents/1", { data: { points: 3 } }),
        { get: ANY_OWNER, list: ANY_OWNER },
    ],
    [
        "matches/presence",
        (userId) =>
            buildChild(buildMatch(userId), `presence/${userId}`, {
                data: { heartbeatAt: serverTimestamp() },
            }),
        { get: ANY_OWNER, list: ANY_OWNER, create: EXISTING_OWNER, update: EXISTING_OWNER },
    ],
    ["tournaments", buildTournament, { get: ANY_OWNER, list: ANY_OWNER, update: ACTIVE_OWNER }],
    [
        "tournaments/entries",
        (userId) =>
            buildChild(buildTournament(userId), `entries/${userId}`, { data: { userId, tokens: 100 } }),
        { get: ANY_OWNER, list: ANY_OWNER },
    ],
    [
        "brackets",
        buildBracket,
        { get: EVERYONE, list: ANY_OWNER, update: ACTIVE_OWNER, delete: ACTIVE_OWNER },
    ],
    ["brackets/results", buildResult, { get: EVERYONE, list: EVERYONE, create: ACTIVE_OWNER }],
    ...SERVER_ONLY_COLLECTIONS.map((collectionId) => [
        collectionId,
        (userId) => buildOwnRecord(collectionId, userId),
        NO_ACCESS,
    ]),
];

test.each(MATRIX)(
    "%s admits only the listed actors to each operation",
    async (name, buildTarget, expectedActors) => {
        const permittedActors = await findPermittedActors(rules, buildTarget);

        expect(permittedActors).toEqual({ ...NO_ACCESS, ...expectedActors });
    },
);
