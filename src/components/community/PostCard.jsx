import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../theme/theme.js";
import CommentCount from "../comments/CommentCount.jsx";
import AppText from "../common/AppText.jsx";
import PressableSurface from "../common/PressableSurface.jsx";
import SurfaceCard from "../common/SurfaceCard.jsx";
import ImageGrid from "../media/ImageGrid.jsx";
import PostHeader from "./PostHeader.jsx";

// More than any phone shows in the excerpt's lines; the rest would only cost text layout time.
const EXCERPT_LENGTH = 300;

function PostCard({ post }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasImages = post.imageUrls.length > 0;
    const excerpt = post.body.split("\n\n")[0].replace(/\s+/g, " ").slice(0, EXCERPT_LENGTH);

    return (
        <SurfaceCard role="article" style={styles.card}>
            <PostHeader post={post} />
            <PressableSurface
                label={t("community.cardLabel", { title: post.title, count: post.commentCount })}
                accessibilityHint={excerpt}
                onPress={() => navigation.navigate("PostDetail", { postId: post.id })}
                style={styles.content}
            >
                <AppText variant="title">{post.title}</AppText>
                {hasImages && <ImageGrid urls={post.imageUrls} />}
                <View style={styles.footer}>
                    <AppText
                        color={colors.onSurfaceVariant}
                        numberOfLines={hasImages ? 2 : 3}
                        style={styles.excerpt}
                    >
                        {excerpt}
                    </AppText>
                    <CommentCount count={post.commentCount} />
                </View>
            </PressableSurface>
        </SurfaceCard>
    );
}

export default memo(PostCard);

const styles = StyleSheet.create({
    card: { gap: spacing.sm, paddingVertical: spacing.md },
    content: { gap: spacing.sm },
    footer: { flexDirection: "row", alignItems: "flex-end", gap: spacing.md },
    excerpt: { flex: 1 },
});
