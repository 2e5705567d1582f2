import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing, typography } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";
import RisingPoints from "./RisingPoints.jsx";
import ScorePanelHeader from "./ScorePanelHeader.jsx";
import ScoreTotal from "./ScoreTotal.jsx";

/** One player's total. `newFinish` is the record operation that has just added to it, if any. */
function ScorePanel({ matchId, userId, name, color, points, targetPoints, newFinish }) {
    const { t } = useTranslation();
    const isCompact = useIsCompactScreen();
    return (
        <SurfaceCard
            accessible
            role="status"
            aria-live="polite"
            aria-label={t("battle.scoring.total", { name, count: points })}
            tint={color}
            style={[styles.panel, isCompact && styles.compactPanel]}
        >
            <ScorePanelHeader userId={userId} name={name} color={color} isCompact={isCompact} />
            <ScoreTotal
                matchId={matchId}
                userId={userId}
                points={points}
                variant={isCompact ? "hero" : "score"}
                color={color}
            />
            <View style={styles.segments}>
                {Array.from({ length: targetPoints }, (_, index) => (
                    <View
                        key={index}
                        style={[styles.segment, index < points && { backgroundColor: color }]}
                    />
                ))}
            </View>
            {!isCompact && (
                <AppText variant="badge" color={color} maxFontSizeMultiplier={1} style={styles.matchPoint}>
                    {points === targetPoints - 1 && t("battle.scoring.matchPoint")}
                </AppText>
            )}
            {newFinish && <RisingPoints key={newFinish.seq} type={newFinish.type} />}
        </SurfaceCard>
    );
}

export default memo(ScorePanel);

const styles = StyleSheet.create({
    panel: { flex: 1, alignItems: "center", gap: 0, padding: spacing.md },
    compactPanel: { paddingVertical: spacing.sm },
    segments: { flexDirection: "row", justifyContent: "center", alignSelf: "stretch", gap: spacing.xs },
    segment: { flex: 1, maxWidth: 26, height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
    matchPoint: { height: typography.badge.lineHeight, marginTop: spacing.sm },
});
