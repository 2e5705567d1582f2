import { isSeedingChanged } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { createRefusal } from "../core/refusals.js";
import { getBracketReference, getResultsCollection, readOwnedBracket } from "./references.js";

/** Renames players at any time. Reorders or resizes only before the first result, and raises `seedingVersion`. */
export function updatePlayerNames({ data: { shareSlug, playerNames }, userId }) {
    return getFirestore().runTransaction(async (transaction) => {
        const bracket = await readOwnedBracket(transaction, shareSlug, userId);
        let { seedingVersion } = bracket;
        if (isSeedingChanged(bracket.playerNames, playerNames)) {
            const firstResult = await transaction.get(getResultsCollection(shareSlug).doc("1"));
            if (firstResult.exists) {
                throw createRefusal(
                    "seeding-locked",
                    "playerNames cannot be reordered or resized after a result.",
                );
            }
            seedingVersion += 1;
        }
        transaction.update(getBracketReference(shareSlug), {
            playerNames,
            size: playerNames.length,
            seedingVersion,
        });
        return { seedingVersion };
    });
}
