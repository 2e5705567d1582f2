import { StyleSheet, View } from "react-native";

import { spacing } from "../../../theme/theme.js";
import MatchCard from "../MatchCard.jsx";
import BracketList from "./BracketList.jsx";

/** Matches one under another, starting at `focusedSlot`. It reaches every match without a pan or a pinch. */
export default function MatchList({ matches, focusedSlot, highlightedSeed, onSelectMatch }) {
    const focusedIndex = matches.findIndex(({ slot }) => slot === focusedSlot);
    return (
        <BracketList
            data={matches}
            keyExtractor={({ slot }) => slot}
            initialScrollIndex={focusedIndex > 0 ? focusedIndex : undefined}
            renderItem={({ item }) => (
                <View style={styles.row}>
                    <MatchCard
                        isListed
                        match={item}
                        highlightedSeed={highlightedSeed}
                        onSelect={onSelectMatch}
                    />
                </View>
            )}
        />
    );
}

const styles = StyleSheet.create({
    row: { paddingBottom: spacing.gap },
});
