import { useTranslation } from "react-i18next";
import RemovedState from "../../components/common/RemovedState.jsx";
import QueryBoundary from "../../components/layout/QueryBoundary.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import BalanceCard from "../../components/me/BalanceCard.jsx";
import ProfileSummary from "../../components/me/ProfileSummary.jsx";
import FinishBreakdownCard from "../../components/statistics/FinishBreakdownCard.jsx";
import HeadToHeadCard from "../../components/statistics/HeadToHeadCard.jsx";
import StatTileRow from "../../components/statistics/StatTileRow.jsx";
import { useSession } from "../../context/session.js";
import { useProfile } from "../../data/profiles.js";

export default function PlayerProfileScreen({ route }) {
    const { t } = useTranslation();
    const { userId: playerId } = route.params;
    const { userId } = useSession();
    const profileQuery = useProfile(playerId, { staleTime: 0 });
    const isOtherPlayer = playerId !== userId;

    return (
        <ScreenLayout
            title={t("me.profile.title")}

            backdrop="profile"
            updatedAt={profileQuery.updatedAt}
            scroll
            onRefresh={profileQuery.refetch}
        >
            <QueryBoundary
                query={profileQuery}
                removed={<RemovedState title={t("common.deletedPlayer")} message={t("me.profile.deleted")} />}
            >
                {(profile) => (
                    <>
                        <ProfileSummary profile={profile} />

                        <BalanceCard profile={profile} />
                        {isOtherPlayer && <HeadToHeadCard opponent={profile} />}
                        <StatTileRow profile={profile} />
                        <FinishBreakdownCard finishCounts={profile.finishCounts} />
                    </>
                )}
            </QueryBoundary>
        </ScreenLayout>
    );
}
