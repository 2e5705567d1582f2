import { z } from "zod/v3";

import { citySchema } from "../common/cities.js";
import { codeSchema, normalizeCode } from "../common/codes.js";
import { createPublicTextSchema } from "../moderation/abusiveWords.js";

export const NICKNAME_MAX_LENGTH = 16;
export const PASSWORD_MIN_LENGTH = 8;
export const DELETION_CONFIRMATION = "DELETE";

const NICKNAME_MIN_LENGTH = 2;
const PASSWORD_MAX_LENGTH = 128;
const EMAIL_MAX_LENGTH = 254;
const PROVIDER_TEXT_MAX_LENGTH = 8192;

// HTML's rule for an email field, with at least one dot in the domain.
const EMAIL_PATTERN =
    /^[\w.!#$%&'*+/=?^`{|}~-]+@(?:[a-z\d](?:[a-z\d-]{0,61}[a-z\d])?\.)+[a-z\d](?:[a-z\d-]{0,61}[a-z\d])?$/;

const emailSchema = z
    .string({ message: "email-required" })
    .transform((text) => text.normalize("NFKC").trim().toLowerCase())
    .pipe(z.string().min(1, "email-required").max(EMAIL_MAX_LENGTH, "email-invalid"))
    .pipe(z.string().regex(EMAIL_PATTERN, "email-invalid"));

// A password is neither trimmed nor normalised: every character of it counts.
const newPasswordSchema = z
    .string({ message: "password-required" })
    .refine(
        (password) => Array.from(password).length >= PASSWORD_MIN_LENGTH,
        `password-too-short:${PASSWORD_MIN_LENGTH}`,
    )
    .refine(
        (password) => Array.from(password).length <= PASSWORD_MAX_LENGTH,
        `text-too-long:${PASSWORD_MAX_LENGTH}`,
    );

const optionalCodeSchema = z.preprocess(
    (value) => (typeof value === "string" && normalizeCode(value) === "" ? null : (value ?? null)),
    codeSchema.nullable(),
);

export const loginSchema = z.object({
    email: emailSchema,
    password: z.string({ message: "password-required" }).min(1, "password-required"),
});

export const passwordResetSchema = z.object({ email: emailSchema });

export const profileEditSchema = z.object({
    nickname: createPublicTextSchema({ minLength: NICKNAME_MIN_LENGTH, maxLength: NICKNAME_MAX_LENGTH }),
    homeCity: citySchema,
});

export const profileSetupSchema = profileEditSchema.extend({
    inviteCode: optionalCodeSchema,
    hasAcceptedTerms: z.boolean({ message: "terms-required" }).refine(Boolean, "terms-required"),
});

export const registrationSchema = profileSetupSchema.extend({
    email: emailSchema,
    password: newPasswordSchema,
});

export const accountDeletionSchema = z.object({
    confirmation: z
        .string({ message: "deletion-unconfirmed" })
        .transform((text) => text.normalize("NFKC").trim())
        .refine((text) => text === DELETION_CONFIRMATION, "deletion-unconfirmed"),
});

const providerTextSchema = z.string().min(1).max(PROVIDER_TEXT_MAX_LENGTH);
const providerCodeSchema = z.object({ authorizationCode: providerTextSchema, nonce: providerTextSchema });

/** What a provider's sheet returned. `nonce` is the value whose SHA-256 digest the app sent to the provider. */
export const providerCredentialSchema = z.discriminatedUnion("provider", [
    providerCodeSchema.extend({ provider: z.enum(["line", "google"]), codeVerifier: providerTextSchema }),
    providerCodeSchema.extend({ provider: z.literal("apple"), identityToken: providerTextSchema }),
]);
