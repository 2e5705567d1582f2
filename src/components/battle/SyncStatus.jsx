import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "../../context/connectivity.js";
import { useUnsentScoreCount } from "../../data/scoring.js";
import { colors, radii, spacing } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";

/** Whether the server has everything that the scorekeeper entered. */
export default function SyncStatus() {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const unsentCount = useUnsentScoreCount();
    const color = isOnline ? colors.onSurfaceVariant : colors.onWarningContainer;
    const emptyQueueText = t(isOnline ? "battle.sync.synced" : "common.offline");
    const onlineIcon = unsentCount > 0 ? "cloud-upload-outline" : "cloud-check-outline";
    return (
        <View accessible style={[styles.status, !isOnline && styles.offline]}>
            <AppIcon name={isOnline ? onlineIcon : "cloud-off-outline"} size={16} color={color} />
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2}>
                {unsentCount > 0 ? t("battle.sync.waiting", { count: unsentCount }) : emptyQueueText}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    status: { flexDirection: "row", alignItems: "center", gap: spacing.xs, paddingVertical: spacing.xs },
    offline: {
        paddingHorizontal: spacing.sm,
        borderRadius: radii.badge,
        backgroundColor: colors.warningContainer,
    },
});
