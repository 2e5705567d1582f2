import { z } from "zod/v3";

import { codeSchema, createIntegerSchema, identifierSchema } from "../common/index.js";
import { imageUrlSchema } from "../media/index.js";
import { createPublicTextSchema } from "../moderation/abusiveWords.js";

export const TOURNAMENT_TEXT_LIMITS = { name: 50, description: 2000, prizes: 500 };
export const DEFAULT_START_TOKENS = 100;

const MAX_START_TOKENS = 100_000;

/** The fields that an organiser types. `startTokens` can change only in a draft. */
export const tournamentFormSchema = z.object({
    name: createPublicTextSchema({ minLength: 1, maxLength: TOURNAMENT_TEXT_LIMITS.name }),
    description: createPublicTextSchema({
        maxLength: TOURNAMENT_TEXT_LIMITS.description,
        multiline: true,
    }).default(""),
    prizes: createPublicTextSchema({ maxLength: TOURNAMENT_TEXT_LIMITS.prizes, multiline: true }).default(""),
    startTokens: createIntegerSchema({ min: 1, max: MAX_START_TOKENS }).default(DEFAULT_START_TOKENS),
});

export const tournamentRequestSchema = z.object({ tournamentId: identifierSchema });

/** The app generates `tournamentId`, so a repeated request saves the same draft. */
export const tournamentDraftRequestSchema = tournamentFormSchema.extend({
    tournamentId: identifierSchema,
    posterUrl: imageUrlSchema.nullable().default(null),
});

export const joinTournamentRequestSchema = z.object({ code: codeSchema });

export const removeEntrantRequestSchema = tournamentRequestSchema.extend({ entrantId: identifierSchema });
