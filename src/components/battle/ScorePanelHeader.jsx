import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import PlayerAvatar from "../entities/PlayerAvatar.jsx";

function ScorePanelHeader({ userId, name, color, isCompact }) {
    return (
        <View style={styles.player}>
            <PlayerAvatar userId={userId} size={isCompact ? 22 : 30} color={color} opensProfile={false} />
            <AppText
                variant={isCompact ? "label" : "title"}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.name}
            >
                {name}
            </AppText>
        </View>
    );
}

export default memo(ScorePanelHeader);

const styles = StyleSheet.create({
    player: { flexDirection: "row", alignItems: "center", gap: spacing.sm, maxWidth: "100%" },
    name: { flexShrink: 1 },
});
