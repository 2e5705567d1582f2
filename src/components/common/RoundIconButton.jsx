import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme/theme.js";
import AppIcon from "./AppIcon.jsx";
import AppText from "./AppText.jsx";
import PressableSurface from "./PressableSurface.jsx";

const MAX_BADGE_COUNT = 9;
const BADGE_SIZE = 18;

/** A 44-point icon button named `label`. `variant` is "glass", "primary" or "plain". */
export default function RoundIconButton({
    icon,
    label,
    onPress,
    variant = "glass",
    badgeCount = 0,
    color,
    disabled = false,
    style,
}) {
    const iconColor = color ?? (variant === "primary" ? colors.onPrimary : colors.onSurface);
    return (
        <PressableSurface
            label={label}
            disabled={disabled}
            onPress={onPress}
            style={[styles.button, styles[variant], disabled && styles.disabled, style]}
        >
            <AppIcon name={icon} size={22} color={iconColor} />
            {badgeCount > 0 && (
                <View style={styles.badge}>
                    <AppText variant="badge" color={colors.onError} maxFontSizeMultiplier={1}>
                        {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                    </AppText>
                </View>
            )}
        </PressableSurface>
    );
}

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.pill,
    },
    glass: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.cardBorder },
    primary: { backgroundColor: colors.primary },
    disabled: { opacity: 0.4 },
    badge: {
        position: "absolute",
        top: -spacing.xxs,
        right: -spacing.xxs,
        minWidth: BADGE_SIZE,
        height: BADGE_SIZE,
        paddingHorizontal: spacing.xs,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.pill,
        backgroundColor: colors.error,
    },
});
