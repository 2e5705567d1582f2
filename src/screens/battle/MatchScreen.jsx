import { getMatchSide } from "@spinward/domain";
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

const HOST_STAGES = {
    waiting: WaitingStage,
    staking: StakingStage,
    live: ScoringStage,
    finished: ResultStage,
    abandoned: AbandonedStage,
};
const STAGES_BY_SIDE = { host: HOST_STAGES, guest: { ...HOST_STAGES, live: WatchingStage } };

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
    const Stage = STAGES_BY_SIDE[getMatchSide(match, userId)][match.status];
    return <Stage key={match.id} match={match} />;
}
