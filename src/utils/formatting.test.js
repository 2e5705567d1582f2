import { DAY_MS, HOUR_MS, MINUTE_MS } from "@spinward/domain";

import { i18n } from "../locales/i18n.js";
import { formatDayAndTime, formatRelativeTime, formatSignedNumber } from "./formatting.js";

jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const WEDNESDAY_NOON = new Date(2027, 0, 13, 12).getTime();

test.each([
    ["en", 30 * MINUTE_MS, "Today 12:30"],
    ["en", 3 * DAY_MS, "Sat 12:00"],
    ["en", 7 * DAY_MS, "20 Jan 12:00"],
    ["zh-TW", DAY_MS, "明天 12:00"],
    ["zh-TW", 3 * DAY_MS, "週六 12:00"],
])("in %s, an appointment %d ms ahead reads %j", async (language, leadTimeMs, expectedText) => {
    await i18n.changeLanguage(language);

    expect(formatDayAndTime(WEDNESDAY_NOON + leadTimeMs, WEDNESDAY_NOON)).toBe(expectedText);
});

test.each([
    ["en", -MINUTE_MS, "Just now"],
    ["en", 12 * MINUTE_MS, "12 min ago"],
    ["zh-TW", 2 * HOUR_MS, "2 小時前"],
    ["zh-TW", 30 * DAY_MS, "2026年12月14日"],
])("in %s, a time %d ms ago reads %j", async (language, elapsedMs, expectedText) => {
    await i18n.changeLanguage(language);

    expect(formatRelativeTime(WEDNESDAY_NOON - elapsedMs, WEDNESDAY_NOON)).toBe(expectedText);
});

test("a loss has a minus sign and grouped digits", () => {
    expect(formatSignedNumber(-1200)).toBe("−1,200");
});
