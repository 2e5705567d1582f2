import { useTranslation } from "react-i18next";

import SkeletonForm from "../../components/common/SkeletonForm.jsx";
import TournamentEditor from "../../components/events/TournamentEditor.jsx";
import QueryBoundary from "../../components/layout/QueryBoundary.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import { useSession } from "../../context/session.js";
import { omitUnconfirmedData } from "../../data/core/liveQueries.js";
import { useTournament } from "../../data/tournaments.js";

export default function TournamentEditorScreen({ route }) {
    const { t } = useTranslation();
    const { userId } = useSession();
    const tournamentId = route.params?.tournamentId;
    const query = omitUnconfirmedData(useTournament(tournamentId));

    if (!tournamentId || query.data?.organiserId === userId) {
        return <TournamentEditor key={tournamentId} tournament={query.data} />;
    }
    // To anyone but its organiser, a tournament that has loaded counts as removed.
    return (
        <ScreenLayout header="close" backdrop="tournament" title={t("events.menu.edit")}>
            <QueryBoundary query={{ ...query, data: query.data && null }} skeleton={<SkeletonForm />} />
        </ScreenLayout>
    );
}
