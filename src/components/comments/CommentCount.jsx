import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";

export default function CommentCount({ count, style }) {
    const { t } = useTranslation();

    return (
        <View
            accessible
            role="img"
            aria-label={t("board.comments.count", { count })}
            style={[styles.row, style]}
        >
            <AppIcon name="comment-outline" size={16} color={colors.onSurfaceVariant} />
            <AppText color={colors.onSurfaceVariant}>{formatNumber(count)}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
