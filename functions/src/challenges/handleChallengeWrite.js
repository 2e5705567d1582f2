import { parseSnapshot } from "@spinward/domain";

import { deleteComments } from "../comments/deletion.js";
import { hideAbusiveContent } from "../moderation/contentFilter.js";
import { recordDirectWrite } from "../moderation/recordDirectWrite.js";
import { sendNotification } from "../notifications/sendNotification.js";

/** Returns `{ type, userId, actorId }` for the other player of a change, or null when it concerns nobody. */
function describeChange(before, after) {
    const { authorId, acceptedById } = before;
    if (before.status === "open" && after?.status === "accepted") {
        return { type: "challengeAccepted", userId: authorId, actorId: after.acceptedById };
    }
    if (before.status !== "accepted") {
        return null;
    }
    if (after?.status === "open") {
        return { type: "challengeWithdrawn", userId: authorId, actorId: acceptedById };
    }
    if (after?.matchId && after.matchId !== before.matchId) {
        return { type: "challengeStarted", userId: acceptedById, actorId: authorId };
    }
    // A finished match closes its challenge too, and both players have seen that result.
    if ((after === null || after.status === "closed") && !before.matchId) {
        return { type: "challengeClosed", userId: acceptedById, actorId: authorId };
    }
    return null;
}

export async function handleChallengeWrite(event, services) {
    const reference = event.data.after.ref;
    const before = parseSnapshot(event.data.before);
    const after = parseSnapshot(event.data.after);
    if (before === null) {
        await recordDirectWrite({ kind: "challenge", eventId: event.id, content: after });
        await hideAbusiveContent(services, { targetType: "challenge", targetId: after.id }, event);
        return;
    }
    const change = describeChange(before, after);
    if (change) {
        await sendNotification(services, {
            ...change,
            id: event.id,
            targetType: "challenge",
            targetId: before.id,
        });
    }
    if (after === null) {
        await deleteComments(reference);
    }
}
