import { getFirestore } from "firebase-admin/firestore";

export function getProfileReference(userId) {
    return getFirestore().doc(`users/${userId}`);
}

/** The private account document. It exists exactly while the profile is active. */
export function getAccountReference(userId) {
    return getFirestore().doc(`users/${userId}/private/account`);
}
