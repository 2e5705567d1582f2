import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing, toneVisuals } from "../../theme/theme.js";
import AppIcon from "./AppIcon.jsx";
import AppText from "./AppText.jsx";
import PillButton from "./PillButton.jsx";
import { useVoiceOverAnnouncement } from "./useVoiceOverAnnouncement.js";

/** An inline notice. `tone` is "warning", "info", "success" or "error"; `title` is its bold lead-in. */
export default function NoticeStrip({
    tone = "warning",
    icon,
    title,
    message,
    actionLabel,
    onAction,
    style,
}) {
    const { color, backgroundColor, icon: toneIcon } = toneVisuals[tone];
    useVoiceOverAnnouncement(tone === "error" && message);
    return (
        <View
            role={tone === "error" ? "alert" : "status"}
            aria-live="polite"
            collapsable={false}
            style={[styles.strip, { backgroundColor }, style]}
        >
            <AppIcon name={icon ?? toneIcon} size={18} color={color} />
            <View style={styles.text}>
                {title ? (
                    <AppText variant="label" color={color} style={styles.phrase}>
                        {title}
                    </AppText>
                ) : null}
                {message ? (
                    <AppText variant="label" color={color} style={[styles.phrase, styles.message]}>
                        {message}
                    </AppText>
                ) : null}
            </View>
            {onAction && <PillButton variant="text" label={actionLabel} color={color} onPress={onAction} />}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        minHeight: sizes.chip,
        paddingHorizontal: spacing.md,
        borderRadius: radii.tile,
    },
    text: {
        flex: 1,
        flexDirection: "row",
        flexWrap: "wrap",
        columnGap: spacing.sm,
        paddingVertical: spacing.sm,
    },
    phrase: { flexShrink: 1 },
    message: { fontWeight: "400" },
});
