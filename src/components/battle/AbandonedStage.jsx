import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useHostMatch } from "../../data/matches.js";
import EmptyState from "../common/EmptyState.jsx";
import ScreenLayout from "../layout/ScreenLayout.jsx";
import { showErrorMessage } from "../layout/flashMessages.js";
import CurrencyLabel from "./CurrencyLabel.jsx";
import DiscardedScoresNotice from "./DiscardedScoresNotice.jsx";
import { createOpenMatchAction } from "./createOpenMatchAction.js";
import { useEndMessage } from "./useEndMessage.js";

/** A match that ended without a result, and why. An expired code can be replaced in one tap. */
export default function AbandonedStage({ match }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const endMessage = useEndMessage(match);
    const hostMatch = useHostMatch({
        onSuccess: ({ matchId }) => navigation.dispatch(createOpenMatchAction(matchId)),
        onError: showErrorMessage,
    });

    function handleHostAgain() {
        const { previousMatchId, challengeId, tournamentId } = match;
        hostMatch.mutate(previousMatchId ? { previousMatchId } : { challengeId, tournamentId });
    }

    const action =
        match.endReason === "code-expired"
            ? {
                  title: t("battle.ended.code-expired.title"),
                  actionLabel: t("battle.ended.code-expired.action"),
                  onAction: handleHostAgain,
              }
            : {
                  title: t("battle.ended.title"),
                  actionLabel: t("battle.ended.action"),
                  onAction: () => navigation.popTo("Tabs", { screen: "Battle" }),
              };

    return (
        <ScreenLayout
            scroll
            header="close"
            toolbar={
                <CurrencyLabel tournamentId={match.tournamentId} tournamentName={match.tournamentName} />
            }
        >
            <DiscardedScoresNotice matchId={match.id} />
            <EmptyState
                icon={match.leaverId ? "exit-run" : "timer-sand-complete"}
                message={endMessage}
                actionPending={hostMatch.isPending}
                {...action}
            />
        </ScreenLayout>
    );
}
