import { useNavigation } from "@react-navigation/native";
import { getBalanceChange, getOpponentId, getPlayerPoints } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSession } from "../../context/session.js";
import { getServerTime } from "../../data/core/serverTime.js";
import { useCacheMatch } from "../../data/matches.js";
import { usePlayerName } from "../../data/profiles.js";
import { colors, sizes, spacing } from "../../theme/theme.js";
import { formatRelativeTime } from "../../utils/formatting.js";
import { getMatchCurrency } from "../battle/matchVisuals.js";
import AppText from "../common/AppText.jsx";
import CurrencyAmount from "../common/CurrencyAmount.jsx";
import PressableSurface from "../common/PressableSurface.jsx";
import StatusBadge from "../common/StatusBadge.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";
import PlayerAvatar from "./PlayerAvatar.jsx";

const AVATAR_SIZE = 36;
const OUTCOME_COLORS = { win: colors.primary, loss: colors.error, abandoned: colors.onSurfaceVariant };

function getOutcome({ winnerId }, userId) {
    if (!winnerId) {
        return "abandoned";
    }
    return winnerId === userId ? "win" : "loss";
}

/** One of the user's ended matches. The avatar opens the opponent's profile, and the rest the match's detail. */
export default function MatchRow({ match }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { userId } = useSession();
    const cacheMatch = useCacheMatch();
    const isCompact = useIsCompactScreen();
    const opponentId = getOpponentId(match, userId);
    const name = usePlayerName(opponentId);
    const outcome = getOutcome(match, userId);
    const color = OUTCOME_COLORS[outcome];
    const score = `${getPlayerPoints(match, userId)}–${getPlayerPoints(match, opponentId)}`;
    const time = formatRelativeTime(match.endedAt, getServerTime());

    function handleOpenDetail() {
        cacheMatch(match);
        navigation.navigate("MatchDetail", { matchId: match.id });
    }

    return (
        <View style={styles.row}>
            <PlayerAvatar userId={opponentId} size={AVATAR_SIZE} />
            <PressableSurface
                label={t(`battle.history.rowLabel.${outcome}`, { name, score, time })}
                onPress={handleOpenDetail}
                style={styles.button}
            >
                <View style={styles.text}>
                    <AppText variant="bodyStrong" numberOfLines={1}>
                        {name}
                    </AppText>
                    <AppText variant="caption" numberOfLines={1}>
                        {match.tournamentId ? `${time} · ${match.tournamentName}` : time}
                    </AppText>
                </View>
                <View style={[styles.figures, isCompact && styles.stackedFigures]}>
                    <View style={styles.figures}>
                        <StatusBadge label={t(`battle.history.outcome.${outcome}`)} color={color} />
                        {match.settlement && (
                            <AppText variant={isCompact ? "numeral" : "title"}>{score}</AppText>
                        )}
                    </View>
                    {match.settlement && (
                        <CurrencyAmount
                            signed
                            currency={getMatchCurrency(match)}
                            amount={getBalanceChange(match, userId)}
                            color={color}
                            style={styles.change}
                        />
                    )}
                </View>
            </PressableSurface>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    button: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        minHeight: sizes.field,
        paddingVertical: spacing.xs,
    },
    text: { flex: 1 },
    figures: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    stackedFigures: { flexDirection: "column", alignItems: "flex-end", gap: spacing.xxs },
    change: { minWidth: 52, justifyContent: "flex-end", gap: spacing.xxs },
});
