import { StyleSheet, View } from "react-native";
import { colors, sizes, spacing } from "../../theme/theme.js";
import AppIcon from "./AppIcon.jsx";
import AppText from "./AppText.jsx";
import PressableSurface from "./PressableSurface.jsx";

/** A button row for a `MenuCard` or a sheet. `value` stands before `trailingIcon`, which null removes. */
export default function MenuRow({
    icon,
    label,
    description,
    value,
    valueVariant = "caption",
    trailingIcon = "chevron-right",
    danger = false,
    disabled = false,
    onPress,
    style,
    ...pressableProps
}) {
    return (
        <PressableSurface
            label={value ? `${label}, ${value}` : label}
            disabled={disabled}
            onPress={onPress}
            style={[styles.row, disabled && styles.disabled, style]}
            {...pressableProps}
        >
            {icon && <AppIcon name={icon} size={22} color={danger ? colors.error : colors.primary} />}
            <View style={styles.text}>
                <AppText variant="bodyStrong" color={danger ? colors.error : colors.onSurface}>
                    {label}
                </AppText>
                {description ? <AppText variant="caption">{description}</AppText> : null}
            </View>
            {value ? (
                <AppText
                    variant={valueVariant}
                    color={colors.onSurfaceVariant}
                    numberOfLines={1}
                    style={styles.value}
                >
                    {value}
                </AppText>
            ) : null}
            {trailingIcon && <AppIcon name={trailingIcon} color={colors.outline} />}
        </PressableSurface>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        minHeight: sizes.button,
        paddingVertical: spacing.sm,
    },
    disabled: { opacity: 0.4 },
    text: { flex: 1 },
    value: { maxWidth: "45%" },
});
