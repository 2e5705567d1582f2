import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme/theme.js";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";
import AppText from "./AppText.jsx";
import ArenaDrawing from "./ArenaDrawing.jsx";
import PillButton from "./PillButton.jsx";

const DRAWING_SIZE = 192;
const COMPACT_DRAWING_SIZE = 96;

/**
 * A drawing, a heading, one sentence and one action, centred in the free space. `icon` replaces the top in the
 * drawing. `compact` is for a section of a screen, and makes the action secondary.
 */
export default function EmptyState({
    title,
    message,
    icon,
    color,
    actionLabel,
    actionIcon,
    onAction,
    actionPending,
    secondaryLabel,
    onSecondaryAction,
    compact = false,
    style,
}) {
    const isSmall = useIsCompactScreen() || compact;
    return (
        <View style={[styles.state, isSmall && styles.small, style]}>
            <ArenaDrawing size={isSmall ? COMPACT_DRAWING_SIZE : DRAWING_SIZE} icon={icon} color={color} />
            {title ? (
                <AppText
                    role="heading"
                    aria-level={2}
                    variant={isSmall ? "title" : "headline"}
                    align="center"
                    style={!isSmall && styles.title}
                >
                    {title}
                </AppText>
            ) : null}
            {message ? (
                <AppText color={colors.onSurfaceVariant} align="center" style={styles.message}>
                    {message}
                </AppText>
            ) : null}
            {onAction && (
                <PillButton
                    variant={compact ? "secondary" : "primary"}
                    compact={isSmall}
                    label={actionLabel}
                    icon={actionIcon}
                    pending={actionPending}
                    onPress={onAction}
                    style={styles.action}
                />
            )}
            {onSecondaryAction && (
                <PillButton variant="text" label={secondaryLabel} onPress={onSecondaryAction} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    state: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xl,
    },
    small: { gap: spacing.sm, paddingVertical: spacing.md },
    title: { marginTop: spacing.md },
    message: { maxWidth: "100%" },
    action: { marginTop: spacing.sm, paddingHorizontal: spacing.xxl },
});
