import { getFirestore } from "firebase-admin/firestore";

import { deleteQueryResults } from "../core/deleteQueryResults.js";
import { getNotificationsCollection } from "./sendNotification.js";

async function eraseUserNotifications(userId) {
    await deleteQueryResults(getNotificationsCollection(userId));
    await deleteQueryResults(getFirestore().collectionGroup("notifications").where("actorId", "==", userId));
}

export const notificationsArea = {
    createFunctions: () => ({}),
    eraseUserData: eraseUserNotifications,
};
