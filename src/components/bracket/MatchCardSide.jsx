import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import { getSideText } from "./matchText.js";

/** One line of a `MatchCard`: seed, name or placeholder, and score. */
export default function MatchCardSide({ match, side, isHighlighted, allowFontScaling }) {
    const { t } = useTranslation();
    const seed = match[`${side}Seed`];
    const isWinner = match.winner === side;
    const isFinished = match.status === "finished";
    const isMuted = seed === null || (isFinished && !isWinner);
    const color = isMuted && !isHighlighted ? colors.outline : colors.onSurface;
    const score = match[`${side}Score`] ?? (isFinished && isWinner ? t("bracket.match.walkoverShort") : null);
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
                {getSideText(t, match, side)}
            </AppText>
            {score !== null && (
                <View style={[styles.score, isWinner && styles.winnerScore]}>
                    <AppText
                        variant={match.aScore === null ? "badge" : "numeral"}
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
