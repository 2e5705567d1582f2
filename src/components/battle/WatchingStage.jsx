import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../context/connectivity.js";
import { useIsHostOutOfContact } from "../../data/presence.js";
import BalancePill from "../common/BalancePill.jsx";
import EmptyState from "../common/EmptyState.jsx";
import NoticeStrip from "../common/NoticeStrip.jsx";
import FinishTimeline from "./FinishTimeline.jsx";
import LiveMatchNotices from "./LiveMatchNotices.jsx";
import PairedMatchLayout from "./PairedMatchLayout.jsx";
import Scoreboard from "./Scoreboard.jsx";
import { getMatchCurrency } from "./matchVisuals.js";
import { usePlayerNames } from "./usePlayerNames.js";

/** The guest's read-only view of a live match. */
export default function WatchingStage({ match }) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const isHostOutOfContact = useIsHostOutOfContact(match);
    const names = usePlayerNames(match);
    const name = names[match.hostId];
    return (
        <PairedMatchLayout
            scroll
            match={match}
            isHostOutOfContact={isHostOutOfContact}
            title={t("battle.firstTo", { points: match.targetPoints })}
            actions={<BalancePill currency={getMatchCurrency(match)} amount={match.hostStake} />}
            showOfflineStrip={false}
        >
            <Scoreboard match={match} names={names} />
            {isOnline && !isHostOutOfContact ? (
                <NoticeStrip
                    tone="info"
                    icon="access-point"
                    title={t("battle.watching.live")}
                    message={t("battle.watching.scorekeeper", { name })}
                />
            ) : (
                <NoticeStrip
                    icon="cloud-off-outline"
                    title={t("battle.watching.reconnecting")}
                    message={t(isOnline ? "battle.watching.hostOffline" : "battle.watching.guestOffline", {
                        name,
                    })}
                />
            )}
            <LiveMatchNotices matchId={match.id} expiresAt={match.expiresAt} />
            {match.lastAppliedSeq === 0 ? (
                <EmptyState
                    compact
                    title={t("battle.watching.emptyTitle")}
                    message={t("battle.watching.emptyMessage")}
                />
            ) : (
                <FinishTimeline match={match} showUndone newestFirst />
            )}
        </PairedMatchLayout>
    );
}
