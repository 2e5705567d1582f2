import { useTranslation } from "react-i18next";

import CardSegment from "../../common/CardSegment.jsx";
import EmptyState from "../../common/EmptyState.jsx";
import SectionHeader from "../../common/SectionHeader.jsx";
import BracketList from "./BracketList.jsx";
import ChangeRow from "./ChangeRow.jsx";

/** Every result and correction, newest first. */
export default function ChangeHistory({ changes, playerNames, onShowReady }) {
    const { t } = useTranslation();
    if (changes.length === 0) {
        return (
            <EmptyState
                compact
                icon="history"
                title={t("bracket.history.emptyTitle")}
                message={t("bracket.history.emptyMessage")}
                actionLabel={t("bracket.placements.emptyAction")}
                onAction={onShowReady}
            />
        );
    }
    return (
        <BracketList
            data={[...changes].reverse()}
            keyExtractor={({ result }) => String(result.sequence)}
            ListHeaderComponent={<SectionHeader title={t("bracket.views.history")} />}
            renderItem={({ item, index }) => (
                <CardSegment isFirst={index === 0} isLast={index === changes.length - 1}>
                    <ChangeRow change={item} playerNames={playerNames} />
                </CardSegment>
            )}
        />
    );
}
