import { FlashList } from "@shopify/flash-list";
import { MINUTE_MS } from "@spinward/domain";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSession } from "../../context/session.js";
import { useComments } from "../../data/comments.js";
import { getServerTime, useServerTime } from "../../data/core/serverTime.js";
import { colors, spacing } from "../../theme/theme.js";
import AppText from "../common/AppText.jsx";
import ErrorState from "../common/ErrorState.jsx";
import PillButton from "../common/PillButton.jsx";
import SectionHeader from "../common/SectionHeader.jsx";
import SkeletonGroup from "../common/SkeletonGroup.jsx";
import SkeletonRow from "../common/SkeletonRow.jsx";
import { useRefreshControl } from "../layout/useRefreshControl.jsx";
import SafetyMenuSheet from "../moderation/SafetyMenuSheet.jsx";
import CommentRow from "./CommentRow.jsx";
import DeleteCommentSheet from "./DeleteCommentSheet.jsx";

// Anchoring would move the header out of view when the first comments arrive.
const SCROLL_ANCHORING = { disabled: true };

/**
 * The scrolling body of a detail screen: the `header` element, then the live comments, oldest first.
 * Place it directly in a `ScreenLayout` without `scroll`. `onRefresh` reloads what the header shows.
 */
export default function CommentThread({ parentType, parentId, header, onRefresh }) {
    const { t } = useTranslation();
    const { userId } = useSession();
    const now = useServerTime(MINUTE_MS);
    const comments = useComments({ parentType, parentId });
    const refreshControl = useRefreshControl(() => Promise.all([comments.refetch(), onRefresh?.()]));
    const [selectedComment, setSelectedComment] = useState(null);
    const [openedAt] = useState(getServerTime);
    const listRef = useRef(null);
    const sentCommentId = comments.rows.findLast(
        ({ authorId, createdAt }) => authorId === userId && createdAt > openedAt,
    )?.id;

    useEffect(() => {
        if (sentCommentId) {
            listRef.current.scrollToEnd();
        }
    }, [sentCommentId]);

    function renderPlaceholder() {
        if (comments.isPending) {
            return (
                <SkeletonGroup count={2}>
                    <SkeletonRow />
                </SkeletonGroup>
            );
        }
        if (comments.error) {
            return <ErrorState compact error={comments.error} onRetry={comments.refetch} />;
        }
        return <AppText color={colors.onSurfaceVariant}>{t(`board.comments.empty.${parentType}`)}</AppText>;
    }

    function renderSheet() {
        const handleClose = () => setSelectedComment(null);
        return selectedComment.authorId === userId ? (
            <DeleteCommentSheet comment={selectedComment} onClose={handleClose} />
        ) : (
            <SafetyMenuSheet
                visible
                targetType="comment"
                targetId={selectedComment.id}
                parentType={parentType}
                parentId={parentId}
                authorId={selectedComment.authorId}
                onDismiss={handleClose}
            />
        );
    }

    return (
        <View style={styles.list}>
            <FlashList
                ref={listRef}
                data={comments.rows}
                keyExtractor={(comment) => comment.id}
                renderItem={({ item }) => (
                    <CommentRow
                        comment={item}
                        isOwn={item.authorId === userId}
                        now={now}
                        onMenuPress={() => setSelectedComment(item)}
                    />
                )}
                ListHeaderComponent={
                    <View style={styles.header}>
                        {header}
                        <SectionHeader title={t("board.comments.title")} />
                        {comments.hasEarlier && (
                            <PillButton
                                variant="text"
                                icon="chevron-up"
                                label={t("board.comments.showEarlier")}
                                pending={comments.isLoadingEarlier}
                                onPress={comments.loadEarlier}
                            />
                        )}
                    </View>
                }
                ListEmptyComponent={renderPlaceholder()}
                refreshControl={refreshControl}
                maintainVisibleContentPosition={SCROLL_ANCHORING}
                keyboardShouldPersistTaps="handled"
                tabIndex={0}
                contentContainerStyle={styles.content}
            />
            {selectedComment && renderSheet()}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flex: 1, marginHorizontal: -spacing.screen },
    content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
    header: { gap: spacing.gap, paddingBottom: spacing.sm },
});
