import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../theme/theme.js";
import GradientHeading from "../common/GradientHeading.jsx";
import { useIsCompactScreen } from "./useIsCompactScreen.js";

/** The header of a tab: a gradient title, then the actions. */
export default function TabHeader({ title, actions }) {
    const isCompact = useIsCompactScreen();
    return (
        <View style={styles.header}>
            <View style={styles.title}>
                <GradientHeading
                    variant={isCompact ? "headline" : "display"}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.1}
                >
                    {title}
                </GradientHeading>
            </View>
            {actions}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: sizes.touchTarget },
    title: { flex: 1 },
});
