import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { currencyVisuals, spacing } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import { getMatchCurrency } from "./matchVisuals.js";

/** Names what a match is played for. */
function CurrencyLabel({ tournamentId, tournamentName }) {
    const { t } = useTranslation();
    const currency = getMatchCurrency({ tournamentId });
    const { icon, color } = currencyVisuals[currency];
    return (
        <View style={styles.row}>
            <AppIcon name={icon} size={15} color={color} />
            <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.text}>
                {t(`battle.playedFor.${currency}`, { name: tournamentName })}
            </AppText>
        </View>
    );
}

export default memo(CurrencyLabel);

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.xs },
    text: { flexShrink: 1 },
});
