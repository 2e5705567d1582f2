import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import TournamentPoster from "./TournamentPoster.jsx";
import TournamentStatusBadge from "./TournamentStatusBadge.jsx";
import { useTournamentSummary } from "./useTournamentSummary.js";

const POSTER_SIZE = 76;
const TOP_SIZE = 60;

/** A tournament in a list. A draft opens in the editor. */
export default function TournamentCard({ tournament }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const summary = useTournamentSummary(tournament);
    const { id: tournamentId, name, status } = tournament;
    return (
        <SurfaceCard
            label={[name, t(`events.status.${status}`), summary].join(", ")}
            onPress={() =>
                navigation.navigate(status === "draft" ? "TournamentEditor" : "TournamentDetail", {
                    tournamentId,
                })
            }
            style={styles.card}
        >
            <View style={styles.poster}>
                <TournamentPoster tournament={tournament} topSize={TOP_SIZE} />
            </View>
            <View style={styles.text}>
                <TournamentStatusBadge status={status} style={styles.badge} />
                <AppText variant="title" numberOfLines={2}>
                    {name}
                </AppText>
                <AppText variant="caption" numberOfLines={2}>
                    {summary}
                </AppText>
            </View>
            <AppIcon name="chevron-right" color={colors.outline} />
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center", padding: spacing.md, paddingRight: spacing.sm },
    poster: { width: POSTER_SIZE, height: POSTER_SIZE, borderRadius: radii.tile, overflow: "hidden" },
    text: { flex: 1, gap: spacing.xs },
    badge: { alignSelf: "flex-start" },
});
