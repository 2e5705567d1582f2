import { useState } from "react";
import { useTranslation } from "react-i18next";
import NoticeStrip from "../../components/common/NoticeStrip.jsx";
import RemovedState from "../../components/common/RemovedState.jsx";
import RoundIconButton from "../../components/common/RoundIconButton.jsx";
import QueryBoundary from "../../components/layout/QueryBoundary.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import BalanceCard from "../../components/me/BalanceCard.jsx";
import ProfileSummary from "../../components/me/ProfileSummary.jsx";
import SafetyMenuSheet from "../../components/moderation/SafetyMenuSheet.jsx";
import FinishBreakdownCard from "../../components/statistics/FinishBreakdownCard.jsx";
import HeadToHeadCard from "../../components/statistics/HeadToHeadCard.jsx";
import StatTileRow from "../../components/statistics/StatTileRow.jsx";
import { useSession } from "../../context/session.js";
import { useBlockedUserIds } from "../../data/blockedUsers.js";
import { useProfile } from "../../data/profiles.js";

export default function PlayerProfileScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { userId: playerId } = route.params;
    const { userId } = useSession();
    const profileQuery = useProfile(playerId, { staleTime: 0 });
    const isBlocked = useBlockedUserIds().has(playerId);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const isOtherPlayer = playerId !== userId;

    const menuButton = isOtherPlayer && profileQuery.data && (
        <RoundIconButton
            icon="dots-horizontal"
            label={t("common.moreActions")}
            onPress={() => setIsMenuOpen(true)}
        />
    );
    return (
        <ScreenLayout
            title={t("me.profile.title")}
            actions={menuButton}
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
                        {isBlocked && (
                            <NoticeStrip
                                icon="account-cancel-outline"
                                message={t("me.profile.blocked")}
                                actionLabel={t("me.profile.manageBlocked")}
                                onAction={() => navigation.navigate("BlockedPlayers")}
                            />
                        )}
                        <BalanceCard profile={profile} />
                        {isOtherPlayer && <HeadToHeadCard opponent={profile} />}
                        <StatTileRow profile={profile} />
                        <FinishBreakdownCard finishCounts={profile.finishCounts} />
                    </>
                )}
            </QueryBoundary>
            <SafetyMenuSheet
                visible={isMenuOpen}
                onDismiss={() => setIsMenuOpen(false)}
                targetType="user"
                targetId={playerId}
                authorId={playerId}
            />
        </ScreenLayout>
    );
}
