import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, shadows, sizes, spacing } from "../../theme/theme.js";
import NoticeStrip from "../common/NoticeStrip.jsx";

/** The banner of `FlashHost`. Touches pass through it, so it never blocks the header that it covers. */
export default function FlashBanner({ message: { message, tone }, ref }) {
    const insets = useSafeAreaInsets();
    return (
        <View ref={ref} style={[styles.frame, { paddingTop: insets.top + spacing.sm }]}>
            <NoticeStrip tone={tone} title={message} style={styles.banner} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { paddingHorizontal: spacing.screen, pointerEvents: "none" },
    banner: {
        minHeight: sizes.button,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        boxShadow: shadows.floating,
    },
});
