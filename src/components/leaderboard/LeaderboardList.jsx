import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSession } from "../../context/session.js";
import { formatNumber } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";
import CardSegment from "../common/CardSegment.jsx";
import EmptyState from "../common/EmptyState.jsx";
import PagedList from "../layout/PagedList.jsx";
import LeaderboardRow from "./LeaderboardRow.jsx";
import LeaderboardSkeleton from "./LeaderboardSkeleton.jsx";
import Podium, { PODIUM_SIZE } from "./Podium.jsx";
import RankedValue from "./RankedValue.jsx";

/** The podium and the remaining rows of the leaderboard `boardName`. */
export default function LeaderboardList({ boardName, query }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { userId } = useSession();
    const listRows = query.rows.slice(PODIUM_SIZE);
    const hasPodium = query.rows.length > 0;

    function handlePlayerSelect(playerId) {
        navigation.push("PlayerProfile", { userId: playerId });
    }

    function renderRow({ item: row, index }) {
        return (
            <CardSegment isFirst={index === 0} isLast={index === listRows.length - 1}>
                <LeaderboardRow
                    rank={row.rank}
                    userId={row.id}
                    nickname={row.nickname}
                    valueLabel={formatNumber(row.value)}
                    isOwn={row.id === userId}
                    onPress={() => handlePlayerSelect(row.id)}
                >
                    <RankedValue titleLevel={row.titleLevel} value={row.value} />
                </LeaderboardRow>
            </CardSegment>
        );
    }

    const header = (
        <>
            <AppText variant="caption" align="center">
                {t(`me.leaderboards.descriptions.${boardName}`)}
            </AppText>
            <Podium rows={query.rows} onSelect={handlePlayerSelect} />
        </>
    );
    const empty = (
        <EmptyState
            title={t("me.leaderboards.empty.title")}
            message={t("me.leaderboards.empty.message")}
            actionLabel={t("me.leaderboards.findBattle")}
            onAction={() => navigation.popTo("Tabs", { screen: "Board" })}
        />
    );
    return (
        <PagedList
            query={query}
            data={listRows}
            renderItem={renderRow}
            gap={0}
            header={hasPodium && header}
            empty={empty}
            skeleton={<LeaderboardSkeleton />}
        />
    );
}
