import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../theme/theme.js";
import GradientHeading from "../common/GradientHeading.jsx";

/** The header of a tab: a gradient title, then the actions. */
export default function TabHeader({ title, actions }) {
    return (
        <View style={styles.header}>
            <View style={styles.title}>
                <GradientHeading numberOfLines={1}>{title}</GradientHeading>
            </View>
            {actions}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: sizes.touchTarget },
    title: { flex: 1 },
});
