import { DAY_MS, HOUR_MS, MINUTE_MS } from "@spinward/domain";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { enUS } from "date-fns/locale/en-US";
import { zhTW } from "date-fns/locale/zh-TW";

import { i18n } from "../locales/i18n.js";

const DATE_LOCALES = { en: enUS, "zh-TW": zhTW };
const NEARBY_DAY_KEYS = { "-1": "app.time.yesterday", 0: "app.time.today", 1: "app.time.tomorrow" };
const DAYS_PER_WEEK = 7;
// Both languages group digits alike.
const NUMBER_FORMAT = new Intl.NumberFormat("en");

export function formatNumber(value) {
    return NUMBER_FORMAT.format(value);
}

/** Formats a change: "+20", "−10" or "0". */
export function formatSignedNumber(value) {
    if (value === 0) {
        return "0";
    }
    return `${value > 0 ? "+" : "−"}${formatNumber(Math.abs(value))}`;
}

export function formatClockTime(time) {
    return format(time, "HH:mm");
}

function formatWithPattern(time, patternKey) {
    return format(time, i18n.t(patternKey), { locale: DATE_LOCALES[i18n.language] });
}

/** Names a day: "Today", "Sat" within the coming week, "9 Jan" or "9 Jan 2026". */
export function formatDay(time, now = Date.now()) {
    const dayOffset = differenceInCalendarDays(time, now);
    if (dayOffset in NEARBY_DAY_KEYS) {
        return i18n.t(NEARBY_DAY_KEYS[dayOffset]);
    }
    if (dayOffset > 0 && dayOffset < DAYS_PER_WEEK) {
        return formatWithPattern(time, "app.time.weekdayPattern");
    }
    return formatWithPattern(
        time,
        isSameYear(time, now) ? "app.time.datePattern" : "app.time.dateWithYearPattern",
    );
}

/** Formats an appointment: "Today 19:30". */
export function formatDayAndTime(time, now = Date.now()) {
    return `${formatDay(time, now)} ${formatClockTime(time)}`;
}

/** Formats a past time: "Just now", "12 min ago", "2 h ago", then the day. */
export function formatRelativeTime(time, now = Date.now()) {
    const elapsedMs = now - time;
    if (elapsedMs < MINUTE_MS) {
        return i18n.t("app.time.justNow");
    }
    if (elapsedMs < HOUR_MS) {
        return i18n.t("app.time.minutesAgo", { count: Math.floor(elapsedMs / MINUTE_MS) });
    }
    if (elapsedMs < DAY_MS) {
        return i18n.t("app.time.hoursAgo", { count: Math.floor(elapsedMs / HOUR_MS) });
    }
    return formatDay(time, now);
}
