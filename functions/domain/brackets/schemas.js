import { z } from "zod/v3";

import { HOUR_MS, MINUTE_MS } from "../common/durations.js";
import { identifierSchema } from "../common/identifiers.js";
import { createIntegerSchema } from "../common/numbers.js";
import { createTextSchema } from "../common/text.js";
import { createPublicTextSchema } from "../moderation/abusiveWords.js";

export const BRACKET_LIMITS = {
    minPlayerCount: 4,
    maxPlayerCount: 256,
    titleLength: 50,
    playerNameLength: 40,
    minPasswordLength: 4,
    maxPasswordLength: 64,
    maxScore: 999,
    passwordAttemptCount: 5,
    lockoutMs: 15 * MINUTE_MS,
    editGrantMs: 4 * HOUR_MS,
};

const titleSchema = createPublicTextSchema({ minLength: 1, maxLength: BRACKET_LIMITS.titleLength });
const playerNameSchema = createPublicTextSchema({ minLength: 1, maxLength: BRACKET_LIMITS.playerNameLength });
const scoreSchema = createIntegerSchema({ min: 0, max: BRACKET_LIMITS.maxScore });

// The password is passed on by voice or chat, so outer spaces and full-width characters do not change it.
const passwordSchema = createTextSchema({
    minLength: BRACKET_LIMITS.minPasswordLength,
    maxLength: BRACKET_LIMITS.maxPasswordLength,
}).transform((password) => password.normalize("NFKC"));

// The count is checked first, so an oversized list is refused without validating each name.
const playerNamesSchema = z
    .array(z.unknown())
    .min(BRACKET_LIMITS.minPlayerCount, `too-few-players:${BRACKET_LIMITS.minPlayerCount}`)
    .max(BRACKET_LIMITS.maxPlayerCount, `too-many-players:${BRACKET_LIMITS.maxPlayerCount}`)
    .pipe(z.array(playerNameSchema));

export const bracketTitleFormSchema = z.object({ title: titleSchema });
export const bracketPasswordFormSchema = z.object({ password: passwordSchema });
export const bracketPlayersFormSchema = z.object({ playerNames: playerNamesSchema });
export const bracketDetailsFormSchema = z.object({ title: titleSchema, password: passwordSchema });

/** Builds the schema of one player's name and seed in a list of `playerCount`. */
export function createBracketPlayerFormSchema(playerCount) {
    return z.object({ name: playerNameSchema, seed: createIntegerSchema({ min: 1, max: playerCount }) });
}

/** Parses two scores into `{ aScore, bScore, winner }`. The higher score wins, and a tie is refused. */
export const bracketScoresSchema = z
    .object({ aScore: scoreSchema, bScore: scoreSchema })
    .refine(({ aScore, bScore }) => aScore !== bScore, "scores-tied")
    .transform(({ aScore, bScore }) => ({ aScore, bScore, winner: aScore > bScore ? "a" : "b" }));

export const createBracketSchema = bracketDetailsFormSchema.extend({
    playerNames: playerNamesSchema,
    requestId: identifierSchema,
    tournamentId: identifierSchema.nullable().default(null),
});
export const updatePlayerNamesSchema = bracketPlayersFormSchema.extend({ shareSlug: identifierSchema });
export const bracketPasswordRequestSchema = bracketPasswordFormSchema.extend({ shareSlug: identifierSchema });
