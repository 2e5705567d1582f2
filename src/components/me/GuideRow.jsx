import { StyleSheet, View } from "react-native";
import { applyOpacity } from "../../theme/colorMath.js";
import { colors, radii, sizes, spacing } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";

/** One illustrated point of the guide. `figure` stands at the end of the title's line. */
export default function GuideRow({ icon, color = colors.primary, title, figure, text }) {
    return (
        <View accessible style={styles.row}>
            <View style={[styles.icon, { backgroundColor: applyOpacity(color, 0.15) }]}>
                <AppIcon name={icon} size={24} color={color} />
            </View>
            <View style={styles.text}>
                <View style={styles.titleLine}>
                    <AppText variant="bodyStrong" style={styles.text}>
                        {title}
                    </AppText>
                    {figure ? (
                        <AppText variant="numeral" color={color}>
                            {figure}
                        </AppText>
                    ) : null}
                </View>
                <AppText color={colors.onSurfaceVariant}>{text}</AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.md },
    icon: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.tile,
    },
    text: { flex: 1, gap: spacing.xxs },
    titleLine: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
