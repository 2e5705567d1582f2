import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, medalColors, sizes, spacing } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";
import PressableSurface from "../common/PressableSurface.jsx";
import TopAvatar from "../common/TopAvatar.jsx";

const AVATAR_SIZE = 38;
const MIN_RANK_WIDTH = 22;

/**
 * One player of a ranking: rank, avatar, name, then `children` (badges and figures). `name` replaces the
 * displayed `nickname`, as in "You". `valueLabel` is the spoken form of `children`. `rank` may be unknown.
 */
export default function LeaderboardRow({
    rank,
    userId,
    nickname,
    name = nickname,
    valueLabel,
    isOwn = false,
    onPress,
    style,
    children,
}) {
    const { t } = useTranslation();
    const rankText = rank ? formatNumber(rank) : "—";
    const label = t("me.leaderboards.rowLabel", { rank: rankText, name, value: valueLabel });
    const rankColor = medalColors[rank - 1] ?? (isOwn ? colors.primary : colors.onSurfaceVariant);
    const content = (
        <>
            <AppText variant="numeral" color={rankColor} style={styles.rank}>
                {rankText}
            </AppText>
            <TopAvatar userId={userId} nickname={nickname} size={AVATAR_SIZE} />
            <AppText
                variant="bodyStrong"
                color={isOwn ? colors.primary : undefined}
                numberOfLines={1}
                style={styles.name}
            >
                {name}
            </AppText>
            {children}
        </>
    );

    if (onPress) {
        return (
            <PressableSurface label={label} onPress={onPress} style={[styles.row, style]}>
                {content}
            </PressableSurface>
        );
    }
    return (
        <View accessible role="group" aria-label={label} style={[styles.row, style]}>
            {content}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm + spacing.xxs,
        minHeight: sizes.field,
    },
    rank: { minWidth: MIN_RANK_WIDTH },
    name: { flex: 1 },
});
