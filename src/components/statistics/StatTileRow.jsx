import { getWinPercentage } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import StatTile from "../common/StatTile.jsx";

/** A player's win rate, longest streak and record. */
export default function StatTileRow({ profile }) {
    const { t } = useTranslation();
    const winPercentage = getWinPercentage(profile);
    return (
        <View style={styles.row}>
            <StatTile
                label={t("me.stats.winRate")}
                value={winPercentage === null ? "—" : `${winPercentage}%`}
            />
            <StatTile label={t("me.stats.longestStreak")} value={formatNumber(profile.longestStreak)} />
            <StatTile label={t("me.stats.record")} value={`${profile.wins}–${profile.losses}`} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.sm },
});
