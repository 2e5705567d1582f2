import { StyleSheet, View } from "react-native";

import { usePlayerName } from "../../data/profiles.js";
import { spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import PlayerAvatar from "./PlayerAvatar.jsx";

/** A row of avatar, name and `caption`, with `children` at its end. */
export default function PlayerHeader({ userId, caption, avatarSize, opensProfile, style, children }) {
    const name = usePlayerName(userId);
    return (
        <View style={[styles.row, style]}>
            <PlayerAvatar userId={userId} size={avatarSize} opensProfile={opensProfile} />
            <View style={styles.text}>
                <AppText variant="bodyStrong" numberOfLines={1}>
                    {name}
                </AppText>
                {caption ? (
                    <AppText variant="caption" numberOfLines={2}>
                        {caption}
                    </AppText>
                ) : null}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    text: { flex: 1 },
});
