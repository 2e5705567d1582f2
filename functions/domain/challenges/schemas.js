import { z } from "zod/v3";

import { citySchema } from "../common/cities.js";
import { DAY_MS, MINUTE_MS } from "../common/durations.js";
import { identifierSchema } from "../common/identifiers.js";
import { createPublicTextSchema } from "../moderation/abusiveWords.js";

export const CHALLENGE_MODES = ["instant", "scheduled"];
export const CHALLENGE_VENUE_MAX_LENGTH = 60;
export const CHALLENGE_NOTE_MAX_LENGTH = 200;
const CHALLENGE_MIN_LEAD_MINUTES = 15;
export const CHALLENGE_MAX_LEAD_DAYS = 365;

/** Returns the reason code for which a scheduled time is refused at the time `now`, or null. */
export function getScheduleRefusal(scheduledAt, now) {
    if (scheduledAt === null) {
        return "schedule-required";
    }
    // The picker has no seconds, so 14:15 is 15 minutes ahead for the whole minute of 14:00.
    const currentMinute = now - (now % MINUTE_MS);
    if (scheduledAt < currentMinute + CHALLENGE_MIN_LEAD_MINUTES * MINUTE_MS) {
        return `schedule-too-soon:${CHALLENGE_MIN_LEAD_MINUTES}`;
    }
    return scheduledAt > now + CHALLENGE_MAX_LEAD_DAYS * DAY_MS ? "schedule-too-late" : null;
}

/** Builds the schema of the challenge form. `getNow` returns the server's time at each validation. */
export function createChallengeFormSchema(getNow) {
    const detailsSchema = z.object({
        city: citySchema,
        venue: createPublicTextSchema({ minLength: 1, maxLength: CHALLENGE_VENUE_MAX_LENGTH }),
        note: createPublicTextSchema({ maxLength: CHALLENGE_NOTE_MAX_LENGTH, multiline: true }),
    });
    const scheduleSchema = z
        .object({ mode: z.enum(CHALLENGE_MODES), scheduledAt: z.number().nullable() })
        .superRefine(({ mode, scheduledAt }, context) => {
            const reason = mode === "scheduled" && getScheduleRefusal(scheduledAt, getNow());
            if (reason) {
                context.addIssue({ code: "custom", path: ["scheduledAt"], message: reason });
            }
        });
    // An intersection checks the time although a text field is invalid, so the form shows every error at once.
    return detailsSchema.and(scheduleSchema);
}

/** Builds the document of a new challenge from the form's values, without its creation time. */
export function buildChallenge({ authorId, mode, city, venue, note, scheduledAt }) {
    return {
        authorId,
        mode,
        city,
        venue,
        note,
        scheduledAt: mode === "scheduled" ? scheduledAt : null,
        status: "open",
        acceptedById: null,
        matchId: null,
        commentCount: 0,
        hidden: false,
    };
}

export const challengeRequestSchema = z.object({ challengeId: identifierSchema });
