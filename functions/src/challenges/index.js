import { challengeRequestSchema, REGION } from "@spinward/domain";
import { onDocumentWritten } from "firebase-functions/firestore";

import { defineCallable } from "../core/defineCallable.js";
import { acceptChallenge, withdrawFromChallenge } from "./acceptance.js";
import { eraseUserChallenges, expireChallenges } from "./cleanup.js";
import { handleChallengeWrite } from "./handleChallengeWrite.js";

export const challengesArea = {
    createFunctions: (services) => ({
        acceptChallenge: defineCallable({ schema: challengeRequestSchema }, acceptChallenge),
        withdrawFromChallenge: defineCallable(
            { schema: challengeRequestSchema, access: "profile" },
            withdrawFromChallenge,
        ),
        handleChallengeWrite: onDocumentWritten(
            { document: "challenges/{challengeId}", region: REGION, retry: true },
            (event) => handleChallengeWrite(event, services),
        ),
    }),
    runCleanup: expireChallenges,
    eraseUserData: eraseUserChallenges,
};
