import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { areMatchPropsEqual } from "../areMatchPropsEqual.js";
import MatchCard from "../MatchCard.jsx";
import { CARD_WIDTH } from "./gridLayout.js";

/** A `MatchCard` at its position in the grid. */
function GridCard({ left, top, ...cardProps }) {
    return (
        <View style={[styles.cell, { left, top }]}>
            <MatchCard {...cardProps} />
        </View>
    );
}

export default memo(GridCard, areMatchPropsEqual);

const styles = StyleSheet.create({
    cell: { position: "absolute", width: CARD_WIDTH },
});
