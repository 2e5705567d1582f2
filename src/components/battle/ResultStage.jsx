import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSession } from "../../context/session.js";
import { useHostMatch } from "../../data/matches.js";
import { spacing } from "../../theme/theme.js";
import PillButton from "../common/PillButton.jsx";
import TitleCelebration from "../entities/TitleCelebration.jsx";
import ScreenLayout from "../layout/ScreenLayout.jsx";
import { showErrorMessage } from "../layout/flashMessages.js";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";
import BalanceChangeCard from "./BalanceChangeCard.jsx";
import CurrencyLabel from "./CurrencyLabel.jsx";
import DiscardedScoresNotice from "./DiscardedScoresNotice.jsx";
import FinishTimeline from "./FinishTimeline.jsx";
import InvitationCard from "./InvitationCard.jsx";
import MatchOutcome from "./MatchOutcome.jsx";
import PendingResultNotice from "./PendingResultNotice.jsx";
import { createOpenMatchAction } from "./createOpenMatchAction.js";
import { playResultHaptic } from "./haptics.js";
import { useOpenInvitations } from "./useOpenInvitations.js";

/** A finished match. Until the server has the deciding finish, the result is pending and nothing is settled. */
export default function ResultStage({ match }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { userId } = useSession();
    const isCompact = useIsCompactScreen();
    const rematchOffer = useOpenInvitations().find(({ previousMatchId }) => previousMatchId === match.id);
    const isWinner = match.winnerId === userId;
    const outcome = match.settlement?.[userId];

    function handleOpenMatch({ matchId }) {
        navigation.dispatch(createOpenMatchAction(matchId));
    }

    const hostMatch = useHostMatch({ onSuccess: handleOpenMatch, onError: showErrorMessage });

    useEffect(() => {
        playResultHaptic(isWinner);
    }, [isWinner]);

    const footer = (
        <>
            {rematchOffer && <InvitationCard match={rematchOffer} onJoined={handleOpenMatch} />}
            <View style={styles.actions}>
                {!rematchOffer && (
                    <PillButton
                        variant="secondary"
                        icon="refresh"
                        compact={isCompact}
                        label={t("battle.rematch")}
                        disabled={!outcome}
                        pending={hostMatch.isPending}
                        onPress={() => hostMatch.mutate({ previousMatchId: match.id })}
                        style={styles.action}
                    />
                )}
                <PillButton
                    variant={rematchOffer ? "secondary" : "primary"}
                    compact={isCompact}
                    label={t("common.done")}
                    onPress={() => navigation.popTo("Tabs", { screen: "Me" })}
                    style={styles.action}
                />
            </View>
        </>
    );

    return (
        <ScreenLayout
            scroll
            header="none"
            backdrop={isWinner ? "victory" : "arena"}
            toolbar={
                <CurrencyLabel tournamentId={match.tournamentId} tournamentName={match.tournamentName} />
            }
            showOfflineStrip={Boolean(outcome)}
            footer={footer}
        >
            <MatchOutcome spinUp match={match} avatarSize={isCompact ? 72 : 132} />
            <DiscardedScoresNotice matchId={match.id} />
            {!outcome && <PendingResultNotice expiresAt={match.expiresAt} />}
            {outcome?.isTitleNew && <TitleCelebration level={outcome.titleLevel} />}
            <BalanceChangeCard showProgress match={match} />
            <FinishTimeline match={match} />
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: "row", gap: spacing.gap },
    action: { flex: 1, paddingHorizontal: spacing.sm },
});
