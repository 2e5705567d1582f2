import { usePlayableTournaments } from "../../data/tournaments.js";
import { useTranslation } from "react-i18next";

import CurrencySelector from "../../components/battle/CurrencySelector.jsx";
import DiscardedScoresNotice from "../../components/battle/DiscardedScoresNotice.jsx";
import FinishLegend from "../../components/battle/FinishLegend.jsx";
import InvitationCard from "../../components/battle/InvitationCard.jsx";
import ModeTile from "../../components/battle/ModeTile.jsx";
import RecentMatches from "../../components/battle/RecentMatches.jsx";
import ResumeCard from "../../components/battle/ResumeCard.jsx";
import { getMatchCurrency } from "../../components/battle/matchVisuals.js";
import { useOpenInvitations } from "../../components/battle/useOpenInvitations.js";
import { useStakeBalance } from "../../components/battle/useStakeBalance.js";
import BalancePill from "../../components/common/BalancePill.jsx";
import PillButton from "../../components/common/PillButton.jsx";
import CoinClaimCard from "../../components/entities/CoinClaimCard.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import { showErrorMessage } from "../../components/layout/flashMessages.js";
import { useSession } from "../../context/session.js";
import { useHostMatch, useRecentMatches } from "../../data/matches.js";
import { colors } from "../../theme/theme.js";

export default function BattleScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { account } = useSession();
    const recentMatches = useRecentMatches();
    const invitations = useOpenInvitations();
    const { data: tournaments } = usePlayableTournaments();
    const requestedId = route.params?.tournamentId ?? null;
    // A tournament that has finished, or that the user has left, falls back to star coins.
    const tournamentId =
        !tournaments || tournaments.some(({ id }) => id === requestedId) ? requestedId : null;
    const balance = useStakeBalance(tournamentId);

    function handleOpenMatch({ matchId }) {
        navigation.navigate("Match", { matchId });
    }

    const hostMatch = useHostMatch({ onSuccess: handleOpenMatch, onError: showErrorMessage });

    return (
        <ScreenLayout
            scroll
            header="tab"
            title={t("app.tabs.Battle")}
            actions={<BalancePill currency={getMatchCurrency({ tournamentId })} amount={balance} />}
            toolbar={
                <CurrencySelector
                    tournaments={tournaments ?? []}
                    tournamentId={tournamentId}
                    onChange={(selectedId) => navigation.setParams({ tournamentId: selectedId ?? undefined })}
                />
            }
            updatedAt={recentMatches.updatedAt}
            onRefresh={recentMatches.refetch}
        >
            <DiscardedScoresNotice />
            {account.activeMatchId && <ResumeCard matchId={account.activeMatchId} />}
            {invitations.map((match) => (
                <InvitationCard key={match.id} match={match} onJoined={handleOpenMatch} />
            ))}
            {!tournamentId && <CoinClaimCard />}
            <ModeTile
                title={t("battle.host.title")}
                description={t("battle.host.description")}
                icon="qrcode"
                color={colors.primary}
                pending={hostMatch.isPending}
                onPress={() => hostMatch.mutate({ tournamentId })}
            />
            <ModeTile
                title={t("battle.join.title")}
                description={t("battle.join.description")}
                icon="line-scan"
                color={colors.tertiary}
                onPress={() => navigation.navigate("JoinMatch")}
            />
            <FinishLegend />
            <RecentMatches query={recentMatches} />
            <PillButton
                variant="text"
                icon="help-circle-outline"
                label={t("battle.howToPlay")}
                onPress={() => navigation.navigate("HowToPlay")}
            />
        </ScreenLayout>
    );
}
