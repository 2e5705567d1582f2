import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme/theme.js";
import AppIcon from "./AppIcon.jsx";
import AppText from "./AppText.jsx";
import PressableSurface from "./PressableSurface.jsx";

/**
 * A 36-point pill in a 44-point touch target. Its role is "radio" when `selected` is a boolean and "button"
 * otherwise. Without `onPress` it is plain text.
 */
export default function FilterChip({
    label,
    selected,
    onPress,
    icon,
    trailingIcon,
    disabled = false,
    accessibilityLabel = label,
    style,
}) {
    const contentColor = selected ? colors.onPrimary : colors.onSurface;
    const pill = (
        <View style={[styles.pill, selected && styles.selected, disabled && styles.disabled]}>
            {icon && <AppIcon name={icon} size={16} color={contentColor} />}
            <AppText variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
                {label}
            </AppText>
            {trailingIcon && <AppIcon name={trailingIcon} size={16} color={contentColor} />}
        </View>
    );

    if (!onPress) {
        return <View style={[styles.target, style]}>{pill}</View>;
    }
    return (
        <PressableSurface
            role={selected === undefined ? "button" : "radio"}
            aria-checked={selected}
            label={accessibilityLabel}
            disabled={disabled}
            onPress={onPress}
            style={[styles.target, style]}
        >
            {pill}
        </PressableSurface>
    );
}

const styles = StyleSheet.create({
    target: {
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        maxWidth: "100%",
        justifyContent: "center",
    },
    pill: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xs + spacing.xxs,
        minHeight: sizes.chip,
        paddingHorizontal: spacing.md,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        backgroundColor: colors.control,
    },
    selected: { backgroundColor: colors.primary, borderColor: colors.primary },
    disabled: { opacity: 0.4 },
    label: { flexShrink: 1 },
});
