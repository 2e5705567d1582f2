import { buildBracketStructure, createMatchLookup } from "@spinward/domain";
import { useMemo } from "react";

import { useValueAfterPaint } from "../../utils/useValueAfterPaint.js";
import BracketLayout from "./BracketLayout.jsx";
import { MatchLookupContext } from "./grid/matchLookupContext.js";

/** A loaded bracket. An arriving result paints the grid's cards first, and the rest of the screen a frame later. */
export default function BracketViewer({ bracket, results, isDisconnected, updatedAt }) {
    const { playerNames } = bracket;
    const structure = useMemo(() => buildBracketStructure(playerNames.length), [playerNames.length]);
    const getMatch = useMemo(
        () => createMatchLookup(structure, playerNames, results),
        [structure, playerNames, results],
    );
    const layoutProps = useMemo(
        () => ({ bracket, results, isDisconnected, updatedAt }),
        [bracket, results, isDisconnected, updatedAt],
    );
    const paintedLayoutProps = useValueAfterPaint(layoutProps);
    return (
        <MatchLookupContext value={getMatch}>
            <BracketLayout {...paintedLayoutProps} />
        </MatchLookupContext>
    );
}
