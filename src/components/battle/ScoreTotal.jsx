import { getPlayerPoints } from "@spinward/domain";
import { StyleSheet, View } from "react-native";

import { useScoreQueueValue } from "../../data/scoring.js";
import { typography } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";

/**
 * A player's total, and the only part of the screen that a tap changes before its frame. It reads the score
 * queue directly, and shows `points` until the queue holds the match.
 */
export default function ScoreTotal({ matchId, userId, points, variant, color }) {
    const latestPoints = useScoreQueueValue(({ match }) =>
        match?.id === matchId ? getPlayerPoints(match, userId) : points,
    );
    return (
        <View style={[styles.box, { height: typography[variant].lineHeight }]}>
            <AppText variant={variant} color={color} maxFontSizeMultiplier={1} style={styles.total}>
                {latestPoints}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    box: { alignSelf: "stretch" },
    // Out of the flow, so that a new total lays out nothing around it.
    total: { position: "absolute", inset: 0, textAlign: "center" },
});
