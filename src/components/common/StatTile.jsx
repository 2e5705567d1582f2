import { StyleSheet, View } from "react-native";
import { colors, radii, spacing, typography } from "../../theme/theme.js";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";
import AppText from "./AppText.jsx";

const MAX_HEADLINE_LENGTH = 5;

/** An opaque tile with a formatted `value` over its `label`. Tiles in a row share the width equally. */
export default function StatTile({ value, label, color = colors.primary, style }) {
    const isCompact = useIsCompactScreen();
    const isSmall = isCompact || String(value).length > MAX_HEADLINE_LENGTH;
    return (
        <View accessible role="group" aria-label={`${label}: ${value}`} style={[styles.tile, style]}>
            <AppText
                variant={isSmall ? "title" : "headline"}
                color={color}
                maxFontSizeMultiplier={1.2}
                style={!isCompact && styles.value}
            >
                {value}
            </AppText>
            <AppText variant="caption">{label}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {
        flex: 1,
        gap: spacing.xxs,
        paddingVertical: spacing.md,
        paddingLeft: spacing.md,
        paddingRight: spacing.xs,
        borderRadius: radii.tile,
        borderWidth: 1,
        borderColor: colors.hairline,
        backgroundColor: colors.background,
    },
    value: { lineHeight: typography.headline.lineHeight },
});
