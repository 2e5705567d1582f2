import { MINUTE_MS } from "@spinward/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServerTime } from "../../data/core/serverTime.js";
import { colors, spacing } from "../../theme/theme.js";
import { formatRelativeTime } from "../../utils/formatting.js";
import StatusBadge from "../common/StatusBadge.jsx";
import PlayerHeader from "../entities/PlayerHeader.jsx";
import { useIsCompactScreen } from "../layout/useIsCompactScreen.js";
import { CATEGORY_VISUALS } from "./categoryVisuals.js";

/** A post's author, city, age, category and states. */
export default function PostHeader({ post }) {
    const { t } = useTranslation();
    const now = useServerTime(MINUTE_MS);
    const isCompact = useIsCompactScreen();
    const caption = t("community.byline", {
        city: t(`cities.${post.city}`),
        time: formatRelativeTime(post.createdAt, now),
    });
    const categoryBadge = (
        <StatusBadge
            label={t(`community.categories.${post.category}`)}
            {...CATEGORY_VISUALS[post.category]}
        />
    );

    return (
        <View style={styles.header}>
            <PlayerHeader userId={post.authorId} caption={caption}>
                {!isCompact && categoryBadge}
            </PlayerHeader>
            {(isCompact || post.sold || post.hidden) && (
                <View style={styles.badges}>
                    {isCompact && categoryBadge}
                    {post.sold && (
                        <StatusBadge icon="check" label={t("community.sold")} color={colors.silver} />
                    )}
                    {post.hidden && (
                        <StatusBadge
                            icon="eye-off-outline"
                            label={t("community.hidden")}
                            color={colors.error}
                        />
                    )}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.sm },
    badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
