import { ACTIVE_MATCH_STATUSES, leaveActiveMatch } from "@spinward/domain";
import { Timestamp } from "firebase-admin/firestore";

import { getMatchesCollection, getPresenceReference, readDocuments } from "./documents.js";
import { transitionMatch } from "./transitionMatch.js";

const CLEANUP_BATCH_SIZE = 50;

export async function leaveMatch({ data: { matchId, acceptsConcession }, userId, now }) {
    const { status } = await transitionMatch({ matchId, userId, now }, async (match, transaction) => {
        const [presence] = await readDocuments(transaction, [getPresenceReference(match)]);
        const heartbeatAt = presence?.heartbeatAt ?? null;
        return leaveActiveMatch(match, { userId, acceptsConcession, heartbeatAt, now });
    });
    return { status };
}

/** Lets a player whose countdown has run out end the match without waiting for the scheduled clean-up. */
export async function expireMatch({ data: { matchId }, userId, now }) {
    const { status } = await transitionMatch({ matchId, userId, now });
    return { status };
}

/** Abandons matches with an expired code, idle staking or idle scoring. An ended match has no `expiresAt`. */
export async function abandonOverdueMatches(now) {
    const overdueQuery = getMatchesCollection()
        .where("expiresAt", "<=", Timestamp.fromMillis(now))
        .select("hostId")
        .limit(CLEANUP_BATCH_SIZE);
    let snapshot;
    do {
        snapshot = await overdueQuery.get();
        await Promise.all(
            snapshot.docs.map((match) =>
                transitionMatch({ matchId: match.id, userId: match.get("hostId"), now }),
            ),
        );
    } while (snapshot.size === CLEANUP_BATCH_SIZE);
}

/** Deleting an account leaves its active match. Past matches stay, and show "Deleted player". */
export async function leaveActiveMatches(userId) {
    const snapshot = await getMatchesCollection()
        .where("playerIds", "array-contains", userId)
        .where("status", "in", ACTIVE_MATCH_STATUSES)
        .select()
        .get();
    for (const { id: matchId } of snapshot.docs) {
        await leaveMatch({ data: { matchId, acceptsConcession: true }, userId, now: Date.now() });
    }
}
