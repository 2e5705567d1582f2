import { z } from "zod/v3";

import { commentParentTypeSchema } from "../comments/comments.js";
import { identifierSchema } from "../common/identifiers.js";

export const REPORT_REASONS = ["abuse", "spam", "scam", "sexual", "childSafety", "other"];

/** The target types that have a `hidden` field. Moderators redact the text of the other types. */
export const HIDEABLE_TARGET_TYPES = ["challenge", "post", "comment"];

const reportFields = { targetId: identifierSchema, reason: z.enum(REPORT_REASONS) };

export const submitReportRequestSchema = z.discriminatedUnion("targetType", [
    z.object({ ...reportFields, targetType: z.enum(["challenge", "post", "user", "tournament", "bracket"]) }),
    z.object({
        ...reportFields,
        targetType: z.literal("comment"),
        parentType: commentParentTypeSchema,
        parentId: identifierSchema,
    }),
]);

export const listModerationQueueRequestSchema = z.object({
    view: z.enum(["open", "hidden", "suspended"]),
    cursor: z.object({ time: z.number().int().safe().nonnegative(), id: identifierSchema }).nullish(),
});

export const resolveReportRequestSchema = z.object({
    reportId: identifierSchema,
    action: z.enum(["hide", "restore", "dismiss", "suspend"]),
});

export const liftSuspensionRequestSchema = z.object({ userId: identifierSchema });
