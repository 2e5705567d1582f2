import { emptyRequestSchema, inviteRedemptionSchema } from "@spinward/domain";

import { defineCallable } from "../core/defineCallable.js";
import { claimStarCoins } from "./claimStarCoins.js";
import { redeemInviteCode } from "./redeemInviteCode.js";

export const playersArea = {
    createFunctions: () => ({
        claimStarCoins: defineCallable({ schema: emptyRequestSchema }, claimStarCoins),
        redeemInviteCode: defineCallable({ schema: inviteRedemptionSchema }, redeemInviteCode),
    }),
};
