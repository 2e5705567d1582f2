import {
    getChallengeExpiryTime,
    getChallengeStatus,
    getTitle,
    getWinPercentage,
    HOUR_MS,
    MINUTE_MS,
} from "@spinward/domain";

import { i18n } from "../../locales/i18n.js";
import { colors } from "../../theme/theme.js";
import { formatDayAndTime } from "../../utils/formatting.js";

const STATUS_VISUALS = {
    accepted: { icon: "handshake-outline", color: colors.gold },
    closed: { icon: "lock-outline", color: colors.onSurfaceVariant },
    expired: { icon: "timer-off-outline", color: colors.onSurfaceVariant },
    hidden: { icon: "eye-off-outline", color: colors.error },
};

/** Returns `{ icon, color, label }` for when a challenge takes place. */
export function describeChallengeTime(challenge, now) {
    if (challenge.mode === "scheduled") {
        return {
            icon: "calendar-clock",
            color: colors.tertiary,
            label: formatDayAndTime(challenge.scheduledAt, now),
        };
    }
    const remainingMs = getChallengeExpiryTime(challenge) - now;
    let label = i18n.t("board.time.hoursLeft", { count: Math.round(remainingMs / HOUR_MS) });
    if (remainingMs <= 0 || challenge.status === "closed") {
        label = formatDayAndTime(challenge.createdAt, now);
    } else if (remainingMs < HOUR_MS) {
        label = i18n.t("board.time.minutesLeft", { count: Math.ceil(remainingMs / MINUTE_MS) });
    }
    return { icon: "lightning-bolt", color: colors.primary, label };
}

/** Returns `{ icon, color, label }` for a challenge's status, or null while it is open. */
export function describeChallengeStatus(challenge, now) {
    const status = challenge.hidden ? "hidden" : getChallengeStatus(challenge, now);
    return status === "open"
        ? null
        : { ...STATUS_VISUALS[status], label: i18n.t(`board.statuses.${status}`) };
}

/** Returns "Veteran · 61% wins", or an empty string without a profile. */
export function describePlayerRecord(profile) {
    if (!profile) {
        return "";
    }
    const percentage = getWinPercentage(profile);
    const record = percentage === null ? i18n.t("board.newPlayer") : i18n.t("board.winRate", { percentage });
    return `${i18n.t(`titles.${getTitle(profile.titleLevel).name}`)} · ${record}`;
}
