import { getOpponentId, getPlayerStake, getStartRejectionReason } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSession } from "../../context/session.js";
import { useStartMatch } from "../../data/matches.js";
import { usePlayerName } from "../../data/profiles.js";
import { translateError } from "../../locales/translateError.js";
import { spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import FieldError from "../common/FieldError.jsx";
import PillButton from "../common/PillButton.jsx";
import { showErrorMessage } from "../layout/flashMessages.js";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";
import PairedMatchLayout from "./PairedMatchLayout.jsx";
import StakePicker from "./StakePicker.jsx";
import StakeSlots from "./StakeSlots.jsx";
import TargetPicker from "./TargetPicker.jsx";
import { useStakeForm } from "./useStakeForm.js";

export default function StakingForm({ match, balance }) {
    const { t } = useTranslation();
    const { userId } = useSession();
    const isCompact = useIsCompactScreen();
    const opponentId = getOpponentId(match, userId);
    const opponentName = usePlayerName(opponentId);
    const stakeForm = useStakeForm(match, balance);
    const startMatch = useStartMatch({ onError: showErrorMessage });
    const rejectionReason = stakeForm.isConfirmed ? getStartRejectionReason(match) : "stakes-unconfirmed";

    function handleStart() {
        startMatch.mutate({ matchId: match.id, stake: stakeForm.stake, targetPoints: match.targetPoints });
    }

    function renderStatus() {
        if (rejectionReason === "stakes-unequal") {
            return <FieldError message={translateError({ reason: rejectionReason })} style={styles.error} />;
        }
        const confirmedKey = rejectionReason ? "battle.staking.waitingFor" : "battle.staking.ready";
        return (
            <View role="status" aria-live="polite">
                <AppText variant="caption" align="center" numberOfLines={2}>
                    {t(stakeForm.isConfirmed ? confirmedKey : "battle.staking.confirmFirst", {
                        name: opponentName,
                    })}
                </AppText>
            </View>
        );
    }

    const footer = (
        <>
            {renderStatus()}
            <View style={styles.actions}>
                {!stakeForm.isConfirmed && (
                    <PillButton
                        compact={isCompact}
                        label={t("battle.staking.confirm")}
                        pending={stakeForm.isConfirming}
                        onPress={stakeForm.submitStake}
                        style={styles.action}
                    />
                )}
                <PillButton
                    compact={isCompact}
                    label={t("battle.staking.start")}
                    disabled={rejectionReason !== null}
                    pending={startMatch.isPending}
                    onPress={handleStart}
                    style={styles.action}
                />
            </View>
        </>
    );

    return (
        <PairedMatchLayout
            scroll
            match={match}
            backdrop="corner"
            title={t("battle.staking.title")}
            footer={footer}
        >
            <StakeSlots match={match} />
            <StakePicker
                stake={stakeForm.stake}
                balance={balance}
                opponentId={opponentId}
                opponentStake={getPlayerStake(match, opponentId).stake}
                error={stakeForm.error}
                disabled={stakeForm.isConfirming}
                onChange={stakeForm.changeStake}
            />
            <TargetPicker match={match} />
        </PairedMatchLayout>
    );
}

const styles = StyleSheet.create({
    error: { justifyContent: "center" },
    actions: { flexDirection: "row", gap: spacing.sm },
    action: { flex: 1, paddingHorizontal: spacing.sm },
});
