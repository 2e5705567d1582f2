import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme.js";
import PodiumStep from "./PodiumStep.jsx";

const ROW_INDEX_BY_COLUMN = [1, 0, 2];

export const PODIUM_SIZE = ROW_INDEX_BY_COLUMN.length;

/** The first three of a leaderboard's `rows`, with the first in the middle. `onSelect` receives a user ID. */
export default function Podium({ rows, onSelect }) {
    return (
        <View style={styles.podium}>
            {ROW_INDEX_BY_COLUMN.map((rowIndex) => (
                <View key={rowIndex} style={styles.column}>
                    {rows[rowIndex] && (
                        <PodiumStep row={rows[rowIndex]} onPress={() => onSelect(rows[rowIndex].id)} />
                    )}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    podium: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
    column: { flex: 1 },
});
