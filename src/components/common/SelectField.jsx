import { StyleSheet, View } from "react-native";
import { colors, spacing, typography } from "../../theme/theme.js";
import AppIcon from "./AppIcon.jsx";
import AppText from "./AppText.jsx";
import FieldError from "./FieldError.jsx";
import FieldFrame from "./FieldFrame.jsx";
import PressableSurface from "./PressableSurface.jsx";

/** A button that looks like a `TextField` and opens a picker. `value` and `error` are translated text. */
export default function SelectField({
    label,
    value,
    error,
    icon = "chevron-down",
    disabled = false,
    onPress,
    style,
}) {
    return (
        <View style={[styles.field, style]}>
            <PressableSurface
                label={value ? `${label}: ${value}` : label}
                disabled={disabled}
                onPress={onPress}
            >
                <FieldFrame invalid={Boolean(error)}>
                    <View style={styles.text}>
                        {value ? (
                            <AppText variant="caption" maxFontSizeMultiplier={1.15} style={styles.label}>
                                {label}
                            </AppText>
                        ) : null}
                        <AppText color={value ? colors.onSurface : colors.onSurfaceVariant}>
                            {value || label}
                        </AppText>
                    </View>
                    <AppIcon name={icon} size={22} color={colors.onSurfaceVariant} style={styles.icon} />
                </FieldFrame>
            </PressableSurface>
            <FieldError message={error} style={styles.error} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.xs },
    text: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.xs },
    label: { fontSize: typography.badge.fontSize },
    icon: { marginHorizontal: spacing.lg },
    error: { paddingHorizontal: spacing.xs },
});
