import { parseSnapshot } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { getProfileReference } from "../core/references.js";
import { getEntryReference } from "../tournaments/references.js";

const TIME_FIELDS = ["createdAt", "expiresAt", "startedAt", "endedAt", "deleteAt"];

export function getMatchesCollection() {
    return getFirestore().collection("matches");
}

export function getMatchReference(matchId) {
    return getMatchesCollection().doc(matchId);
}

export function getPresenceReference(match) {
    return getMatchReference(match.id).collection("presence").doc(match.hostId);
}

/** The document that holds the player's balance in the match's currency. */
export function getStandingReference({ tournamentId }, userId) {
    return tournamentId ? getEntryReference(tournamentId, userId) : getProfileReference(userId);
}

/** Reads documents in one round trip. A null reference, a missing document and a tombstone give null. */
export async function readDocuments(transaction, references) {
    const snapshots = (await transaction.getAll(...references.filter(Boolean))).values();
    return references.map((reference) => {
        const document = reference && parseSnapshot(snapshots.next().value);
        return document && !document.deletedAt ? document : null;
    });
}

export function writeMatch(transaction, { id, ...fields }) {
    const timestamps = TIME_FIELDS.map((name) => [name, fields[name] && Timestamp.fromMillis(fields[name])]);
    transaction.set(getMatchReference(id), { ...fields, ...Object.fromEntries(timestamps) });
}

/** Mirrors the difference between two states of a match's events in its `finishEvents` subcollection. */
export function writeFinishEvents(transaction, storedMatch, match, now) {
    const getEventReference = ({ seq }) =>
        getMatchReference(match.id).collection("finishEvents").doc(`${seq}`);
    for (const event of storedMatch.events) {
        if (!match.events.some(({ seq }) => seq === event.seq)) {
            transaction.delete(getEventReference(event));
        }
    }
    for (const event of match.events.filter(({ seq }) => seq > storedMatch.lastAppliedSeq)) {
        transaction.set(getEventReference(event), {
            ...event,
            matchId: match.id,
            createdAt: Timestamp.fromMillis(now),
        });
    }
}
