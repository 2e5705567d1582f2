import { getFirestore } from "firebase-admin/firestore";

export function getChallengeCollection() {
    return getFirestore().collection("challenges");
}

export function getChallengeReference(challengeId) {
    return getChallengeCollection().doc(challengeId);
}
