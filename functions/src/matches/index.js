import {
    createMatchRequestSchema,
    joinMatchRequestSchema,
    leaveMatchRequestSchema,
    matchRequestSchema,
    matchTargetRequestSchema,
    matchTermsRequestSchema,
    scoreOperationsRequestSchema,
} from "@spinward/domain";

import { defineCallable } from "../core/defineCallable.js";
import { createMatch } from "./createMatch.js";
import { abandonOverdueMatches, expireMatch, leaveActiveMatches, leaveMatch } from "./endings.js";
import { joinMatch } from "./joinMatch.js";
import { confirmStakes, retractStake, setTargetPoints, startMatch } from "./staking.js";
import { submitScoreOperations } from "./submitScoreOperations.js";

export const matchesArea = {
    createFunctions: () => ({
        createMatch: defineCallable({ schema: createMatchRequestSchema }, createMatch),
        joinMatch: defineCallable({ schema: joinMatchRequestSchema }, joinMatch),
        confirmStakes: defineCallable({ schema: matchTermsRequestSchema }, confirmStakes),
        retractStake: defineCallable({ schema: matchRequestSchema }, retractStake),
        setTargetPoints: defineCallable({ schema: matchTargetRequestSchema }, setTargetPoints),
        startMatch: defineCallable({ schema: matchTermsRequestSchema }, startMatch),
        // A player who is suspended during a match can still end it, so the opponent is not left waiting.
        submitScoreOperations: defineCallable(
            { schema: scoreOperationsRequestSchema, access: "profile" },
            submitScoreOperations,
        ),
        leaveMatch: defineCallable({ schema: leaveMatchRequestSchema, access: "profile" }, leaveMatch),
        expireMatch: defineCallable({ schema: matchRequestSchema, access: "profile" }, expireMatch),
    }),
    runCleanup: abandonOverdueMatches,
    eraseUserData: leaveActiveMatches,
};
