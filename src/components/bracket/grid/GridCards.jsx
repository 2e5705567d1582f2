import { StyleSheet, View } from "react-native";

import MatchCard from "../MatchCard.jsx";
import { CARD_WIDTH, isCardInBounds, isConnectorInBounds } from "./gridLayout.js";
import MatchConnector from "./MatchConnector.jsx";

/** The cards and connectors of the `cells` that lie within `bounds`. */
export default function GridCards({ cells, bounds, highlightedSeed, onSelectMatch }) {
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
                        isDecided={match.winner !== null}
                    />
                ))}
            {cells
                .filter((cell) => isCardInBounds(cell, bounds))
                .map(({ match, left, top }) => (
                    <View key={match.slot} style={[styles.cell, { left, top }]}>
                        <MatchCard match={match} highlightedSeed={highlightedSeed} onSelect={onSelectMatch} />
                    </View>
                ))}
        </>
    );
}

const styles = StyleSheet.create({
    cell: { position: "absolute", width: CARD_WIDTH },
});
