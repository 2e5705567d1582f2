import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import EmptyState from "../common/EmptyState.jsx";
import MenuCard from "../common/MenuCard.jsx";
import SectionHeader from "../common/SectionHeader.jsx";
import SkeletonList from "../common/SkeletonList.jsx";
import MatchRow from "../entities/MatchRow.jsx";
import QueryBoundary from "../layout/QueryBoundary.jsx";

/** The Battle tab's latest matches. `query` is the result of `useRecentMatches`. */
export default function RecentMatches({ query }) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    function renderMatches(matches) {
        if (matches.length === 0) {
            return <EmptyState compact message={t("battle.history.emptyMessage")} />;
        }
        return (
            <MenuCard>
                {matches.map((match) => (
                    <MatchRow key={match.id} match={match} />
                ))}
            </MenuCard>
        );
    }

    return (
        <View>
            <SectionHeader
                title={t("battle.recent")}
                actionLabel={t("common.seeAll")}
                onAction={() => navigation.navigate("MatchHistory")}
            />
            <QueryBoundary compact query={query} skeleton={<SkeletonList />}>
                {renderMatches}
            </QueryBoundary>
        </View>
    );
}
