import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";

/**
 * One line of a `MatchCard`. `text` is a name or a placeholder, and `outcome` is "won", "lost" or null.
 * `score` is a number, the mark of a walkover, or null.
 */
function MatchCardSide({ side, seed, text, score, outcome, isHighlighted, allowFontScaling }) {
    const isWinner = outcome === "won";
    const isMuted = seed === null || outcome === "lost";
    const color = isMuted && !isHighlighted ? colors.outline : colors.onSurface;
    const textProps = { numberOfLines: 1, allowFontScaling };
    const nameVariant = isWinner ? "bodyStrong" : "body";

    return (
        <View style={[styles.side, side === "b" && styles.lowerSide, isHighlighted && styles.highlighted]}>
            <AppText
                variant="badge"
                color={isHighlighted ? color : colors.outline}
                style={styles.seed}
                {...textProps}
            >
                {seed}
            </AppText>
            <AppText
                variant={seed === null ? "caption" : nameVariant}
                color={color}
                style={styles.name}
                {...textProps}
            >
                {text}
            </AppText>
            {score !== null && (
                <View style={[styles.score, isWinner && styles.winnerScore]}>
                    <AppText
                        variant={typeof score === "number" ? "numeral" : "badge"}
                        color={isWinner ? colors.onPrimary : color}
                        {...textProps}
                    >
                        {score}
                    </AppText>
                </View>
            )}
        </View>
    );
}

export default memo(MatchCardSide);

const styles = StyleSheet.create({
    side: { flexGrow: 1, flexDirection: "row", alignItems: "center", minHeight: 35 },
    lowerSide: { borderTopWidth: 1, borderTopColor: colors.hairline },
    highlighted: { backgroundColor: colors.tertiaryContainer },
    seed: { minWidth: 30, paddingHorizontal: spacing.xxs, textAlign: "center" },
    name: { flex: 1, paddingRight: spacing.xs },
    score: {
        alignSelf: "stretch",
        alignItems: "center",
        justifyContent: "center",
        minWidth: 32,
        paddingHorizontal: spacing.xs,
    },
    winnerScore: { backgroundColor: colors.primary },
});
