import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePlayerName, useProfile } from "../../data/profiles.js";
import { colors, sizes, spacing } from "../../theme/theme.js";
import CommentCount from "../comments/CommentCount.jsx";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import StatusBadge from "../common/StatusBadge.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import PlayerAvatar from "../entities/PlayerAvatar.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";
import { describeChallengeStatus, describeChallengeTime, describePlayerRecord } from "./describeChallenge.js";

export default function ChallengeCard({ challenge, now, showsCity, onPress }) {
    const { t } = useTranslation();
    const { authorId, venue, note, commentCount } = challenge;
    const { data: author } = useProfile(authorId);
    const authorName = usePlayerName(authorId);
    const isCompact = useIsCompactScreen();
    const time = describeChallengeTime(challenge, now);
    const status = describeChallengeStatus(challenge, now);
    const cityName = showsCity && t(`cities.${challenge.city}`);
    const label = [
        venue,
        cityName,
        authorName,
        time.label,
        status?.label,
        note,
        t("board.comments.count", { count: commentCount }),
    ]
        .filter(Boolean)
        .join(", ");

    return (
        <View>
            <SurfaceCard label={label} onPress={onPress} style={styles.card}>
                <View style={styles.row}>
                    <View style={styles.avatarSpace} />
                    <View style={styles.text}>
                        <AppText variant="bodyStrong" numberOfLines={1}>
                            {authorName}
                        </AppText>
                        <AppText variant="caption" numberOfLines={1}>
                            {describePlayerRecord(author)}
                        </AppText>
                    </View>
                    {!isCompact && <StatusBadge {...time} />}
                </View>
                <View style={styles.venue}>
                    <AppIcon name="map-marker" color={colors.primary} style={styles.venueIcon} />
                    <AppText variant="title" numberOfLines={2} style={styles.text}>
                        {venue}
                    </AppText>
                </View>
                <View style={styles.footer}>
                    <View style={styles.details}>
                        {note ? (
                            <AppText color={colors.onSurfaceVariant} numberOfLines={2}>
                                {note}
                            </AppText>
                        ) : null}
                        {Boolean(isCompact || status || cityName) && (
                            <View style={styles.badges}>
                                {isCompact && <StatusBadge {...time} />}
                                {status && <StatusBadge {...status} />}
                                {cityName && <StatusBadge label={cityName} color={colors.secondary} />}
                            </View>
                        )}
                    </View>
                    <CommentCount count={commentCount} />
                </View>
            </SurfaceCard>
            {/* The avatar is a control of its own, so it lies over the card instead of inside it. */}
            <View style={styles.avatar}>
                <PlayerAvatar userId={authorId} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    text: { flex: 1 },
    avatarSpace: { width: sizes.touchTarget, height: sizes.touchTarget },
    avatar: { position: "absolute", top: spacing.lg, left: spacing.lg },
    venue: { flexDirection: "row", gap: spacing.xs },
    venueIcon: { marginTop: spacing.xxs },
    footer: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
    details: { flex: 1, gap: spacing.sm },
    badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
