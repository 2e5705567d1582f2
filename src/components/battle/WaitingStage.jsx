import { useNavigation } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../context/services.js";
import { useLeaveMatch } from "../../data/matches.js";
import { usePlayerName } from "../../data/profiles.js";
import { colors, radii, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import CodeBoxes from "../common/CodeBoxes.jsx";
import CopyChip from "../common/CopyChip.jsx";
import CurrencyAmount from "../common/CurrencyAmount.jsx";
import PillButton from "../common/PillButton.jsx";
import QrCodePanel from "../common/QrCodePanel.jsx";
import SpinMotion from "../common/SpinMotion.jsx";
import SpinningTop from "../common/SpinningTop.jsx";
import StatusBadge from "../common/StatusBadge.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import ScreenLayout from "../layout/ScreenLayout.jsx";
import { showErrorMessage } from "../layout/flashMessages.js";
import { useAndroidBack } from "../layout/useAndroidBack.js";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";
import CurrencyLabel from "./CurrencyLabel.jsx";
import ExpiryChip from "./ExpiryChip.jsx";
import PlayerCard from "./PlayerCard.jsx";
import { getMatchCurrency } from "./matchVisuals.js";

/** The host's code, until an opponent joins. */
export default function WaitingStage({ match }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { config } = useServices();
    const isCompact = useIsCompactScreen();
    const invitedName = usePlayerName(match.invitedUserId);
    const isRematch = match.previousMatchId !== null;
    // A code that could not be cancelled expires by itself, so a failure does not hold the user here.
    const leaveMatch = useLeaveMatch({
        onError: showErrorMessage,
        onSettled: () => navigation.isFocused() && navigation.goBack(),
    });

    function handleCancel() {
        if (!leaveMatch.isPending) {
            leaveMatch.mutate({ matchId: match.id });
        }
    }

    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    useAndroidBack(handleCancel);

    return (
        <ScreenLayout
            scroll
            header="close"
            backdrop="arena"
            title={t(isRematch ? "battle.rematch" : "battle.waiting.title")}
            toolbar={
                <CurrencyLabel tournamentId={match.tournamentId} tournamentName={match.tournamentName} />
            }
            onBack={handleCancel}
            footer={
                <PillButton
                    variant="secondary"
                    compact={isCompact}
                    label={t("common.cancel")}
                    pending={leaveMatch.isPending}
                    onPress={handleCancel}
                />
            }
        >
            <SurfaceCard style={[styles.codeCard, isCompact && styles.compactCodeCard]}>
                {isRematch ? (
                    <>
                        <CurrencyAmount
                            currency={getMatchCurrency(match)}
                            amount={match.hostStake}
                            variant="hero"
                        />
                        <AppText variant="title">
                            {t("battle.firstTo", { points: match.targetPoints })}
                        </AppText>
                        <AppText align="center" color={colors.onSurfaceVariant}>
                            {t("battle.waiting.rematchOffered", { name: invitedName })}
                        </AppText>
                    </>
                ) : (
                    <>
                        <QrCodePanel
                            value={`${config.publicPagesUrl}/battle/${match.code}`}
                            label={t("battle.waiting.qrLabel")}
                            size={isCompact ? 148 : 200}
                        />
                        <CodeBoxes code={match.code} style={styles.code} />
                    </>
                )}
                <View style={styles.chips}>
                    <ExpiryChip expiresAt={match.expiresAt} />
                    {!isRematch && <CopyChip text={match.code} />}
                </View>
            </SurfaceCard>
            <View style={styles.slots}>
                <PlayerCard isReady match={match} userId={match.hostId} avatarSize={56}>
                    <StatusBadge label={t("battle.waiting.scorekeeper")} />
                </PlayerCard>
                <View style={styles.slot}>
                    <View style={styles.emptySlot}>
                        <SpinMotion loop>
                            <SpinningTop size={56} color={colors.outlineVariant} />
                        </SpinMotion>
                        <AppText variant="caption" align="center">
                            {match.invitedUserId
                                ? t("battle.waiting.forPlayer", { name: invitedName })
                                : t("battle.waiting.forOpponent")}
                        </AppText>
                    </View>
                </View>
            </View>
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    codeCard: { alignItems: "center", gap: spacing.lg, paddingTop: spacing.xl },
    compactCodeCard: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
    code: { alignSelf: "stretch" },
    chips: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: spacing.sm },
    slots: { flexDirection: "row", gap: spacing.gap },
    slot: { flex: 1 },
    emptySlot: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        padding: spacing.sm,
        borderRadius: radii.card,
        borderWidth: 1,
        borderStyle: "dashed",
        borderColor: colors.controlBorder,
    },
});
