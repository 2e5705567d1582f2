import { FINISH_TYPES, getMostUsedFinishType } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { finishVisuals, spacing } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";
import FinishDonut from "./FinishDonut.jsx";

const DONUT_SIZE = 104;
const COMPACT_DONUT_SIZE = 92;
const MAX_LEGEND_FONT_SCALE = 1.15;

/** The finish-type chart, with the most-used finish and each type's count. */
export default function FinishBreakdownCard({ finishCounts }) {
    const { t } = useTranslation();
    const isCompact = useIsCompactScreen();
    const mostUsedType = getMostUsedFinishType(finishCounts);
    return (
        <SurfaceCard style={[styles.card, isCompact && styles.compact]}>
            <FinishDonut finishCounts={finishCounts} size={isCompact ? COMPACT_DONUT_SIZE : DONUT_SIZE} />
            <View style={styles.legend}>
                {mostUsedType ? (
                    <AppText variant="caption">
                        {t("me.stats.mostUsed")}{" "}
                        <AppText
                            variant="caption"
                            color={finishVisuals[mostUsedType].color}
                            style={styles.mostUsed}
                        >
                            {t(`battle.finishes.${mostUsedType}`)}
                        </AppText>
                    </AppText>
                ) : (
                    <AppText variant="caption">{t("me.stats.noFinishes")}</AppText>
                )}
                {FINISH_TYPES.map((type) => (
                    <View key={type} accessible style={styles.row}>
                        <AppIcon
                            name={finishVisuals[type].icon}
                            size={16}
                            color={finishVisuals[type].color}
                        />
                        <AppText maxFontSizeMultiplier={MAX_LEGEND_FONT_SCALE} style={styles.name}>
                            {t(`finishes.${type}`)}
                        </AppText>
                        <AppText variant="numeral" maxFontSizeMultiplier={MAX_LEGEND_FONT_SCALE}>
                            {formatNumber(finishCounts[type])}
                        </AppText>
                    </View>
                ))}
            </View>
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center", gap: spacing.xl },
    compact: { gap: spacing.lg },
    legend: { flex: 1, gap: spacing.xs },
    mostUsed: { fontWeight: "700" },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    name: { flex: 1 },
});
