import { getScoreTimeline } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, finishVisuals, spacing } from "../../theme/theme.js";
import { formatSignedNumber } from "../../utils/formatting.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import MenuCard from "../common/MenuCard.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";
import { usePlayerNames } from "./usePlayerNames.js";

/** Every finish of a match with the running score. `showUndone` also lists those that were undone. */
export default function FinishTimeline({ match, showUndone = false, newestFirst = false }) {
    const { t } = useTranslation();
    const isCompact = useIsCompactScreen();
    const names = usePlayerNames(match);
    const entries = getScoreTimeline(match).filter(({ isUndone }) => showUndone || !isUndone);
    if (entries.length === 0) {
        return null;
    }

    function renderEntry({ seq, type, points, scorerSideUserId, isUndone, hostPoints, guestPoints }) {
        const { icon, color } = finishVisuals[type];
        return (
            <View key={seq} accessible role="listitem" style={styles.row}>
                <AppIcon name={icon} color={isUndone ? colors.outline : color} />
                <View style={isCompact ? styles.twoLines : styles.oneLine}>
                    <AppText variant="bodyStrong" style={[styles.finish, isUndone && styles.undone]}>
                        {t(`battle.finishes.${type}`)}
                    </AppText>
                    <View style={styles.scorer}>
                        <AppText variant="caption" numberOfLines={1} style={styles.name}>
                            {names[scorerSideUserId]}
                        </AppText>
                        <AppText variant="caption">{formatSignedNumber(points)}</AppText>
                    </View>
                </View>
                <AppText variant={isUndone ? "caption" : "title"} align="right" style={styles.score}>
                    {isUndone ? t("battle.undone") : `${hostPoints}–${guestPoints}`}
                </AppText>
            </View>
        );
    }

    return (
        <MenuCard>
            <View role="list" aria-label={t("battle.timeline")}>
                {(newestFirst ? entries.reverse() : entries).map(renderEntry)}
            </View>
        </MenuCard>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: 40 },
    oneLine: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        gap: spacing.sm,
    },
    twoLines: { flex: 1, paddingVertical: spacing.xs },
    finish: { flexShrink: 0 },
    undone: { color: colors.onSurfaceVariant, textDecorationLine: "line-through" },
    scorer: { flexShrink: 1, flexDirection: "row", gap: spacing.xs },
    name: { flexShrink: 1 },
    score: { minWidth: 40 },
});
