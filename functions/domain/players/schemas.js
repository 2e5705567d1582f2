import { z } from "zod";

import { codeSchema } from "../common/codes.js";

export const coinClaimSchema = z.object({});

export const inviteRedemptionSchema = z.object({ code: codeSchema });
