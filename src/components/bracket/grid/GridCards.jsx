import { useContext } from "react";

import GridCard from "./GridCard.jsx";
import { isCardInBounds, isConnectorInBounds } from "./gridLayout.js";
import { LatestMatchesContext } from "./latestMatchesContext.js";
import MatchConnector from "./MatchConnector.jsx";

/** The cards and connectors of the `cells` that lie within `bounds`. */
export default function GridCards({ cells, bounds, highlightedSeed, onSelectMatch }) {
    const matchesBySlot = useContext(LatestMatchesContext);
    // A removed match keeps its cell until the layout follows.
    const getLatestMatch = (match) => matchesBySlot.get(match.slot) ?? match;
    return (
        <>
            {cells
                .filter((cell) => isConnectorInBounds(cell, bounds))
                .map(({ match, left, lineY, nextLineY }) => (
                    <MatchConnector
                        key={match.slot}
                        left={left}
                        lineY={lineY}
                        nextLineY={nextLineY}
                        isDecided={getLatestMatch(match).winner !== null}
                    />
                ))}
            {cells
                .filter((cell) => isCardInBounds(cell, bounds))
                .map(({ match, left, top }) => (
                    <GridCard
                        key={match.slot}
                        match={getLatestMatch(match)}
                        left={left}
                        top={top}
                        highlightedSeed={highlightedSeed}
                        onSelect={onSelectMatch}
                    />
                ))}
        </>
    );
}
