import { REGION } from "@spinward/domain";
import { onDocumentWritten } from "firebase-functions/firestore";

import { defineAcceptChallenge, defineWithdrawFromChallenge } from "./acceptance.js";
import { eraseUserChallenges, expireChallenges } from "./cleanup.js";
import { handleChallengeWrite } from "./handleChallengeWrite.js";

export const challengesArea = {
    createFunctions: (services) => ({
        acceptChallenge: defineAcceptChallenge(),
        withdrawFromChallenge: defineWithdrawFromChallenge(),
        handleChallengeWrite: onDocumentWritten(
            { document: "challenges/{challengeId}", region: REGION, retry: true },
            (event) => handleChallengeWrite(event, services),
        ),
    }),
    runCleanup: expireChallenges,
    eraseUserData: eraseUserChallenges,
};
