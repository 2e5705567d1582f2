import { useTranslation } from "react-i18next";

import { useScoreQueueValue, useUnsentScoreCount } from "../../data/scoring.js";
import { formatClockTime } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";
import NoticeStrip from "../common/NoticeStrip.jsx";

/** Shown from the deciding finish until the server has it. After a failed attempt it names the deadline. */
export default function PendingResultNotice({ expiresAt }) {
    const { t } = useTranslation();
    const unsentCount = useUnsentScoreCount();
    const hasSendFailed = useScoreQueueValue((snapshot) => snapshot.hasSendFailed);
    return (
        <>
            <NoticeStrip
                tone={hasSendFailed ? "warning" : "info"}
                icon="cloud-upload-outline"
                title={t("battle.result.pending")}
                message={t("battle.sync.waiting", { count: unsentCount })}
            />
            {hasSendFailed && (
                <AppText variant="caption" align="center">
                    {t("battle.result.pendingMessage", { time: formatClockTime(expiresAt) })}
                </AppText>
            )}
        </>
    );
}
