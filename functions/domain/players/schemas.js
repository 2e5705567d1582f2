import { z } from "zod/v3";

import { codeSchema } from "../common/codes.js";

export const inviteRedemptionSchema = z.object({ code: codeSchema });
