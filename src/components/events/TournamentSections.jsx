import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../context/session.js";
import { colors } from "../../theme/theme.js";
import BracketListSection from "../bracket/BracketListSection.jsx";
import CardSegment from "../common/CardSegment.jsx";
import ChipRow from "../common/ChipRow.jsx";
import EmptyState from "../common/EmptyState.jsx";
import FilterChip from "../common/FilterChip.jsx";
import SkeletonList from "../common/SkeletonList.jsx";
import PagedList from "../layout/PagedList.jsx";
import EntrantRow from "./EntrantRow.jsx";
import RemoveEntrantSheet from "./RemoveEntrantSheet.jsx";
import StandingRow from "./StandingRow.jsx";
import TournamentAbout from "./TournamentAbout.jsx";

const SECTIONS = ["standings", "about", "entrants", "brackets"];

/** The scrolling body of the detail screen: `header`, the section chips and the chosen section. */
export default function TournamentSections({ tournament, standingsQuery, header, onRefresh, onInvite }) {
    const { t } = useTranslation();
    const { userId } = useSession();
    const [section, setSection] = useState("standings");
    const [entrantIdToRemove, setEntrantIdToRemove] = useState(null);
    const isOrganiser = tournament.organiserId === userId;
    const isOpen = tournament.status === "open";

    // Sections without rows take the list's empty slot, so switching keeps the header and the scroll position.
    const staticContent = {
        about: <TournamentAbout tournament={tournament} />,
        brackets: <BracketListSection tournamentId={tournament.id} canCreate={isOrganiser} />,
    }[section];
    const rows =
        section === "entrants"
            ? [...standingsQuery.rows].sort((first, second) => first.joinedAt - second.joinedAt)
            : standingsQuery.rows;

    function renderRow({ item: entry, index }) {
        const isRemovable = isOrganiser && isOpen && entry.userId !== userId;
        return (
            <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
                {section === "standings" ? (
                    <StandingRow entry={entry} />
                ) : (
                    <EntrantRow
                        entry={entry}
                        isOrganiser={entry.userId === tournament.organiserId}
                        onRemove={isRemovable ? () => setEntrantIdToRemove(entry.userId) : undefined}
                    />
                )}
            </CardSegment>
        );
    }

    return (
        <>
            <PagedList
                query={{
                    ...(staticContent ? { rows: [] } : { ...standingsQuery, rows }),
                    refetch: onRefresh,
                }}
                gap={0}
                renderItem={renderRow}
                header={
                    <>
                        {header}
                        <ChipRow>
                            {SECTIONS.map((name) => (
                                <FilterChip
                                    key={name}
                                    label={t(`events.sections.${name}`)}
                                    selected={name === section}
                                    onPress={() => setSection(name)}
                                />
                            ))}
                        </ChipRow>
                    </>
                }
                skeleton={<SkeletonList count={4} />}
                empty={
                    staticContent ?? (
                        <EmptyState
                            compact
                            icon="account-multiple-plus-outline"
                            color={colors.tertiary}
                            title={t("events.entrants.emptyTitle")}
                            message={isOpen ? t("events.entrants.emptyMessage") : undefined}
                            actionLabel={t("events.invite.show")}
                            onAction={isOpen ? onInvite : undefined}
                        />
                    )
                }
            />
            <RemoveEntrantSheet
                tournamentId={tournament.id}
                entrantId={entrantIdToRemove}
                onClose={() => setEntrantIdToRemove(null)}
            />
        </>
    );
}
