import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, gradients, radii, sizes, spacing } from "../../theme/theme.js";
import AppIcon from "./AppIcon.jsx";
import AppText from "./AppText.jsx";
import GradientFill from "./GradientFill.jsx";
import PressableSurface from "./PressableSurface.jsx";

const LABEL_COLORS = {
    primary: colors.onPrimary,
    secondary: colors.onSurface,
    danger: colors.onError,
    text: colors.primary,
};

/**
 * `variant` is "primary" (one per screen), "secondary", "danger" or "text". `pending` shows a spinner and
 * blocks presses. `compact` is 44 high instead of 52. `color` overrides the label colour.
 */
export default function PillButton({
    label,
    onPress,
    variant = "primary",
    icon,
    pending = false,
    disabled = false,
    compact = false,
    color,
    accessibilityLabel = label,
    style,
}) {
    const labelColor = disabled ? colors.outline : (color ?? LABEL_COLORS[variant]);
    const isText = variant === "text";
    return (
        <PressableSurface
            label={accessibilityLabel}
            aria-busy={pending}
            disabled={disabled || pending}
            onPress={onPress}
            style={[
                styles.button,
                compact && styles.compact,
                styles[variant],
                disabled && !isText && styles.disabled,
                style,
            ]}
        >
            {variant === "primary" && !disabled && <GradientFill colors={gradients.button} />}
            {pending && <ActivityIndicator aria-hidden size="small" color={labelColor} />}
            {!pending && icon && <AppIcon name={icon} color={labelColor} />}
            <AppText
                variant={compact || isText ? "label" : "button"}
                color={labelColor}
                align="center"
                style={styles.label}
            >
                {label}
            </AppText>
        </PressableSurface>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        minHeight: sizes.button,
        paddingHorizontal: spacing.lg + spacing.xs,
        paddingVertical: spacing.xs,
        borderRadius: radii.pill,
        overflow: "hidden",
    },
    compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.controlBorder },
    danger: { backgroundColor: colors.error },
    text: {
        minHeight: sizes.touchTarget,
        minWidth: sizes.touchTarget,
        paddingHorizontal: spacing.xs,
        borderRadius: 0,
    },
    disabled: { backgroundColor: colors.hairline, borderColor: colors.transparent },
    label: { flexShrink: 1 },
});
