import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme/theme.js";
import AppIcon from "./AppIcon.jsx";
import AppText from "./AppText.jsx";
import { useVoiceOverAnnouncement } from "./useVoiceOverAnnouncement.js";

/** A translated error beside its field. It renders nothing without `message`. */
export default function FieldError({ message, style }) {
    useVoiceOverAnnouncement(message);
    if (!message) {
        return null;
    }
    return (
        <View accessible role="alert" aria-live="polite" style={[styles.row, style]}>
            <AppIcon name="alert-circle-outline" size={16} color={colors.error} style={styles.icon} />
            <AppText variant="caption" color={colors.error} style={styles.message}>
                {message}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.xs + spacing.xxs },
    icon: { marginTop: 1 },
    message: { flexShrink: 1 },
});
