import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../context/connectivity.js";
import { formatClockTime } from "../../utils/formatting.js";
import NoticeStrip from "../common/NoticeStrip.jsx";

/** Shown only without a connection. `updatedAt` is when the displayed data was read, in epoch milliseconds. */
export default function OfflineStrip({ updatedAt }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    if (isOnline) {
        return null;
    }
    const message = updatedAt
        ? t("common.offlineSavedAt", { time: formatClockTime(updatedAt) })
        : t("common.offlineHint");
    return <NoticeStrip icon="cloud-off-outline" title={t("common.offline")} message={message} />;
}
