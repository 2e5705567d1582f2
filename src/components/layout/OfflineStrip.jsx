import { isToday } from "date-fns/isToday";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../context/connectivity.js";
import { formatClockTime, formatDayAndTime } from "../../utils/formatting.js";
import NoticeStrip from "../common/NoticeStrip.jsx";

function describeSavedData(t, updatedAt) {
    if (!updatedAt) {
        return t("common.offlineHint");
    }
    return isToday(updatedAt)
        ? t("common.offlineSavedAt", { time: formatClockTime(updatedAt) })
        : t("common.offlineSavedOn", { dayAndTime: formatDayAndTime(updatedAt) });
}

/** Shown only without a connection. `updatedAt` is when the displayed data was read, in epoch milliseconds. */
export default function OfflineStrip({ updatedAt }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    if (isOnline) {
        return null;
    }
    return (
        <NoticeStrip
            icon="cloud-off-outline"
            title={t("common.offline")}
            message={describeSavedData(t, updatedAt)}
        />
    );
}
