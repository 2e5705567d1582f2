import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useBracketList } from "../../data/brackets/brackets.js";
import { useCoEditedBrackets } from "../../data/brackets/editAccess.js";
import { spacing } from "../../theme/theme.js";
import EmptyState from "../common/EmptyState.jsx";
import ErrorState from "../common/ErrorState.jsx";
import MenuCard from "../common/MenuCard.jsx";
import PillButton from "../common/PillButton.jsx";
import SectionHeader from "../common/SectionHeader.jsx";
import SkeletonList from "../common/SkeletonList.jsx";
import PagedListFooter from "../layout/PagedListFooter.jsx";
import BracketRow from "./BracketRow.jsx";

/** A tournament's brackets or, without `tournamentId`, the user's own. Only an organiser `canCreate` in a tournament. */
export default function BracketListSection({ tournamentId, canCreate = !tournamentId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = useBracketList(tournamentId);
    const allCoEditedBrackets = useCoEditedBrackets();
    const coEditedBrackets = tournamentId ? [] : allCoEditedBrackets;
    const hasRows = query.rows.length + coEditedBrackets.length > 0;
    const isEmpty = !hasRows && !query.isPending && !query.error;
    const handleCreate = canCreate ? () => navigation.navigate("BracketSetup", { tournamentId }) : undefined;

    function renderPlaceholder() {
        if (query.isPending) {
            return <SkeletonList count={2} />;
        }
        if (query.error) {
            return <ErrorState compact error={query.error} onRetry={query.refetch} />;
        }
        return (
            <EmptyState
                compact
                icon="tournament"
                title={t("bracket.list.emptyTitle")}
                message={t(canCreate ? "bracket.list.emptyMine" : "bracket.list.emptyTournament")}
                actionLabel={canCreate ? t("bracket.list.create") : undefined}
                actionIcon="plus"
                onAction={handleCreate}
            />
        );
    }

    return (
        <View style={styles.section}>
            <SectionHeader
                title={t(tournamentId ? "bracket.list.tournament" : "bracket.list.mine")}
                actionLabel={t("bracket.list.create")}
                onAction={isEmpty ? undefined : handleCreate}
            />
            {hasRows ? (
                <MenuCard>
                    {coEditedBrackets.map((bracket) => (
                        <BracketRow key={bracket.shareSlug} bracket={bracket} isCoEdited />
                    ))}
                    {query.rows.map((bracket) => (
                        <BracketRow key={bracket.shareSlug} bracket={bracket} />
                    ))}
                </MenuCard>
            ) : (
                renderPlaceholder()
            )}
            {hasRows && <PagedListFooter query={query} />}
            {query.hasNextPage && !query.isFetchingNextPage && (
                <PillButton variant="text" label={t("bracket.list.showMore")} onPress={query.fetchNextPage} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.sm },
});
