import { FINISH_POINTS, getPlayerPoints } from "@spinward/domain";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useScoreQueue } from "../../context/scoreQueue.js";
import { finishVisuals, spacing } from "../../theme/theme.js";
import { formatSignedNumber } from "../../utils/formatting.js";
import BalancePill from "../common/BalancePill.jsx";
import PillButton from "../common/PillButton.jsx";
import StatusBadge from "../common/StatusBadge.jsx";
import { showErrorMessage } from "../layout/flashMessages.js";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";
import DecidingFinishSheet from "./DecidingFinishSheet.jsx";
import FinishButtons from "./FinishButtons.jsx";
import LiveMatchNotices from "./LiveMatchNotices.jsx";
import PairedMatchLayout from "./PairedMatchLayout.jsx";
import Scoreboard from "./Scoreboard.jsx";
import SyncStatus from "./SyncStatus.jsx";
import { getMatchCurrency } from "./matchVisuals.js";
import { usePlayerNames } from "./usePlayerNames.js";

const RECENT_EVENT_COUNT = 3;

function showRejection(reason) {
    if (reason) {
        showErrorMessage({ reason });
    }
}

/** The scorekeeper's screen. A tap goes to the score queue, so nothing here waits for the network. */
export default function ScoringStage({ match }) {
    const { t } = useTranslation();
    const queue = useScoreQueue();
    const isCompact = useIsCompactScreen();
    const names = usePlayerNames(match);
    const [decidingFinish, setDecidingFinish] = useState(null);
    const lastEvent = match.events.at(-1);

    // It reads the queue, not `match`, so that two quick taps each see the other and the buttons never render again.
    const handleFinish = useCallback(
        (finish) => {
            const current = queue.getSnapshot().match;
            if (
                getPlayerPoints(current, finish.scorerSideUserId) + FINISH_POINTS[finish.type] >=
                current.targetPoints
            ) {
                setDecidingFinish(finish);
            } else {
                showRejection(queue.recordFinish(finish));
            }
        },
        [queue, setDecidingFinish],
    );

    function handleConfirmDecidingFinish() {
        setDecidingFinish(null);
        showRejection(queue.recordFinish(decidingFinish));
    }

    const undoLabel = lastEvent
        ? t(`battle.scoring.undoFinish.${lastEvent.type}`, { name: names[lastEvent.scorerSideUserId] })
        : t("battle.scoring.undo");
    const footer = (
        <>
            <View style={styles.statusRow}>
                <View style={styles.events}>
                    {match.events.slice(isCompact ? -1 : -RECENT_EVENT_COUNT).map((event) => (
                        <StatusBadge
                            key={event.seq}
                            {...finishVisuals[event.type]}
                            label={`${names[event.scorerSideUserId]} ${formatSignedNumber(event.points)}`}
                            style={styles.event}
                        />
                    ))}
                </View>
                <SyncStatus />
            </View>
            <PillButton
                variant="secondary"
                icon="undo"
                compact={isCompact}
                label={isCompact ? t("battle.scoring.undo") : undoLabel}
                accessibilityLabel={undoLabel}
                disabled={!lastEvent}
                onPress={() => showRejection(queue.undoLastFinish())}
            />
        </>
    );

    // The buttons shrink to fit, so the body scrolls only when a warning takes the last of a small screen.
    return (
        <PairedMatchLayout
            scroll
            match={match}
            title={t("battle.firstTo", { points: match.targetPoints })}
            actions={<BalancePill currency={getMatchCurrency(match)} amount={match.hostStake} />}
            showOfflineStrip={false}
            contentStyle={[styles.content, isCompact && styles.compactContent]}
            footer={footer}
        >
            <LiveMatchNotices matchId={match.id} expiresAt={match.expiresAt} />
            <Scoreboard match={match} names={names} />
            <View style={styles.buttons}>
                <FinishButtons userId={match.hostId} onPress={handleFinish} />
                <FinishButtons userId={match.guestId} onPress={handleFinish} />
            </View>
            {decidingFinish && (
                <DecidingFinishSheet
                    match={match}
                    finish={decidingFinish}
                    onConfirm={handleConfirmDecidingFinish}
                    onClose={() => setDecidingFinish(null)}
                />
            )}
        </PairedMatchLayout>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.sm, paddingBottom: 0 },
    compactContent: { gap: spacing.xs },
    buttons: { flexGrow: 1, flexDirection: "row", gap: spacing.gap },
    statusRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    events: { flex: 1, flexDirection: "row", gap: spacing.xs },
    event: { flexShrink: 1 },
});
