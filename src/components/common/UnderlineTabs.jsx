import { ScrollView, StyleSheet } from "react-native";
import { colors, sizes, spacing } from "../../theme/theme.js";
import AppText from "./AppText.jsx";
import PressableSurface from "./PressableSurface.jsx";

/** `tabs` is `[{ value, label }]`. The tabs share the width, and scroll when they do not fit. */
export default function UnderlineTabs({ tabs, value, onChange, style }) {
    return (
        <ScrollView
            horizontal
            role="tablist"
            showsHorizontalScrollIndicator={false}
            style={[styles.scroller, style]}
            contentContainerStyle={styles.content}
        >
            {tabs.map((tab) => {
                const isSelected = tab.value === value;
                return (
                    <PressableSurface
                        key={tab.value}
                        role="tab"
                        aria-selected={isSelected}
                        label={tab.label}
                        onPress={() => onChange(tab.value)}
                        style={[styles.tab, isSelected && styles.selected]}
                    >
                        <AppText
                            variant="label"
                            color={isSelected ? colors.primary : colors.onSurfaceVariant}
                        >
                            {tab.label}
                        </AppText>
                    </PressableSurface>
                );
            })}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.cardBorder },
    content: { flexGrow: 1 },
    tab: {
        flexGrow: 1,
        minHeight: sizes.touchTarget,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: spacing.sm,
        borderBottomWidth: 3,
        borderBottomColor: colors.transparent,
    },
    selected: { borderBottomColor: colors.primary },
});
