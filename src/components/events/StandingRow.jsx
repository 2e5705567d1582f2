import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSession } from "../../context/session.js";
import { usePlayerName, useProfile } from "../../data/profiles.js";
import { spacing } from "../../theme/theme.js";
import { formatNumber } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";
import CurrencyAmount from "../common/CurrencyAmount.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";
import LeaderboardRow from "../leaderboard/LeaderboardRow.jsx";

// Fits three digits, which lines up the columns of a usual tournament.
const MIN_TOKENS_WIDTH = 52;

export default function StandingRow({ entry }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isCompact = useIsCompactScreen();
    const session = useSession();
    const { userId, rank, tokens, wins, losses } = entry;
    const { data: profile } = useProfile(userId);
    const name = usePlayerName(userId);
    const amount = t("common.amounts.tokens", { count: tokens, amount: formatNumber(tokens) });
    return (
        <LeaderboardRow
            rank={rank}
            userId={userId}
            nickname={profile?.nickname}
            name={name}
            valueLabel={t("events.standings.value", { amount, wins, losses })}
            isOwn={userId === session.userId}
            onPress={profile ? () => navigation.navigate("PlayerProfile", { userId }) : undefined}
        >
            <View style={isCompact ? styles.stackedFigures : styles.figures}>
                <AppText variant="caption">{t("events.standings.record", { wins, losses })}</AppText>
                <CurrencyAmount currency="tokens" amount={tokens} style={styles.tokens} />
            </View>
        </LeaderboardRow>
    );
}

const styles = StyleSheet.create({
    figures: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    stackedFigures: { flexDirection: "column-reverse", alignItems: "flex-end" },
    tokens: { minWidth: MIN_TOKENS_WIDTH, justifyContent: "space-between" },
});
