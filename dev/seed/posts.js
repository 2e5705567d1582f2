import { MINUTE_MS } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { storeImage } from "../../functions/src/media/storeImage.js";
import { drawPicture } from "./drawPicture.js";
import { SAMPLE_POSTS } from "./samplePosts.js";

const COMMENT_INTERVAL_MS = 6 * MINUTE_MS;

async function seedPost(samplePost, { players, now, services }) {
    const { id, author, ageMinutes, pictures = [], comments = [], sold = false, ...fields } = samplePost;
    const { userId } = players[author];
    const createdAt = now - ageMinutes * MINUTE_MS;
    const imageUrls = await Promise.all(
        pictures.map(async (picture) =>
            storeImage(services.mediaStorage, {
                userId,
                requestId: id,
                bytes: await drawPicture(picture),
                now,
            }),
        ),
    );

    const batch = getFirestore().batch();
    const reference = getFirestore().doc(`posts/${id}`);
    batch.create(reference, {
        ...fields,
        authorId: userId,
        imageUrls,
        sold,
        hidden: false,
        commentCount: comments.length,
        createdAt: Timestamp.fromMillis(createdAt),
        editedAt: null,
    });
    comments.forEach(([commenter, text], index) => {
        batch.create(reference.collection("comments").doc(), {
            authorId: players[commenter].userId,
            parentType: "post",
            parentId: id,
            text,
            hidden: false,
            createdAt: Timestamp.fromMillis(createdAt + (index + 1) * COMMENT_INTERVAL_MS),
        });
    });
    await batch.commit();
}

export async function seedPosts(context) {
    await Promise.all(SAMPLE_POSTS.map((samplePost) => seedPost(samplePost, context)));
}
