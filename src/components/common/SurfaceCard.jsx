import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { applyOpacity } from "../../theme/colorMath.js";
import { colors, gradients, radii, spacing } from "../../theme/theme.js";
import GradientFill from "./GradientFill.jsx";
import PressableSurface from "./PressableSurface.jsx";

/**
 * The glass card, with padding 16 and gap 12. `tint` (#RRGGBB) colours its fill and border.
 * With `onPress` it is one button named `label`, and must contain no other control.
 */
export default function SurfaceCard({ tint, onPress, label, style, children, ...viewProps }) {
    const cardStyle = [styles.card, tint && { borderColor: applyOpacity(tint, 0.5) }, style];
    const fill = useMemo(
        () => (
            <GradientFill
                colors={tint ? [applyOpacity(tint, 0.26), applyOpacity(tint, 0.1)] : gradients.card}
            />
        ),
        [tint],
    );

    if (onPress) {
        return (
            <PressableSurface label={label} onPress={onPress} style={cardStyle} {...viewProps}>
                {fill}
                {children}
            </PressableSurface>
        );
    }
    return (
        <View style={cardStyle} {...viewProps}>
            {fill}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: spacing.gap,
        padding: spacing.lg,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        backgroundColor: colors.card,
        overflow: "hidden",
    },
});
