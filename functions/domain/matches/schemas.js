import { z } from "zod/v3";

import { codeSchema, createIntegerSchema, FINISH_TYPES, identifierSchema } from "../common/index.js";
import { MAX_SCORE_OPERATION_COUNT, TARGET_POINT_OPTIONS } from "./limits.js";

const optionalIdSchema = identifierSchema.nullable().default(null);
const seqSchema = z.number().int().safe().min(1);
const stakeSchema = createIntegerSchema({ min: 1, max: Number.MAX_SAFE_INTEGER });
const targetPointsSchema = createIntegerSchema({
    min: Math.min(...TARGET_POINT_OPTIONS),
    max: Math.max(...TARGET_POINT_OPTIONS),
});

const operationSchema = z.object({ operationId: identifierSchema, seq: seqSchema });
const scoreOperationSchema = z.discriminatedUnion("operationType", [
    operationSchema.extend({
        operationType: z.literal("record"),
        scorerSideUserId: identifierSchema,
        type: z.enum(FINISH_TYPES),
    }),
    operationSchema.extend({ operationType: z.literal("undo"), eventSeq: seqSchema }),
]);

export function createStakeFormSchema(balance) {
    return z.object({
        stake: createIntegerSchema({ min: 1, max: Infinity }).refine(
            (stake) => stake <= balance,
            "stake-above-balance",
        ),
    });
}

export const matchCodeFormSchema = z.object({ code: codeSchema });

export const createMatchRequestSchema = z
    .object({
        tournamentId: optionalIdSchema,
        challengeId: optionalIdSchema,
        previousMatchId: optionalIdSchema,
    })
    .refine((origin) => Object.values(origin).filter(Boolean).length <= 1, "invalid-request");

export const joinMatchRequestSchema = z
    .object({ code: codeSchema.nullable().default(null), matchId: optionalIdSchema })
    .refine(({ code, matchId }) => (code === null) !== (matchId === null), "invalid-request");

export const matchRequestSchema = z.object({ matchId: identifierSchema });

export const matchTargetRequestSchema = matchRequestSchema.extend({ targetPoints: targetPointsSchema });

export const matchTermsRequestSchema = matchTargetRequestSchema.extend({ stake: stakeSchema });

export const leaveMatchRequestSchema = matchRequestSchema.extend({
    acceptsConcession: z.boolean().default(false),
});

export const scoreOperationsRequestSchema = matchRequestSchema.extend({
    operations: z.array(scoreOperationSchema).min(1).max(MAX_SCORE_OPERATION_COUNT),
});
