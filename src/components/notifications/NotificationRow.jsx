import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePlayerName } from "../../data/profiles.js";
import { colors, radii, sizes, spacing } from "../../theme/theme.js";
import { formatRelativeTime } from "../../utils/formatting.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import PlayerAvatar from "../entities/PlayerAvatar.jsx";

const UNREAD_DOT_SIZE = 10;

export default function NotificationRow({ notification, now, onPress }) {
    const { t } = useTranslation();
    const { type, actorId, targetType, read, createdAt } = notification;
    const name = usePlayerName(actorId);
    const message = t(`notifications.types.${type}`, { name, item: t(`notifications.items.${targetType}`) });
    const time = formatRelativeTime(createdAt, now);

    return (
        <View>
            <SurfaceCard
                label={[!read && t("notifications.unread"), message, time].filter(Boolean).join(", ")}
                tint={read ? undefined : colors.primary}
                onPress={onPress}
                style={styles.card}
            >
                {actorId ? (
                    <View style={styles.avatarSpace} />
                ) : (
                    <View style={styles.emblem}>
                        <AppIcon name="shield-check-outline" size={22} color={colors.onTertiaryContainer} />
                    </View>
                )}
                <View style={styles.text}>
                    <AppText variant={read ? "body" : "bodyStrong"}>{message}</AppText>
                    <AppText variant="caption">{time}</AppText>
                </View>
                {!read && <View style={styles.unreadDot} />}
            </SurfaceCard>
            {actorId && (
                <View style={styles.avatar}>
                    <PlayerAvatar userId={actorId} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.md },
    avatarSpace: { width: sizes.touchTarget, height: sizes.touchTarget },
    // The avatar is a control of its own, so it lies over the card instead of inside it.
    avatar: { position: "absolute", top: "50%", left: spacing.lg, marginTop: -sizes.touchTarget / 2 },
    emblem: {
        alignItems: "center",
        justifyContent: "center",
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radii.pill,
        backgroundColor: colors.tertiaryContainer,
    },
    text: { flex: 1, gap: spacing.xxs },
    unreadDot: {
        width: UNREAD_DOT_SIZE,
        height: UNREAD_DOT_SIZE,
        borderRadius: radii.pill,
        backgroundColor: colors.primary,
    },
});
