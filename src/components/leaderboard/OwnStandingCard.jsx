import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme/theme.js";
import SurfaceCard from "../common/SurfaceCard.jsx";
import LeaderboardRow from "./LeaderboardRow.jsx";

/** The signed-in player's row, named "You", on a highlighted card. It takes the props of `LeaderboardRow`. */
export default function OwnStandingCard({ style, ...rowProps }) {
    const { t } = useTranslation();
    return (
        <SurfaceCard tint={colors.ready} style={[styles.card, style]}>
            <LeaderboardRow isOwn name={t("common.you")} {...rowProps} />
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.xs, borderColor: colors.primary },
});
