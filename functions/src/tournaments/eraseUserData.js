import { parseSnapshot } from "@spinward/domain";

import { deactivateEntry } from "./entries.js";
import { getTournamentCollection } from "./references.js";

/**
 * Deletes the user's drafts, finishes and strips the user's published tournaments, and leaves open ones.
 * Final standings keep the entry, which then reads "Deleted player".
 */
export async function eraseUserData(userId) {
    const snapshot = await getTournamentCollection().where("memberIds", "array-contains", userId).get();
    for (const document of snapshot.docs) {
        const tournament = parseSnapshot(document);
        if (tournament.status === "draft") {
            await document.ref.delete();
        } else if (tournament.organiserId === userId) {
            await document.ref.update({ status: "finished", posterUrl: null, description: "" });
        } else if (tournament.status === "open") {
            await deactivateEntry(tournament, { userId, status: "left" });
        }
    }
}
