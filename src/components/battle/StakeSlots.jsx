import { getMatchSide, getPlayerStake } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import CurrencyAmount from "../common/CurrencyAmount.jsx";
import StatusBadge from "../common/StatusBadge.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";
import PlayerCard from "./PlayerCard.jsx";
import { getMatchCurrency } from "./matchVisuals.js";

const VERSUS_SIZE = 44;

/** Both players with their stakes and confirmations. */
export default function StakeSlots({ match }) {
    const { t } = useTranslation();
    const isCompact = useIsCompactScreen();

    function renderPlayer(userId) {
        const { stake, isConfirmed } = getPlayerStake(match, userId);
        const variant = isCompact || stake >= 1000 ? "headline" : "display";
        return (
            <PlayerCard
                key={userId}
                match={match}
                userId={userId}
                isReady={isConfirmed}
                avatarSize={isCompact ? 36 : 72}
            >
                {!isCompact && (
                    <AppText variant="caption">{t(`battle.staking.${getMatchSide(match, userId)}`)}</AppText>
                )}
                {stake === null ? (
                    <AppText aria-hidden variant={variant} maxFontSizeMultiplier={1.1} color={colors.outline}>
                        —
                    </AppText>
                ) : (
                    <CurrencyAmount
                        currency={getMatchCurrency(match)}
                        amount={stake}
                        variant={variant}
                        maxFontSizeMultiplier={1.1}
                    />
                )}
                <StatusBadge
                    icon={isConfirmed ? "check" : "dots-horizontal"}
                    label={t(isConfirmed ? "battle.staking.confirmed" : "battle.staking.choosing")}
                    color={isConfirmed ? colors.primary : colors.onSurfaceVariant}
                />
            </PlayerCard>
        );
    }

    return (
        <View style={styles.slots}>
            {match.playerIds.map(renderPlayer)}
            <View aria-hidden style={[styles.versus, { top: isCompact ? spacing.xs : spacing.xxl }]}>
                <AppText variant="numeral" maxFontSizeMultiplier={1}>
                    {t("battle.staking.versus")}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    slots: { flexDirection: "row", gap: spacing.gap },
    versus: {
        position: "absolute",
        left: "50%",
        alignItems: "center",
        justifyContent: "center",
        width: VERSUS_SIZE,
        height: VERSUS_SIZE,
        marginLeft: -VERSUS_SIZE / 2,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        backgroundColor: colors.background,
    },
});
