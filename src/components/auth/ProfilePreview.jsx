import { normalizeLine } from "@spinward/domain";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useSession } from "../../context/session.js";
import { colors, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import TopAvatar from "../common/TopAvatar.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";

const AVATAR_SIZE = 104;
const COMPACT_AVATAR_SIZE = 56;

/** The user's top, which follows the form's `nickname` field. */
export default function ProfilePreview({ control, caption }) {
    const { userId } = useSession();
    const nickname = useWatch({ control, name: "nickname" });
    const size = useIsCompactScreen() ? COMPACT_AVATAR_SIZE : AVATAR_SIZE;
    return (
        <View style={styles.preview}>
            <TopAvatar spinUp userId={userId} nickname={normalizeLine(nickname)} size={size} />
            <AppText color={colors.onSurfaceVariant} align="center">
                {caption}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    preview: {
        alignItems: "center",
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
});
