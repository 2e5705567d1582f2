import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";

import { spacing } from "../../../theme/theme.js";

// New rows arrive at the top, and scroll anchoring would hide them above the viewport.
const SCROLL_ANCHORING = { disabled: true };

/** A virtualised list of rows that are all in memory. Its props go to `FlashList`. */
export default function BracketList(listProps) {
    return (
        <FlashList
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            tabIndex={0}
            contentContainerStyle={styles.content}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: spacing.lg },
});
