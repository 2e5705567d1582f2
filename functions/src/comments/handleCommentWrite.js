import { parseSnapshot } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { recountSocialScore } from "../core/recountSocialScore.js";
import { getAccountReference } from "../core/references.js";
import { hideAbusiveContent } from "../moderation/contentFilter.js";
import { recordDirectWrite } from "../moderation/recordDirectWrite.js";
import { sendNotification } from "../notifications/sendNotification.js";

const ANSWERED_COMMENT_COUNT = 10;

function getVisibleComments(parentReference) {
    return parentReference.collection("comments").where("hidden", "==", false);
}

/** Returns the parent, or null when it has been deleted. */
function recountComments(parentReference) {
    return getFirestore().runTransaction(async (transaction) => {
        const parent = parseSnapshot(await transaction.get(parentReference));
        if (parent) {
            const aggregate = await transaction.get(getVisibleComments(parentReference).count());
            transaction.update(parentReference, { commentCount: aggregate.data().count });
        }
        return parent;
    });
}

/** The parent's author and accepter hear of every comment; recent commenters hear of the author's answers. */
async function findRecipientIds(comment, parent, parentReference) {
    const recipientIds = [parent.authorId, parent.acceptedById];
    if (comment.authorId === parent.authorId) {
        const recentComments = await getVisibleComments(parentReference)
            .orderBy("createdAt", "desc")
            .limit(ANSWERED_COMMENT_COUNT)
            .get();
        recipientIds.push(...recentComments.docs.map((document) => document.get("authorId")));
    }
    return [...new Set(recipientIds.filter(Boolean))];
}

async function handleCommentCreation(event, services) {
    const comment = parseSnapshot(event.data.after);
    const parentReference = event.data.after.ref.parent.parent;
    const { id, authorId, parentType, parentId } = comment;
    const [isHidden] = await Promise.all([
        hideAbusiveContent(services, { targetType: "comment", targetId: id, parentType, parentId }, event),
        recordDirectWrite({ kind: "comment", eventId: event.id, content: comment }),
    ]);
    const parent = await recountComments(parentReference);
    if (parent && !isHidden) {
        const notification = {
            id: event.id,
            type: "commentAdded",
            actorId: authorId,
            targetType: parentType,
            targetId: parentId,
        };
        const recipientIds = await findRecipientIds(comment, parent, parentReference);
        await Promise.all(
            recipientIds.map((userId) => sendNotification(services, { ...notification, userId })),
        );
    }
    await recountSocialScore(authorId);
}

async function handleCommentDeletion(snapshot) {
    const authorId = snapshot.get("authorId");
    // Account deletion has updated the counts already.
    if ((await getAccountReference(authorId).get()).exists) {
        await recountComments(snapshot.ref.parent.parent);
        await recountSocialScore(authorId);
    }
}

export async function handleCommentWrite(event, services) {
    const { before, after } = event.data;
    if (!before.exists) {
        await handleCommentCreation(event, services);
    } else if (!after.exists) {
        await handleCommentDeletion(before);
    } else {
        await recountComments(after.ref.parent.parent);
    }
}
