import { isMatchActive } from "@spinward/domain";
import { useTranslation } from "react-i18next";

import BalanceChangeCard from "../../components/battle/BalanceChangeCard.jsx";
import CurrencyLabel from "../../components/battle/CurrencyLabel.jsx";
import FinishTimeline from "../../components/battle/FinishTimeline.jsx";
import MatchOutcome from "../../components/battle/MatchOutcome.jsx";
import AppText from "../../components/common/AppText.jsx";
import RemovedState from "../../components/common/RemovedState.jsx";
import QueryBoundary from "../../components/layout/QueryBoundary.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import { useServerMatch } from "../../data/matches.js";
import { formatDayAndTime } from "../../utils/formatting.js";

export default function MatchDetailScreen({ route }) {
    const { t } = useTranslation();
    const matchQuery = useServerMatch(route.params.matchId);

    function renderMatch(match) {
        if (!match.hasGuest || isMatchActive(match)) {
            return (
                <RemovedState
                    title={t("battle.detail.noResultTitle")}
                    message={t("battle.detail.noResultMessage")}
                />
            );
        }
        return (
            <>
                <CurrencyLabel tournamentId={match.tournamentId} tournamentName={match.tournamentName} />
                <MatchOutcome match={match} avatarSize={88} />
                <AppText variant="caption" align="center">
                    {`${formatDayAndTime(match.endedAt)} · ${t("battle.firstTo", { points: match.targetPoints })}`}
                </AppText>
                <BalanceChangeCard match={match} />
                <FinishTimeline match={match} showUndone />
            </>
        );
    }

    return (
        <ScreenLayout scroll title={t("battle.detail.title")} backdrop="arena">
            <QueryBoundary query={matchQuery}>{renderMatch}</QueryBoundary>
        </ScreenLayout>
    );
}
