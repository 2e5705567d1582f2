import { getBracketPlayerProgress } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, spacing } from "../../../theme/theme.js";
import AppText from "../../common/AppText.jsx";
import StatusBadge from "../../common/StatusBadge.jsx";
import SurfaceCard from "../../common/SurfaceCard.jsx";
import TopAvatar from "../../common/TopAvatar.jsx";

export default function ChampionCard({ champion: { seed, name }, state }) {
    const { t } = useTranslation();
    const { winCount, lossCount } = getBracketPlayerProgress(state, seed);
    return (
        <SurfaceCard tint={colors.gold} style={styles.card}>
            <TopAvatar spinUp userId={name} nickname={name} color={colors.gold} size={96} />
            <StatusBadge icon="trophy" color={colors.gold} label={t("bracket.placements.champion")} />
            <AppText role="heading" aria-level={2} variant="display" align="center">
                {name}
            </AppText>
            <AppText variant="caption">{t("bracket.search.record", { winCount, lossCount })}</AppText>
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: "center", gap: spacing.sm },
});
