import { MINUTE_MS } from "@spinward/domain";
import { getFirestore, Timestamp } from "firebase-admin/firestore";

import { storeImage } from "../../functions/src/media/storeImage.js";
import { createComment } from "./createChallenge.js";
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

    await getFirestore()
        .doc(`posts/${id}`)
        .create({
            ...fields,
            authorId: userId,
            imageUrls,
            sold,
            hidden: false,
            commentCount: comments.length,
            createdAt: Timestamp.fromMillis(createdAt),
            editedAt: null,
        });
    await Promise.all(
        comments.map(([commenter, text], index) =>
            createComment({
                authorId: players[commenter].userId,
                parentType: "post",
                parentId: id,
                text,
                createdAt: createdAt + (index + 1) * COMMENT_INTERVAL_MS,
            }),
        ),
    );
}

export async function seedPosts(context) {
    await Promise.all(SAMPLE_POSTS.map((samplePost) => seedPost(samplePost, context)));
}
