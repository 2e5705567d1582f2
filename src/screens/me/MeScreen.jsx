import { useTranslation } from "react-i18next";
import BalancePill from "../../components/common/BalancePill.jsx";
import MenuCard from "../../components/common/MenuCard.jsx";
import MenuRow from "../../components/common/MenuRow.jsx";
import PillButton from "../../components/common/PillButton.jsx";
import RoundIconButton from "../../components/common/RoundIconButton.jsx";
import CoinClaimCard from "../../components/entities/CoinClaimCard.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import BalanceCard from "../../components/me/BalanceCard.jsx";
import ProfileSummary from "../../components/me/ProfileSummary.jsx";
import FinishBreakdownCard from "../../components/statistics/FinishBreakdownCard.jsx";
import StatTileRow from "../../components/statistics/StatTileRow.jsx";
import { useSession } from "../../context/session.js";
import { useOwnRank } from "../../data/leaderboards.js";
import { formatNumber } from "../../utils/formatting.js";

export default function MeScreen({ navigation }) {
    const { t } = useTranslation();
    const { profile, account } = useSession();
    const rankQuery = useOwnRank("points");
    const createOpenHandler = (routeName) => () => navigation.navigate(routeName);

    const headerContent = (
        <ProfileSummary profile={profile}>
            <RoundIconButton
                icon="cog-outline"
                label={t("me.menu.settings")}
                onPress={createOpenHandler("Settings")}
            />
        </ProfileSummary>
    );
    return (
        <ScreenLayout
            header="tab"
            headerContent={headerContent}
            backdrop="profile"
            scroll
            onRefresh={rankQuery.refetch}
        >
            <BalanceCard profile={profile}>
                <BalancePill currency="diamonds" amount={account.redDiamonds} />
                <PillButton compact label={t("me.shop")} onPress={createOpenHandler("Shop")} />
            </BalanceCard>
            <CoinClaimCard />
            <StatTileRow profile={profile} />
            <FinishBreakdownCard finishCounts={profile.finishCounts} />
            <MenuCard>
                <MenuRow
                    icon="podium"
                    label={t("me.menu.leaderboards")}
                    value={rankQuery.data && `#${formatNumber(rankQuery.data)}`}
                    valueVariant="numeral"
                    onPress={createOpenHandler("Leaderboards")}
                />
                <MenuRow
                    icon="history"
                    label={t("me.menu.history")}
                    onPress={createOpenHandler("MatchHistory")}
                />
                <MenuRow
                    icon="account-plus-outline"
                    label={t("me.menu.invite")}
                    value={account.inviteCode}
                    valueVariant="code"
                    onPress={createOpenHandler("InviteFriends")}
                />
            </MenuCard>
            <MenuCard>
                <MenuRow
                    icon="medal-outline"
                    label={t("me.menu.titles")}
                    onPress={createOpenHandler("Titles")}
                />
                <MenuRow
                    icon="post-outline"
                    label={t("me.menu.posts")}
                    onPress={createOpenHandler("MyPosts")}
                />
                <MenuRow
                    icon="help-circle-outline"
                    label={t("me.menu.howToPlay")}
                    onPress={createOpenHandler("HowToPlay")}
                />
            </MenuCard>
        </ScreenLayout>
    );
}
