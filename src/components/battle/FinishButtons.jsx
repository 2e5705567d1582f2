import { FINISH_POINTS, FINISH_TYPES } from "@spinward/domain";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePlayerName } from "../../data/profiles.js";
import { finishVisuals, radii, sizes, spacing } from "../../theme/theme.js";
import { formatSignedNumber } from "../../utils/formatting.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";

/** One player's four finish buttons, which share the free height. `onPress` receives the finish. */
function FinishButtons({ userId, onPress }) {
    const { t } = useTranslation();
    const isCompact = useIsCompactScreen();
    const name = usePlayerName(userId);
    return (
        <View style={[styles.column, isCompact && styles.compactColumn]}>
            {FINISH_TYPES.map((type) => {
                const { color, icon } = finishVisuals[type];
                return (
                    <SurfaceCard
                        key={type}
                        tint={color}
                        label={t("battle.scoring.record", { finish: t(`battle.finishes.${type}`), name })}
                        onPress={() => onPress({ scorerSideUserId: userId, type })}
                        style={[styles.button, isCompact && styles.compactButton]}
                    >
                        <AppIcon name={icon} size={isCompact ? 18 : 24} color={color} />
                        <AppText
                            variant={isCompact ? "label" : "button"}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.1}
                            style={styles.label}
                        >
                            {t(`app.finishes.${type}`)}
                        </AppText>
                        <AppText variant="title" color={color} maxFontSizeMultiplier={1}>
                            {formatSignedNumber(FINISH_POINTS[type])}
                        </AppText>
                    </SurfaceCard>
                );
            })}
        </View>
    );
}

export default memo(FinishButtons);

const styles = StyleSheet.create({
    column: { flex: 1, gap: spacing.sm },
    compactColumn: { gap: spacing.xs },
    button: {
        flexGrow: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        minHeight: sizes.touchTarget,
        paddingVertical: 0,
        paddingHorizontal: spacing.md,
    },
    compactButton: { gap: spacing.xs, paddingHorizontal: spacing.sm, borderRadius: radii.field },
    label: { flex: 1 },
});
