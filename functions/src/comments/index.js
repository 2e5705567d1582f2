import { REGION } from "@spinward/domain";
import { onDocumentDeleted, onDocumentWritten } from "firebase-functions/firestore";

import { deleteComments, eraseUserComments } from "./deletion.js";
import { handleCommentWrite } from "./handleCommentWrite.js";

export const commentsArea = {
    createFunctions: (services) => ({
        handleCommentWrite: onDocumentWritten(
            { document: "{parentCollection}/{parentId}/comments/{commentId}", region: REGION, retry: true },
            (event) => handleCommentWrite(event, services),
        ),
        deletePostComments: onDocumentDeleted(
            { document: "posts/{postId}", region: REGION, retry: true },
            (event) => deleteComments(event.data.ref),
        ),
    }),
    eraseUserData: eraseUserComments,
};
