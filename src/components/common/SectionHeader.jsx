import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../theme/theme.js";
import AppText from "./AppText.jsx";
import PillButton from "./PillButton.jsx";

/** A section's heading, with an optional text action such as "See all". */
export default function SectionHeader({ title, actionLabel, onAction, style }) {
    return (
        <View style={[styles.row, style]}>
            <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
                {title}
            </AppText>
            {onAction && (
                <PillButton variant="text" label={actionLabel} onPress={onAction} style={styles.action} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: sizes.chip },
    title: { flex: 1 },
    action: { marginVertical: -spacing.xs },
});
