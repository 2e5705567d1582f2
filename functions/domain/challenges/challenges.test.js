import fc from "fast-check";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "../common/durations.js";
import { buildChallenge, createChallengeFormSchema, getScheduleRefusal } from "./schemas.js";
import { getAcceptRefusal, getChallengeStatus } from "./status.js";

const NOW = Date.UTC(2027, 0, 10, 6, 0);
const FORM_VALUES = { mode: "instant", city: "TW-TPE", venue: "Daan Park", note: "", scheduledAt: null };

function getFormErrors(values) {
    const result = createChallengeFormSchema(() => NOW).safeParse({ ...FORM_VALUES, ...values });
    return Object.fromEntries((result.error?.issues ?? []).map(({ path, message }) => [path[0], message]));
}

function buildStoredChallenge(fields) {
    return { ...buildChallenge({ ...FORM_VALUES, authorId: "mei" }), createdAt: NOW, ...fields };
}

describe("challenge form", () => {
    test.each([
        ["10 minutes ahead", NOW + 10 * MINUTE_MS, { scheduledAt: "schedule-too-soon:15" }],
        ["15 minutes ahead", NOW + 15 * MINUTE_MS, {}],
        ["two years ahead", NOW + 730 * DAY_MS, { scheduledAt: "schedule-too-late" }],
        ["missing", null, { scheduledAt: "schedule-required" }],
    ])("validates a scheduled time that is %s", (_description, scheduledAt, expectedErrors) => {
        expect(getFormErrors({ mode: "scheduled", scheduledAt })).toEqual(expectedErrors);
    });

    test("reports every invalid field at once", () => {
        expect(getFormErrors({ mode: "scheduled", venue: " ", note: "陀".repeat(201) })).toEqual({
            venue: "text-required",
            note: "text-too-long:200",
            scheduledAt: "schedule-required",
        });
    });

    test("counts an emoji as one character", () => {
        expect(getFormErrors({ note: `${"a".repeat(199)}😈` })).toEqual({});
    });

    test("drops the time of an instant challenge", () => {
        expect(buildChallenge({ ...FORM_VALUES, authorId: "mei", scheduledAt: NOW }).scheduledAt).toBeNull();
    });

    test("accepts no time that is outside the server's 60 seconds of slack", () => {
        const offset = fc.integer({ min: 0, max: 20 * MINUTE_MS });

        fc.assert(
            fc.property(offset, fc.nat(MINUTE_MS), (leadMs, elapsedMs) => {
                const now = NOW + elapsedMs;
                fc.pre(getScheduleRefusal(now + leadMs, now) === null);
                expect(leadMs).toBeGreaterThan(14 * MINUTE_MS);
            }),
            { seed: 1 },
        );
    });
});

describe("getChallengeStatus", () => {
    test.each([
        ["an instant challenge 3 hours after its creation", {}, NOW + 3 * HOUR_MS],
        ["an accepted challenge", { status: "accepted" }, NOW + 3 * HOUR_MS],
        [
            "a scheduled challenge 2 hours after its time",
            { mode: "scheduled", scheduledAt: NOW + DAY_MS },
            NOW + DAY_MS + 2 * HOUR_MS,
        ],
    ])("expires %s", (_description, fields, expiryTime) => {
        const challenge = buildStoredChallenge(fields);

        expect(getChallengeStatus(challenge, expiryTime - 1)).toBe(challenge.status);
        expect(getChallengeStatus(challenge, expiryTime)).toBe("expired");
    });

    test("keeps a closed challenge closed", () => {
        expect(getChallengeStatus(buildStoredChallenge({ status: "closed" }), NOW + DAY_MS)).toBe("closed");
    });
});

describe("getAcceptRefusal", () => {
    test.each([
        [{}, null],
        [{ authorId: "kai" }, "challenge-own"],
        [{ status: "accepted" }, "challenge-accepted"],
        [{ status: "closed" }, "challenge-closed"],
        [{ createdAt: NOW - DAY_MS }, "challenge-expired"],
        [{ hidden: true }, "challenge-removed"],
    ])("answers a challenge with %j with %s", (fields, expectedReason) => {
        expect(getAcceptRefusal(buildStoredChallenge(fields), "kai", NOW)).toBe(expectedReason);
    });
});
