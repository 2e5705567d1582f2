import { ActivityIndicator, StyleSheet, View } from "react-native";

import { applyOpacity } from "../../theme/colorMath.js";
import { colors, spacing } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import GradientFill from "../common/GradientFill.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";

const ACCENT_BAR_WIDTH = 10;

/** A large button with an accent bar, named `title`. */
export default function ModeTile({ title, description, icon, color, pending = false, onPress }) {
    const isCompact = useIsCompactScreen();
    return (
        <SurfaceCard
            label={title}
            accessibilityHint={description}
            aria-busy={pending}
            disabled={pending}
            onPress={onPress}
            style={[styles.tile, isCompact && styles.compact]}
        >
            <GradientFill colors={[applyOpacity(color, 0.14), applyOpacity(color, 0)]} />
            <View style={[styles.accentBar, { backgroundColor: color }]} />
            <AppIcon name={icon} size={isCompact ? 36 : 48} color={color} />
            <View style={styles.text}>
                <AppText variant="headline">{title}</AppText>
                <AppText color={colors.onSurfaceVariant}>{description}</AppText>
            </View>
            {pending ? (
                <ActivityIndicator aria-hidden color={color} />
            ) : (
                <AppIcon name="chevron-right" size={24} color={colors.outline} />
            )}
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.lg,
        minHeight: 112,
        paddingLeft: ACCENT_BAR_WIDTH + spacing.lg,
    },
    compact: { gap: spacing.md, minHeight: 0, paddingVertical: spacing.md, paddingRight: spacing.sm },
    accentBar: { position: "absolute", top: 0, bottom: 0, left: 0, width: ACCENT_BAR_WIDTH },
    text: { flex: 1 },
});
