import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import PressableSurface from "../common/PressableSurface.jsx";
import { areMatchPropsEqual } from "./areMatchPropsEqual.js";
import { CARD_BODY_HEIGHT, CARD_HEADER_HEIGHT } from "./grid/gridLayout.js";
import MatchCardSide from "./MatchCardSide.jsx";
import { formatMatchSummary, formatMatchTitle, getSideText, MATCH_SIDES } from "./matchText.js";

function describeSide(t, match, side) {
    const isWinner = match.winner === side;
    const isFinished = match.status === "finished";
    const otherOutcome = isFinished ? "lost" : null;
    return {
        seed: match[`${side}Seed`],
        text: getSideText(t, match, side),
        score: match[`${side}Score`] ?? (isFinished && isWinner ? t("bracket.match.walkoverShort") : null),
        outcome: isWinner ? "won" : otherOutcome,
    };
}

/** A match, as a button that calls `onSelect(slot)`. `isListed` adds the round's name and lets the text grow. */
function MatchCard({ match, highlightedSeed, isListed = false, onSelect }) {
    const { t } = useTranslation();
    const isReady = match.status === "ready";
    const label = t(isReady ? "bracket.match.readyLabel" : "bracket.match.label", {
        slot: match.slot,
        summary: formatMatchSummary(t, match),
    });

    return (
        <PressableSurface label={label} onPress={() => onSelect(match.slot)}>
            <View style={[styles.header, isListed && styles.listedHeader]}>
                <AppText
                    variant="code"
                    color={colors.onSurfaceVariant}
                    allowFontScaling={isListed}
                    style={styles.slot}
                >
                    {isListed ? formatMatchTitle(t, match) : match.slot}
                </AppText>
                {isReady && (
                    <AppText variant="badge" color={colors.primary} allowFontScaling={isListed}>
                        {t("bracket.match.readyBadge")}
                    </AppText>
                )}
            </View>
            <View style={[styles.body, match.status === "bye" && styles.bye, isReady && styles.ready]}>
                {MATCH_SIDES.map((side) => (
                    <MatchCardSide
                        key={side}
                        side={side}
                        {...describeSide(t, match, side)}
                        isHighlighted={Boolean(highlightedSeed) && match[`${side}Seed`] === highlightedSeed}
                        allowFontScaling={isListed}
                    />
                ))}
            </View>
        </PressableSurface>
    );
}

export default memo(MatchCard, areMatchPropsEqual);

const styles = StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", minHeight: CARD_HEADER_HEIGHT },
    listedHeader: { marginBottom: spacing.xs },
    slot: { flex: 1 },
    body: {
        minHeight: CARD_BODY_HEIGHT,
        borderWidth: 1,
        borderColor: colors.cardBorder,
        borderRadius: radii.tile,
        backgroundColor: colors.surfaceContainerLow,
        overflow: "hidden",
    },
    bye: { backgroundColor: colors.card },
    ready: { borderColor: colors.primary },
});
