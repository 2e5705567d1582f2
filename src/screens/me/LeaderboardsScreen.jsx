import { LEADERBOARDS } from "@spinward/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import UnderlineTabs from "../../components/common/UnderlineTabs.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import LeaderboardList from "../../components/leaderboard/LeaderboardList.jsx";
import OwnStandingCard from "../../components/leaderboard/OwnStandingCard.jsx";
import RankedValue from "../../components/leaderboard/RankedValue.jsx";
import { useSession } from "../../context/session.js";
import { useLeaderboard, useOwnRank } from "../../data/leaderboards.js";
import { formatNumber } from "../../utils/formatting.js";

const BOARD_NAMES = Object.keys(LEADERBOARDS);

export default function LeaderboardsScreen({ route }) {
    const { t } = useTranslation();
    const { userId, profile } = useSession();
    const [boardName, setBoardName] = useState(
        BOARD_NAMES.find((name) => name === route.params?.boardName) ?? BOARD_NAMES[0],
    );
    const boardQuery = useLeaderboard(boardName);
    const rankQuery = useOwnRank(boardName);
    const ownValue = profile[LEADERBOARDS[boardName].field];
    const tabs = BOARD_NAMES.map((name) => ({ value: name, label: t(`me.leaderboards.tabs.${name}`) }));

    function refetchBoardAndRank() {
        rankQuery.refetch();
        return boardQuery.refetch();
    }

    return (
        <ScreenLayout
            title={t("me.menu.leaderboards")}
            backdrop="arena"
            updatedAt={boardQuery.updatedAt}
            toolbar={<UnderlineTabs tabs={tabs} value={boardName} onChange={setBoardName} />}
            footer={
                <OwnStandingCard
                    rank={rankQuery.data}
                    userId={userId}
                    nickname={profile.nickname}
                    valueLabel={formatNumber(ownValue)}
                >
                    <RankedValue titleLevel={profile.titleLevel} value={ownValue} />
                </OwnStandingCard>
            }
        >
            <LeaderboardList
                key={boardName}
                boardName={boardName}
                query={{ ...boardQuery, refetch: refetchBoardAndRank }}
            />
        </ScreenLayout>
    );
}
