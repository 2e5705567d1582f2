import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../theme/theme.js";
import GridViewport from "./GridViewport.jsx";

/**
 * One section's `rounds` as a tree that pans and pinches, and mounts only the cards near the viewport.
 * It opens at `focusedSlot`, or else at the first ready match. `ref.toggleFit()` shows all of it, and zooms back in.
 */
export default function BracketGrid(viewportProps) {
    const [size, setSize] = useState(null);

    function handleGridLayout({ nativeEvent: { layout } }) {
        // A screen that another one covers can measure as empty.
        if (layout.width > 0 && layout.height > 0) {
            setSize(layout);
        }
    }

    return (
        <View testID="bracket-grid" onLayout={handleGridLayout} style={styles.grid}>
            {size && <GridViewport size={size} {...viewportProps} />}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flex: 1, marginHorizontal: -spacing.screen, overflow: "hidden" },
});
