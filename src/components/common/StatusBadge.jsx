import { StyleSheet, View } from "react-native";
import { applyOpacity } from "../../theme/colorMath.js";
import { colors, radii, spacing } from "../../theme/theme.js";
import AppIcon from "./AppIcon.jsx";
import AppText from "./AppText.jsx";

/** A small label on a tint of `color` (#RRGGBB). In a column, set `alignSelf` through `style`. */
export default function StatusBadge({ label, icon, color = colors.primary, style }) {
    return (
        <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.15) }, style]}>
            {icon && <AppIcon name={icon} size={13} color={color} />}
            <AppText variant="badge" color={color} numberOfLines={1} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        maxWidth: "100%",
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.badge,
    },
    label: { flexShrink: 1 },
});
