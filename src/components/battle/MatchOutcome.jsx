import { getPlayerPoints } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSession } from "../../context/session.js";
import { colors, spacing } from "../../theme/theme.js";
import AppIcon from "../common/AppIcon.jsx";
import AppText from "../common/AppText.jsx";
import GradientHeading from "../common/GradientHeading.jsx";
import PlayerAvatar from "../entities/PlayerAvatar.jsx";
import { getSideColor } from "./matchVisuals.js";
import { useEndMessage } from "./useEndMessage.js";
import { usePlayerNames } from "./usePlayerNames.js";

/** The winner's top, the headline and the final score of an ended match. */
export default function MatchOutcome({ match, avatarSize, spinUp = false }) {
    const { t } = useTranslation();
    const { userId } = useSession();
    const { hostId, guestId, winnerId } = match;
    const names = usePlayerNames(match);
    const endMessage = useEndMessage(match);
    const winnerHeadline = t(winnerId === userId ? "battle.result.win" : "battle.result.loss", {
        name: names[winnerId],
    });

    function renderPoints(playerId) {
        return (
            <AppText variant="hero" color={getSideColor(match, playerId)} maxFontSizeMultiplier={1}>
                {getPlayerPoints(match, playerId)}
            </AppText>
        );
    }

    return (
        <View style={styles.outcome}>
            {winnerId && (
                <>
                    <AppIcon name="crown" size={avatarSize / 4} color={colors.gold} />
                    <PlayerAvatar
                        userId={winnerId}
                        size={avatarSize}
                        color={getSideColor(match, winnerId)}
                        spinUp={spinUp}
                    />
                </>
            )}
            <GradientHeading variant={winnerId === userId ? "hero" : "display"} align="center">
                {winnerId ? winnerHeadline : t("battle.ended.title")}
            </GradientHeading>
            <View accessible style={styles.score}>
                <AppText variant="bodyStrong" align="right" numberOfLines={1} style={styles.name}>
                    {names[hostId]}
                </AppText>
                {renderPoints(hostId)}
                <AppText variant="display" maxFontSizeMultiplier={1}>
                    –
                </AppText>
                {renderPoints(guestId)}
                <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
                    {names[guestId]}
                </AppText>
            </View>
            {endMessage && (
                <AppText align="center" color={colors.onSurfaceVariant}>
                    {endMessage}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    outcome: { alignItems: "center", gap: spacing.xs },
    score: { flexDirection: "row", alignItems: "center", alignSelf: "stretch", gap: spacing.md },
    name: { flex: 1 },
});
