import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "../common/EmptyState.jsx";
import BracketGrid from "./grid/BracketGrid.jsx";
import { getSectionRounds } from "./grid/gridLayout.js";
import ChangeHistory from "./lists/ChangeHistory.jsx";
import MatchList from "./lists/MatchList.jsx";
import PlacementList from "./lists/PlacementList.jsx";

/** The body of the bracket screen for `view`: "ready", a section, "placements" or "history". */
export default function BracketContent({
    bracket,
    state,
    view,
    isListMode,
    gridRef,
    onChangeView,
    ...matchProps
}) {
    const { t } = useTranslation();
    const rounds = useMemo(() => getSectionRounds(state.rounds, view), [state, view]);
    const handleShowReady = () => onChangeView("ready");

    if (view === "placements") {
        return <PlacementList bracket={bracket} state={state} onShowReady={handleShowReady} />;
    }
    if (view === "history") {
        return (
            <ChangeHistory
                changes={state.changes}
                playerNames={bracket.playerNames}
                onShowReady={handleShowReady}
            />
        );
    }
    if (view === "ready") {
        return state.readyMatches.length > 0 ? (
            <MatchList matches={state.readyMatches} {...matchProps} />
        ) : (
            <EmptyState
                compact
                icon="trophy"
                title={t("bracket.ready.emptyTitle")}
                message={t("bracket.ready.emptyMessage")}
                actionLabel={t("bracket.ready.emptyAction")}
                onAction={() => onChangeView("placements")}
            />
        );
    }
    if (isListMode) {
        const matches = rounds.flatMap((round) => round.matches).filter(({ status }) => status !== "bye");
        return <MatchList matches={matches} {...matchProps} />;
    }
    return <BracketGrid ref={gridRef} rounds={rounds} {...matchProps} />;
}
