import { StyleSheet, View } from "react-native";

import { usePlayerName } from "../../data/profiles.js";
import { colors, spacing } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import PlayerAvatar from "../entities/PlayerAvatar.jsx";
import { getSideColor } from "./matchVisuals.js";

/** A player's slot in the lobby, green once `isReady`. The host wears the crown. */
export default function PlayerCard({ match, userId, isReady, avatarSize, children }) {
    const name = usePlayerName(userId);
    return (
        <SurfaceCard tint={isReady ? colors.ready : undefined} style={styles.card}>
            <PlayerAvatar userId={userId} size={avatarSize} color={getSideColor(match, userId)} />
            <View style={styles.name}>
                {userId === match.hostId && <AppIcon name="crown" size={16} color={colors.gold} />}
                <AppText variant="title" numberOfLines={1} style={styles.nameText}>
                    {name}
                </AppText>
            </View>
            {children}
        </SurfaceCard>
    );
}

const styles = StyleSheet.create({
    card: {
        flex: 1,
        alignItems: "center",
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.md,
    },
    name: { flexDirection: "row", alignItems: "center", gap: spacing.xs, maxWidth: "100%" },
    nameText: { flexShrink: 1 },
});
