import { useTranslation } from "react-i18next";
import AppText from "../../components/common/AppText.jsx";
import EmptyState from "../../components/common/EmptyState.jsx";
import SkeletonList from "../../components/common/SkeletonList.jsx";
import PagedList from "../../components/layout/PagedList.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import BalanceCard from "../../components/me/BalanceCard.jsx";
import TitleRow from "../../components/me/TitleRow.jsx";
import { useSession } from "../../context/session.js";
import { useTitles } from "../../data/players.js";
import { colors } from "../../theme/theme.js";

export default function TitlesScreen() {
    const { t } = useTranslation();
    const { profile } = useSession();
    const titlesQuery = useTitles();
    return (
        <ScreenLayout title={t("me.menu.titles")} updatedAt={titlesQuery.updatedAt}>
            <PagedList
                query={titlesQuery}
                renderItem={({ item }) => <TitleRow title={item} heldLevel={profile.titleLevel} />}
                header={
                    <>
                        <BalanceCard profile={profile} />
                        <AppText color={colors.onSurfaceVariant}>{t("me.titles.intro")}</AppText>
                    </>
                }
                skeleton={<SkeletonList count={5} />}
                empty={
                    <EmptyState
                        compact
                        message={t("me.titles.empty")}
                        actionLabel={t("common.retry")}
                        onAction={titlesQuery.refetch}
                    />
                }
            />
        </ScreenLayout>
    );
}
