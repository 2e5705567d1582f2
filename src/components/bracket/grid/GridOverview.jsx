import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../../theme/theme.js";
import { CARD_BODY_HEIGHT, CARD_HEADER_HEIGHT, CARD_WIDTH } from "./gridLayout.js";
import MatchConnector from "./MatchConnector.jsx";

const CONNECTOR_THICKNESS = 6;
const COLORS_BY_STATUS = {
    ready: colors.primary,
    finished: colors.primaryContainer,
    pending: colors.outlineVariant,
    bye: colors.hairline,
};

/** The zoomed-out grid: one block for each match, coloured by its status. */
export default function GridOverview({ cells }) {
    return cells.flatMap(({ match, left, top, lineY, nextLineY }) => [
        <View
            key={match.slot}
            style={[
                styles.block,
                { left, top: top + CARD_HEADER_HEIGHT, backgroundColor: COLORS_BY_STATUS[match.status] },
            ]}
        />,
        nextLineY !== null && (
            <MatchConnector
                key={`${match.slot}-connector`}
                left={left}
                lineY={lineY}
                nextLineY={nextLineY}
                thickness={CONNECTOR_THICKNESS}
            />
        ),
    ]);
}

const styles = StyleSheet.create({
    block: { position: "absolute", width: CARD_WIDTH, height: CARD_BODY_HEIGHT, borderRadius: radii.tile },
});
