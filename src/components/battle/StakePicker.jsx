import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePlayerName } from "../../data/profiles.js";
import { spacing } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";
import FilterChip from "../common/FilterChip.jsx";
import NumberStepper from "../common/NumberStepper.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";

const STAKE_PRESETS = [5, 10, 20];

/** The user's stake: typed, stepped, a preset, or the opponent's. `error` is translated text. */
export default function StakePicker({
    stake,
    balance,
    opponentId,
    opponentStake,
    error,
    disabled,
    onChange,
}) {
    const { t } = useTranslation();
    const isCompact = useIsCompactScreen();
    const opponentName = usePlayerName(opponentId);
    return (
        <SurfaceCard style={styles.card}>
            <View style={styles.heading}>
                <AppText variant="bodyStrong">{t("battle.staking.yourStake")}</AppText>
                <AppText variant="caption">
                    {t("battle.staking.balance", { amount: formatNumber(balance) })}
                </AppText>
            </View>
            <NumberStepper
                label={t("battle.staking.yourStake")}
                variant={isCompact ? "display" : "hero"}
                value={stake}
                min={1}
                max={balance}
                error={error}
                disabled={disabled}
                onChange={onChange}
            />
            <View style={styles.presets}>
                {STAKE_PRESETS.map((preset) => (
                    <FilterChip
                        key={preset}
                        label={formatNumber(preset)}
                        accessibilityLabel={t("battle.staking.preset", { amount: preset })}
                        selected={preset === stake}
                        disabled={disabled || preset > balance}
                        onPress={() => onChange(preset)}
                    />
                ))}
                {opponentStake !== null && opponentStake !== stake && (
                    <FilterChip
                        label={t("battle.staking.matchOpponent", {
                            name: opponentName,
                            amount: formatNumber(opponentStake),
                        })}
                        disabled={disabled}
                        onPress={() => onChange(opponentStake)}
                    />
                )}
            </View>
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm, paddingVertical: spacing.md },
    heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
    presets: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: spacing.sm },
});
