import { getFirestore } from "firebase-admin/firestore";

export function getChallengesCollection() {
    return getFirestore().collection("challenges");
}

/** The fields that return an accepted challenge to the board. */
export const REOPENED_FIELDS = { status: "open", acceptedById: null, matchId: null };
