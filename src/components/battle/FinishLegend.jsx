import { FINISH_POINTS, FINISH_TYPES } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, finishVisuals, radii, spacing } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";

/** The four finish types and their points. */
export default function FinishLegend() {
    const { t } = useTranslation();
    return (
        <View style={styles.row}>
            {FINISH_TYPES.map((type) => (
                <View key={type} accessible style={styles.tile}>
                    <AppIcon name={finishVisuals[type].icon} size={22} color={finishVisuals[type].color} />
                    <AppText variant="badge" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                        {t(`app.finishes.${type}`)}
                    </AppText>
                    <AppText variant="numeral" color={colors.onSurfaceVariant} maxFontSizeMultiplier={1.2}>
                        {t("battle.points", { points: FINISH_POINTS[type] })}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.sm },
    tile: {
        flex: 1,
        alignItems: "center",
        gap: spacing.xxs,
        paddingVertical: spacing.sm,
        borderRadius: radii.tile,
        borderWidth: 1,
        borderColor: colors.hairline,
        backgroundColor: colors.background,
    },
});
