import { CHALLENGE_MODES } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";

const MODE_VISUALS = {
    instant: { icon: "lightning-bolt", color: colors.primary },
    scheduled: { icon: "calendar-clock", color: colors.tertiary },
};

/** The choice between an instant and a scheduled challenge, as two tiles. */
export default function ModeField({ value, onChange }) {
    const { t } = useTranslation();

    return (
        <View role="radiogroup" aria-label={t("board.form.mode")} style={styles.row}>
            {CHALLENGE_MODES.map((mode) => {
                const { icon, color } = MODE_VISUALS[mode];
                const isSelected = mode === value;
                return (
                    <SurfaceCard
                        key={mode}
                        role="radio"
                        aria-checked={isSelected}
                        label={t(`board.filters.${mode}`)}
                        tint={isSelected ? color : undefined}
                        onPress={() => onChange(mode)}
                        style={styles.tile}
                    >
                        <View style={styles.icons}>
                            <AppIcon name={icon} size={24} color={color} />
                            <AppIcon
                                name={isSelected ? "check-circle" : "circle-outline"}
                                color={isSelected ? color : colors.outline}
                            />
                        </View>
                        <AppText variant="title" maxFontSizeMultiplier={1.2}>
                            {t(`board.filters.${mode}`)}
                        </AppText>
                        <AppText variant="caption">{t(`board.form.modeHints.${mode}`)}</AppText>
                    </SurfaceCard>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.gap },
    tile: { flex: 1, gap: spacing.xs, padding: spacing.md },
    icons: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
