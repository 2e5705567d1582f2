import { LIVE_MATCH_TIMEOUT_MS, LIVE_MATCH_WARNING_MS, MINUTE_MS, SECOND_MS } from "@spinward/domain";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../context/connectivity.js";
import { useServerTime } from "../../data/core/serverTime.js";
import { useScoreQueueValue } from "../../data/scoring.js";
import NoticeStrip from "../common/NoticeStrip.jsx";
import DiscardedScoresNotice from "./DiscardedScoresNotice.jsx";

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

/** Warnings of a live match: the approaching timeout, a queue that could not be saved, discarded scores. */
function LiveMatchNotices({ matchId, expiresAt }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const remainingMs = expiresAt - useServerTime(CLOCK_INTERVAL_MS);
    const isQueueUnsaved = useScoreQueueValue(
        ({ hasSaveFailed, operations }) => hasSaveFailed && operations.length > 0,
    );
    const timeoutKey = isOnline ? "battle.scoring.idleWarning" : "battle.scoring.offlineWarning";
    return (
        <>
            <DiscardedScoresNotice matchId={matchId} />
            {remainingMs <= LIVE_MATCH_TIMEOUT_MS - LIVE_MATCH_WARNING_MS && (
                <NoticeStrip
                    icon="timer-alert-outline"
                    message={t(remainingMs > 0 ? timeoutKey : "battle.scoring.overdueWarning", {
                        minutes: Math.ceil(remainingMs / MINUTE_MS),
                    })}
                />
            )}
            {isQueueUnsaved && <NoticeStrip message={t("battle.scoring.unsavedWarning")} />}
        </>
    );
}

export default memo(LiveMatchNotices);
