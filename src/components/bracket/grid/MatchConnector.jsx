import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "../../../theme/theme.js";
import { CARD_WIDTH, COLUMN_GAP } from "./gridLayout.js";

const CORNER_RADIUS = 6;

/**
 * The line from a cell's card to the match that its winner enters. It is made of borders, because Android draws
 * an SVG into a bitmap, and a late round's connector is thousands of points high.
 */
function MatchConnector({ left, lineY, nextLineY, isDecided, thickness = 2 }) {
    const startX = left + CARD_WIDTH;
    const line = [styles.line, isDecided && styles.decided];
    if (nextLineY === lineY) {
        const frame = { left: startX, top: lineY - thickness / 2, width: COLUMN_GAP };
        return <View style={[line, frame, { borderTopWidth: thickness }]} />;
    }

    const size = {
        width: (COLUMN_GAP + thickness) / 2,
        height: (Math.abs(nextLineY - lineY) + thickness) / 2,
    };
    const middleY = (lineY + nextLineY) / 2;
    const [upper, lower] = [{ top: middleY - size.height }, { top: middleY }];
    const [exit, entry] =
        nextLineY > lineY
            ? [
                  { ...upper, borderTopWidth: thickness, borderTopRightRadius: CORNER_RADIUS },
                  { ...lower, borderBottomWidth: thickness, borderBottomLeftRadius: CORNER_RADIUS },
              ]
            : [
                  { ...lower, borderBottomWidth: thickness, borderBottomRightRadius: CORNER_RADIUS },
                  { ...upper, borderTopWidth: thickness, borderTopLeftRadius: CORNER_RADIUS },
              ];
    return (
        <>
            <View style={[line, size, exit, { left: startX, borderRightWidth: thickness }]} />
            <View
                style={[
                    line,
                    size,
                    entry,
                    { left: startX + COLUMN_GAP - size.width, borderLeftWidth: thickness },
                ]}
            />
        </>
    );
}

export default memo(MatchConnector);

const styles = StyleSheet.create({
    line: { position: "absolute", borderColor: colors.outlineVariant, pointerEvents: "none" },
    decided: { borderColor: colors.primary, zIndex: 1 },
});
