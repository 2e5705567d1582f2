import { TITLES } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

/** Copies the domain's title table to the `titles` collection. */
export async function writeTitles() {
    await Promise.all(TITLES.map((title) => getFirestore().doc(`titles/${title.level}`).set(title)));
}
