import { getOpponentId } from "@spinward/domain";
import { useTranslation } from "react-i18next";

import EmptyState from "../../components/common/EmptyState.jsx";
import MenuCard from "../../components/common/MenuCard.jsx";
import SkeletonList from "../../components/common/SkeletonList.jsx";
import MatchRow from "../../components/entities/MatchRow.jsx";
import PagedList from "../../components/layout/PagedList.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import { useSession } from "../../context/session.js";
import { useMatchHistory } from "../../data/matches.js";
import { useProfilePrefetch } from "../../data/profiles.js";
import { spacing } from "../../theme/theme.js";

function renderMatch({ item }) {
    return (
        <MenuCard>
            <MatchRow match={item} />
        </MenuCard>
    );
}

export default function MatchHistoryScreen({ navigation }) {
    const { t } = useTranslation();
    const { userId } = useSession();
    const history = useMatchHistory();
    useProfilePrefetch(history.rows.map((match) => getOpponentId(match, userId)));
    return (
        <ScreenLayout title={t("battle.history.title")} updatedAt={history.updatedAt}>
            <PagedList
                query={history}
                renderItem={renderMatch}
                gap={spacing.sm}
                skeleton={<SkeletonList count={6} />}
                empty={
                    <EmptyState
                        title={t("battle.history.emptyTitle")}
                        message={t("battle.history.emptyMessage")}
                        actionLabel={t("battle.history.emptyAction")}
                        actionIcon="sword-cross"
                        onAction={() => navigation.popTo("Tabs", { screen: "Battle" })}
                    />
                }
            />
        </ScreenLayout>
    );
}
