import { useContext } from "react";

import GridCard from "./GridCard.jsx";
import { isCardInBounds, isConnectorInBounds } from "./gridLayout.js";
import { MatchLookupContext } from "./matchLookupContext.js";
import MatchConnector from "./MatchConnector.jsx";

/** The cards and connectors of the `cells` that lie within `bounds`. */
export default function GridCards({ cells, bounds, highlightedSeed, onSelectMatch }) {
    const getLatestMatch = useContext(MatchLookupContext);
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
                        isDecided={Boolean(getLatestMatch(match.slot)?.winner)}
                    />
                ))}
            {cells
                .filter((cell) => isCardInBounds(cell, bounds))
                .map(({ match, left, top }) => (
                    <GridCard
                        key={match.slot}
                        match={{ ...match, ...getLatestMatch(match.slot) }}
                        left={left}
                        top={top}
                        highlightedSeed={highlightedSeed}
                        onSelect={onSelectMatch}
                    />
                ))}
        </>
    );
}
