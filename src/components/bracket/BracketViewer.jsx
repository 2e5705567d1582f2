import { describeBracket } from "@spinward/domain";
import { useMemo } from "react";

import { useValueAfterPaint } from "../../utils/useValueAfterPaint.js";
import BracketLayout from "./BracketLayout.jsx";
import { LatestMatchesContext } from "./grid/latestMatchesContext.js";

/** A loaded bracket. An arriving result paints the grid's cards first, and the rest of the screen a frame later. */
export default function BracketViewer({ bracket, results, isDisconnected, updatedAt }) {
    const state = useMemo(
        () => describeBracket(bracket.playerNames, results),
        [bracket.playerNames, results],
    );
    const matchesBySlot = useMemo(() => new Map(state.matches.map((match) => [match.slot, match])), [state]);
    const layoutProps = useMemo(
        () => ({ bracket, results, state, isDisconnected, updatedAt }),
        [bracket, results, state, isDisconnected, updatedAt],
    );
    const paintedLayoutProps = useValueAfterPaint(layoutProps);
    return (
        <LatestMatchesContext value={matchesBySlot}>
            <BracketLayout {...paintedLayoutProps} />
        </LatestMatchesContext>
    );
}
