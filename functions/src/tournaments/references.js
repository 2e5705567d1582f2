import { getFirestore } from "firebase-admin/firestore";

export function getTournamentCollection() {
    return getFirestore().collection("tournaments");
}

export function getTournamentReference(tournamentId) {
    return getTournamentCollection().doc(tournamentId);
}

export function getEntryReference(tournamentId, userId) {
    return getTournamentReference(tournamentId).collection("entries").doc(userId);
}
