import { getAllowedPostCategories } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { createRefusal } from "../core/refusals.js";
import { publishPaidItem } from "../diamonds/publishPaidItem.js";
import { assertUsableImages } from "../media/imageRecords.js";

/** A repeated `requestId` returns the earlier post, unchanged, with `isRepeated`. */
export async function publishPost({ data: { requestId, ...fields }, userId, account, now }) {
    if (!getAllowedPostCategories(account.roles).includes(fields.category)) {
        throw createRefusal("official-role-required", 'Category "official" needs the "official" role.');
    }
    // The first check spares a charge and its refund; the second excludes a concurrent deletion.
    await assertUsableImages(account, fields.imageUrls);

    const reference = getFirestore().collection("posts").doc();
    const postId = await publishPaidItem({
        userId,
        requestId,
        reason: "post",
        now,
        async writeItem(transaction) {
            await assertUsableImages(account, fields.imageUrls, transaction);
            transaction.create(reference, {
                ...fields,
                authorId: userId,
                sold: false,
                hidden: false,
                commentCount: 0,
                createdAt: Timestamp.fromMillis(now),
                editedAt: null,
            });
            return reference.id;
        },
    });
    return { postId, isRepeated: postId !== reference.id };
}
