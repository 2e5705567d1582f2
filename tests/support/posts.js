import { getFirestore } from "firebase-admin/firestore";

/** Builds a post document. Times are Dates, which both the Admin SDK and the client SDK accept. */
export function buildPost(fields) {
    return {
        category: "mods",
        city: "TW-TPE",
        title: "Three stamina builds, timed",
        body: "The lowest tip won by 14 seconds.",
        imageUrls: [],
        sold: false,
        hidden: false,
        commentCount: 0,
        createdAt: new Date(),
        editedAt: null,
        ...fields,
    };
}

/** Writes a post with the Admin SDK and returns its ID. */
export async function createPost(author, fields) {
    const post = buildPost({ authorId: author.userId, ...fields });
    return (await getFirestore().collection("posts").add(post)).id;
}
