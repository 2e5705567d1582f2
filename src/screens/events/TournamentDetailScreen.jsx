import { useTranslation } from "react-i18next";

import RemovedState from "../../components/common/RemovedState.jsx";
import RoundIconButton from "../../components/common/RoundIconButton.jsx";
import ChampionCard from "../../components/events/ChampionCard.jsx";
import OwnEntryTiles from "../../components/events/OwnEntryTiles.jsx";
import TournamentFooter from "../../components/events/TournamentFooter.jsx";
import TournamentHero from "../../components/events/TournamentHero.jsx";
import TournamentInviteSheet from "../../components/events/TournamentInviteSheet.jsx";
import TournamentMenu from "../../components/events/TournamentMenu.jsx";
import TournamentSections from "../../components/events/TournamentSections.jsx";
import TournamentSkeleton from "../../components/events/TournamentSkeleton.jsx";
import QueryBoundary from "../../components/layout/QueryBoundary.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import { useSession } from "../../context/session.js";
import { useBracketList } from "../../data/brackets/brackets.js";
import { useTournament, useTournamentStandings } from "../../data/tournaments.js";

export default function TournamentDetailScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { userId } = useSession();
    const { tournamentId, showsInvite = false } = route.params;
    const tournamentQuery = useTournament(tournamentId);
    const standingsQuery = useTournamentStandings(tournamentId);
    const bracketsQuery = useBracketList(tournamentId);
    const tournament = tournamentQuery.data;
    const ownEntry = standingsQuery.rows.find((entry) => entry.userId === userId);
    // The offline cache holds no invite code.
    const canInvite = tournament?.status === "open" && Boolean(tournament.inviteCode);
    const isFinished = tournament?.status === "finished";
    const handleInviteOpen = () => navigation.setParams({ showsInvite: true });

    function handleRefresh() {
        tournamentQuery.refetch();
        standingsQuery.refetch();
        return bracketsQuery.refetch();
    }

    return (
        <ScreenLayout
            backdrop="tournament"
            title={t("events.detail.title")}
            updatedAt={standingsQuery.updatedAt}
            actions={
                <>
                    {canInvite && (
                        <RoundIconButton
                            icon="share-variant-outline"
                            label={t("events.invite.title")}
                            onPress={handleInviteOpen}
                        />
                    )}
                    {tournament && <TournamentMenu tournament={tournament} />}
                </>
            }
            footer={
                tournament && !isFinished && <TournamentFooter tournament={tournament} ownEntry={ownEntry} />
            }
        >
            <QueryBoundary
                query={{ ...tournamentQuery, refetch: handleRefresh }}
                skeleton={<TournamentSkeleton />}
                removed={
                    <RemovedState
                        title={t("events.detail.closedTitle")}
                        message={t("events.detail.closedMessage")}
                    />
                }
            >
                {() => (
                    <TournamentSections
                        tournament={tournament}
                        standingsQuery={standingsQuery}
                        onRefresh={handleRefresh}
                        onInvite={handleInviteOpen}
                        header={
                            <>
                                <TournamentHero tournament={tournament} />
                                {isFinished && <ChampionCard standings={standingsQuery.rows} />}
                                {ownEntry && <OwnEntryTiles entry={ownEntry} />}
                            </>
                        }
                    />
                )}
            </QueryBoundary>
            {canInvite && (
                <TournamentInviteSheet
                    tournament={tournament}
                    visible={showsInvite}
                    onClose={() => navigation.setParams({ showsInvite: undefined })}
                />
            )}
        </ScreenLayout>
    );
}
