import { getFirestore } from "firebase-admin/firestore";

import { getProfileReference } from "../core/references.js";

export function getBlocksCollection(userId) {
    return getProfileReference(userId).collection("blockedUsers");
}

export function getBlockReference(userId, blockedUserId) {
    return getBlocksCollection(userId).doc(blockedUserId);
}

export function getReportsCollection() {
    return getFirestore().collection("reports");
}
