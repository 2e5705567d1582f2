import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { colors, spacing } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import PlayerHeader from "../entities/PlayerHeader.jsx";

const MAX_CHAMPION_COUNT = 3;

/** The first rank of the final standings. It renders nothing when no battle set the leaders apart. */
export default function ChampionCard({ standings }) {
    const { t } = useTranslation();
    const champions = standings.filter((entry) => entry.rank === 1 && entry.wins > 0);
    if (champions.length === 0 || champions.length > MAX_CHAMPION_COUNT) {
        return null;
    }
    const caption = t(champions.length === 1 ? "events.detail.champion" : "events.detail.jointChampion");
    return (
        <SurfaceCard tint={colors.gold} style={styles.card}>
            {champions.map(({ userId }) => (
                <PlayerHeader key={userId} userId={userId} caption={caption}>
                    <AppIcon name="crown" size={28} color={colors.gold} />
                </PlayerHeader>
            ))}
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.md },
});
