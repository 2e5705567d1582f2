import { publishPostRequestSchema } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { defineCallable } from "../core/defineCallable.js";
import { deleteQueryResults } from "../core/deleteQueryResults.js";
import { publishPost } from "./publishPost.js";

export const postsArea = {
    createFunctions: () => ({
        publishPost: defineCallable({ schema: publishPostRequestSchema }, publishPost),
    }),
    // The comments and media areas delete a deleted post's comments and images.
    eraseUserData: (userId) =>
        deleteQueryResults(getFirestore().collection("posts").where("authorId", "==", userId)),
};
