import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePlayerName } from "../../data/profiles.js";
import { applyOpacity } from "../../theme/colorMath.js";
import { colors, radii, spacing } from "../../theme/theme.js";
import { formatRelativeTime } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";
import RoundIconButton from "../common/RoundIconButton.jsx";
import PlayerAvatar from "../entities/PlayerAvatar.jsx";

const AVATAR_SIZE = 36;

export default function CommentRow({ comment, isOwn, now, onMenuPress }) {
    const { t } = useTranslation();
    const name = usePlayerName(comment.authorId);

    return (
        <View style={styles.row}>
            <PlayerAvatar userId={comment.authorId} size={AVATAR_SIZE} />
            <View style={[styles.bubble, isOwn && styles.ownBubble]}>
                <View style={styles.content}>
                    <View style={styles.heading}>
                        <AppText variant="label" numberOfLines={1} style={styles.name}>
                            {name}
                        </AppText>
                        <AppText variant="caption" style={styles.time}>
                            {formatRelativeTime(comment.createdAt, now)}
                        </AppText>
                    </View>
                    <AppText selectable>{comment.text}</AppText>
                </View>
                <RoundIconButton
                    variant="plain"
                    icon={isOwn ? "delete-outline" : "dots-horizontal"}
                    color={colors.outline}
                    label={isOwn ? t("board.comments.delete") : t("board.comments.menu", { name })}
                    onPress={onMenuPress}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm, paddingBottom: spacing.sm },
    bubble: {
        flex: 1,
        flexDirection: "row",
        borderRadius: radii.field,
        borderWidth: 1,
        borderColor: colors.hairline,
        backgroundColor: colors.control,
    },
    ownBubble: { backgroundColor: applyOpacity(colors.primary, 0.12) },
    content: { flex: 1, gap: spacing.xxs, paddingLeft: spacing.md, paddingVertical: spacing.sm },
    heading: { flexDirection: "row", alignItems: "center", columnGap: spacing.sm },
    time: { flexShrink: 0 },
    name: { flexShrink: 1 },
});
