import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import BracketListSection from "../../components/bracket/BracketListSection.jsx";
import BalancePill from "../../components/common/BalancePill.jsx";
import EmptyState from "../../components/common/EmptyState.jsx";
import SectionHeader from "../../components/common/SectionHeader.jsx";
import UnderlineTabs from "../../components/common/UnderlineTabs.jsx";
import EventsActions from "../../components/events/EventsActions.jsx";
import TournamentCard from "../../components/events/TournamentCard.jsx";
import PagedList from "../../components/layout/PagedList.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import { useSession } from "../../context/session.js";
import { useBracketList } from "../../data/brackets/brackets.js";
import { useMyTournaments } from "../../data/tournaments.js";
import { colors, spacing } from "../../theme/theme.js";

const TABS = ["tournaments", "brackets"];

export default function EventsScreen({ navigation }) {
    const { t } = useTranslation();
    const { account } = useSession();
    const [tab, setTab] = useState("tournaments");
    const tournamentsQuery = useMyTournaments();
    const bracketsQuery = useBracketList();
    const showsBrackets = tab === "brackets";

    function renderTournament({ item: tournament, index }) {
        const startsGroup = tournamentsQuery.rows[index - 1]?.group !== tournament.group;
        return (
            <View style={styles.row}>
                {startsGroup && <SectionHeader title={t(`events.groups.${tournament.group}`)} />}
                <TournamentCard tournament={tournament} />
            </View>
        );
    }

    return (
        <ScreenLayout
            header="tab"
            backdrop="tournament"
            title={t("app.tabs.Events")}
            actions={
                <BalancePill
                    currency="diamonds"
                    amount={account.redDiamonds}
                    onPress={() => navigation.navigate("Shop")}
                />
            }
            toolbar={
                <UnderlineTabs
                    tabs={TABS.map((value) => ({ value, label: t(`events.tabs.${value}`) }))}
                    value={tab}
                    onChange={setTab}
                />
            }
            updatedAt={(showsBrackets ? bracketsQuery : tournamentsQuery).updatedAt}
            scroll={showsBrackets}
            onRefresh={bracketsQuery.refetch}
        >
            {showsBrackets ? (
                <BracketListSection />
            ) : (
                <PagedList
                    query={tournamentsQuery}
                    header={<EventsActions />}
                    renderItem={renderTournament}
                    empty={
                        <EmptyState
                            color={colors.tertiary}
                            title={t("events.empty.title")}
                            message={t("events.empty.message")}
                        />
                    }
                />
            )}
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    row: { gap: spacing.sm },
});
