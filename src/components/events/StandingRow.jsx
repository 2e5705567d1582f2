import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useSession } from "../../context/session.js";
import { usePlayerName, useProfile } from "../../data/profiles.js";
import { formatNumber } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";
import CurrencyAmount from "../common/CurrencyAmount.jsx";
import LeaderboardRow from "../leaderboard/LeaderboardRow.jsx";

export default function StandingRow({ entry }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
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
            <AppText variant="caption">{t("events.standings.record", { wins, losses })}</AppText>
            <CurrencyAmount currency="tokens" amount={tokens} />
        </LeaderboardRow>
    );
}
