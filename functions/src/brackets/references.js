import { parseSnapshot } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { createRefusal } from "../core/refusals.js";

export function getBracketReference(shareSlug) {
    return getFirestore().doc(`brackets/${shareSlug}`);
}

export function getResultsCollection(shareSlug) {
    return getBracketReference(shareSlug).collection("results");
}

/** The password hash is kept apart from the bracket, which anyone with the slug can read. */
export function getPasswordReference(shareSlug) {
    return getFirestore().doc(`bracketPasswords/${shareSlug}`);
}

export function getEditGrantsCollection() {
    return getFirestore().collection("bracketEditGrants");
}

export function createBracketNotFoundRefusal(shareSlug) {
    return createRefusal("bracket-not-found", `No bracket has shareSlug "${shareSlug}".`);
}

/** Reads a bracket in `transaction`, and refuses unless `userId` owns it. */
export async function readOwnedBracket(transaction, shareSlug, userId) {
    const bracket = parseSnapshot(await transaction.get(getBracketReference(shareSlug)));
    if (!bracket) {
        throw createBracketNotFoundRefusal(shareSlug);
    }
    if (bracket.ownerId !== userId) {
        throw createRefusal("bracket-owner-only", "The caller is not the bracket's ownerId.");
    }
    return bracket;
}
