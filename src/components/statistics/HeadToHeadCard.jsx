import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSession } from "../../context/session.js";
import { useHeadToHead } from "../../data/players.js";
import { colors, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import SkeletonBlock from "../common/SkeletonBlock.jsx";
import SkeletonGroup from "../common/SkeletonGroup.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import TopAvatar from "../common/TopAvatar.jsx";
import QueryBoundary from "../layout/QueryBoundary.jsx";

function getVerdictKey({ wins, losses }) {
    if (wins === losses) {
        return wins === 0 ? "me.profile.neverPlayed" : "me.profile.level";
    }
    return wins > losses ? "me.profile.leading" : "me.profile.trailing";
}

/** The user's record against the player whose profile is `opponent`. */
export default function HeadToHeadCard({ opponent }) {
    const { t } = useTranslation();
    const { userId, profile } = useSession();
    const recordQuery = useHeadToHead(opponent.id);
    const skeleton = (
        <SkeletonGroup count={1}>
            <SkeletonBlock height={48} />
            <SkeletonBlock width="60%" style={styles.centered} />
        </SkeletonGroup>
    );

    return (
        <SurfaceCard style={styles.card}>
            <AppText role="heading" aria-level={2} variant="bodyStrong" align="center">
                {t("me.profile.headToHead")}
            </AppText>
            <QueryBoundary query={recordQuery} skeleton={skeleton} compact>
                {(record) => (
                    <>
                        <View
                            accessible
                            role="img"
                            aria-label={t("me.profile.headToHeadLabel", {
                                ...record,
                                name: opponent.nickname,
                            })}
                            style={styles.record}
                        >
                            <TopAvatar userId={userId} nickname={profile.nickname} color={colors.primary} />
                            <AppText
                                variant="display"
                                color={colors.primary}
                                align="right"
                                style={styles.count}
                            >
                                {record.wins}
                            </AppText>
                            <AppText variant="display">–</AppText>
                            <AppText variant="display" color={colors.tertiary} style={styles.count}>
                                {record.losses}
                            </AppText>
                            <TopAvatar
                                userId={opponent.id}
                                nickname={opponent.nickname}
                                color={colors.tertiary}
                            />
                        </View>
                        <AppText variant="caption" align="center">
                            {t(getVerdictKey(record))}
                        </AppText>
                    </>
                )}
            </QueryBoundary>
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    centered: { alignSelf: "center" },
    record: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    count: { flex: 1 },
});
