import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../theme/theme.js";
import { useRefreshControl } from "./useRefreshControl.jsx";

/** The scrolling body of a screen, with gap 12. `onRefresh` adds pull to refresh. */
export default function ScreenScrollView({ onRefresh, contentStyle, children, ...scrollProps }) {
    const refreshControl = useRefreshControl(onRefresh);
    return (
        <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, contentStyle]}
            {...scrollProps}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
