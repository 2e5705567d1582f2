import { useTranslation } from "react-i18next";

import { useScoreQueue } from "../../context/scoreQueue.js";
import { useDeferredScoreQueueValue } from "../../data/scoring.js";
import NoticeStrip from "../common/NoticeStrip.jsx";

/** Explains why queued scores were not counted. With `matchId`, only for that match. */
export default function DiscardedScoresNotice({ matchId }) {
    const { t } = useTranslation();
    const queue = useScoreQueue();
    // Deferred like the match, or the notice would show for one frame on the stage that is about to be replaced.
    const discarded = useDeferredScoreQueueValue((snapshot) =>
        !matchId || snapshot.serverMatch?.id === matchId ? snapshot.discarded : null,
    );
    if (!discarded) {
        return null;
    }
    return (
        <NoticeStrip
            tone="error"
            title={t("battle.discarded.title", { count: discarded.count })}
            message={t([`battle.discarded.${discarded.reason}`, "battle.discarded.other"])}
            actionLabel={t("battle.discarded.dismiss")}
            onAction={queue.dismissDiscarded}
        />
    );
}
