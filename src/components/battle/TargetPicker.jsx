import { TARGET_POINT_OPTIONS } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSetTargetPoints } from "../../data/matches.js";
import { spacing } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";
import FilterChip from "../common/FilterChip.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import { showErrorMessage } from "../layout/flashMessages.js";

/** The points that win the match. Either player can change them, which clears both confirmations. */
export default function TargetPicker({ match }) {
    const { t } = useTranslation();
    const setTargetPoints = useSetTargetPoints({ onError: showErrorMessage });
    const selectedPoints = setTargetPoints.isPending
        ? setTargetPoints.variables.targetPoints
        : match.targetPoints;
    return (
        <SurfaceCard style={styles.card}>
            <AppText variant="bodyStrong">{t("battle.staking.target")}</AppText>
            <View role="radiogroup" aria-label={t("battle.staking.target")} style={styles.options}>
                {TARGET_POINT_OPTIONS.map((targetPoints) => (
                    <FilterChip
                        key={targetPoints}
                        label={formatNumber(targetPoints)}
                        accessibilityLabel={t("battle.firstTo", { points: targetPoints })}
                        selected={targetPoints === selectedPoints}
                        onPress={() => setTargetPoints.mutate({ matchId: match.id, targetPoints })}
                    />
                ))}
            </View>
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        gap: spacing.xs,
        paddingVertical: spacing.md,
    },
    options: { flexDirection: "row", gap: spacing.xs },
});
