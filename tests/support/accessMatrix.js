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
} from "firebase/firestore";
import { buildPlayerDocuments } from "./rules.js";

// Each actor tries the documents of `ownerId`. A suspended and a deleted player try their own.
const ACTORS = [
    { name: "signedOut", userId: null, ownerId: "owner" },
    { name: "other", userId: "other", ownerId: "owner" },
    { name: "owner", userId: "owner", ownerId: "owner" },
    { name: "suspended", userId: "suspended", ownerId: "suspended" },
    { name: "deleted", userId: "deleted", ownerId: "deleted" },
];

const PLAYER_DOCUMENTS = {
    ...buildPlayerDocuments("owner"),
    ...buildPlayerDocuments("other"),
    ...buildPlayerDocuments("suspended", { account: { suspendedAt: Timestamp.now() } }),
    "users/deleted": { deletedAt: Timestamp.now() },
};

const OPERATIONS = {
    create: (database, { path, data }) => setDoc(doc(database, path), data),
    get: (database, { path }) => getDoc(doc(database, path)),
    list: (database, { path, filters = [] }) =>
        getDocs(query(collection(database, doc(database, path).parent.path), ...filters)),
    update: (database, { path, data, changes = data }) => updateDoc(doc(database, path), changes),
    delete: (database, { path }) => deleteDoc(doc(database, path)),
};

async function isPermitted(request) {
    try {
        await request;
        return true;
    } catch (error) {
        if (error.code !== "permission-denied") {
            throw error;
        }
        return false;
    }
}

/**
 * Tries every operation as every actor, and returns the permitted actors' names by operation.
 * `buildTarget(ownerId)` returns `{ path, data, changes, filters, parents }`: a valid document, a valid
 * update, the owner's list query, and the documents that must exist first.
 */
export async function findPermittedActors({ getDatabaseAs, writeDocuments }, buildTarget) {
    const targets = ACTORS.map(({ ownerId }) => buildTarget(ownerId));
    const permittedActors = {};

    async function tryOperation(operationName) {
        permittedActors[operationName] = [];
        for (const [index, { name, userId }] of ACTORS.entries()) {
            if (await isPermitted(OPERATIONS[operationName](getDatabaseAs(userId), targets[index]))) {
                permittedActors[operationName].push(name);
            }
        }
    }

    const documentsBeforeCreation = Object.assign(
        {},
        PLAYER_DOCUMENTS,
        ...targets.map(({ parents }) => parents),
    );
    targets.forEach(({ path }) => delete documentsBeforeCreation[path]);
    await writeDocuments(documentsBeforeCreation);
    await tryOperation("create");

    await writeDocuments({
        ...Object.fromEntries(targets.map(({ path, data }) => [path, data])),
        ...PLAYER_DOCUMENTS,
    });
    for (const operationName of ["get", "list", "update", "delete"]) {
        await tryOperation(operationName);
    }
    return permittedActors;
}
