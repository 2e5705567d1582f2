import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme.js";

/** One line of chips that scrolls to the screen's edges, or with `wrap` as many lines as the chips need. */
export default function ChipRow({ wrap = false, style, children }) {
    if (wrap) {
        return <View style={[styles.wrapping, style]}>{children}</View>;
    }
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.scroller, style]}
            contentContainerStyle={styles.content}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    wrapping: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
    content: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.screen },
});
