import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { applyOpacity } from "../../theme/colorMath.js";
import { colors, medalColors, radii, spacing } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import GradientFill from "../common/GradientFill.jsx";
import PressableSurface from "../common/PressableSurface.jsx";
import TopAvatar from "../common/TopAvatar.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";

const SIZES_BY_RANK = {
    1: { avatarSize: 74, blockHeight: 100 },
    2: { avatarSize: 60, blockHeight: 72 },
    3: { avatarSize: 60, blockHeight: 56 },
};
const COMPACT_SCALE = 0.75;

/** One of the first three rows of a leaderboard, on a block whose height and colour follow its rank. */
export default function PodiumStep({ row, onPress }) {
    const { t } = useTranslation();
    const scale = useIsCompactScreen() ? COMPACT_SCALE : 1;
    const { avatarSize, blockHeight } = SIZES_BY_RANK[row.rank];
    const color = medalColors[row.rank - 1];
    const value = formatNumber(row.value);
    return (
        <PressableSurface
            label={t("me.leaderboards.rowLabel", { rank: row.rank, name: row.nickname, value })}
            onPress={onPress}
            style={styles.step}
        >
            {row.rank === 1 && <AppIcon name="crown" size={24} color={color} />}
            <TopAvatar
                userId={row.id}
                nickname={row.nickname}
                size={avatarSize * scale}
                spinUp={row.rank === 1}
            />
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
                {row.nickname}
            </AppText>
            <AppText variant="numeral" color={colors.onSurfaceVariant}>
                {value}
            </AppText>
            <View style={[styles.block, { minHeight: blockHeight * scale, borderTopColor: color }]}>
                <GradientFill
                    colors={[applyOpacity(color, 0.32), applyOpacity(color, 0)]}
                    direction="vertical"
                />
                <AppText variant="display" color={color} maxFontSizeMultiplier={1}>
                    {row.rank}
                </AppText>
            </View>
        </PressableSurface>
    );
}

const styles = StyleSheet.create({
    step: { alignItems: "center", gap: spacing.xxs },
    name: { maxWidth: "100%" },
    block: {
        alignSelf: "stretch",
        alignItems: "center",
        marginTop: spacing.xs,
        paddingTop: spacing.xs,
        borderTopWidth: 2,
        borderTopLeftRadius: radii.tile,
        borderTopRightRadius: radii.tile,
        overflow: "hidden",
    },
});
