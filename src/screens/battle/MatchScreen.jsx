import { useTranslation } from "react-i18next";

import AbandonedStage from "../../components/battle/AbandonedStage.jsx";
import ResultStage from "../../components/battle/ResultStage.jsx";
import ScoringStage from "../../components/battle/ScoringStage.jsx";
import StakingStage from "../../components/battle/StakingStage.jsx";
import WaitingStage from "../../components/battle/WaitingStage.jsx";
import WatchingStage from "../../components/battle/WatchingStage.jsx";
import RemovedState from "../../components/common/RemovedState.jsx";
import QueryBoundary from "../../components/layout/QueryBoundary.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import { useSession } from "../../context/session.js";
import { useMatch } from "../../data/scoring.js";

function getStageComponent(match, userId) {
    if (match.status === "live") {
        return match.hostId === userId ? ScoringStage : WatchingStage;
    }
    return { waiting: WaitingStage, staking: StakingStage, finished: ResultStage, abandoned: AbandonedStage }[
        match.status
    ];
}

/** One match, from its code to its result. The match's status decides the stage. */
export default function MatchScreen({ route }) {
    const { t } = useTranslation();
    const { userId } = useSession();
    const matchQuery = useMatch(route.params.matchId);
    const match = matchQuery.data;

    if (!match?.playerIds.includes(userId)) {
        return (
            <ScreenLayout scroll header="close" title={t("app.tabs.Battle")} backdrop="arena">
                <QueryBoundary query={matchQuery}>{() => <RemovedState />}</QueryBoundary>
            </ScreenLayout>
        );
    }
    const Stage = getStageComponent(match, userId);
    return <Stage key={match.id} match={match} />;
}
