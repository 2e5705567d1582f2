import { useState } from "react";
import { useTranslation } from "react-i18next";

import CommentComposer from "../../components/comments/CommentComposer.jsx";
import CommentThread from "../../components/comments/CommentThread.jsx";
import RemovedState from "../../components/common/RemovedState.jsx";
import RoundIconButton from "../../components/common/RoundIconButton.jsx";
import PostArticle from "../../components/community/PostArticle.jsx";
import PostAuthorMenu from "../../components/community/PostAuthorMenu.jsx";
import PostSkeleton from "../../components/community/PostSkeleton.jsx";
import { showErrorMessage, showFlashMessage } from "../../components/layout/flashMessages.js";
import QueryBoundary from "../../components/layout/QueryBoundary.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import BlockedContentState from "../../components/moderation/BlockedContentState.jsx";
import SafetyMenuSheet from "../../components/moderation/SafetyMenuSheet.jsx";
import { useSession } from "../../context/session.js";
import { useBlockedUserIds } from "../../data/blockedUsers.js";
import { useDeletePost, usePost } from "../../data/posts.js";

export default function PostDetailScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { postId } = route.params;
    const { userId } = useSession();
    const postQuery = usePost(postId);
    const post = postQuery.data;
    const isAuthorBlocked = useBlockedUserIds().has(post?.authorId);
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const deletion = useDeletePost(postId, {
        onSuccess() {
            showFlashMessage({ message: t("community.detail.deleted") });
            if (navigation.isFocused()) {
                navigation.goBack();
            }
        },
        onError: showErrorMessage,
    });

    function renderMenu() {
        const handleClose = () => setIsMenuOpen(false);
        return post.authorId === userId ? (
            <PostAuthorMenu post={post} deletion={deletion} visible={isMenuOpen} onClose={handleClose} />
        ) : (
            <SafetyMenuSheet
                visible={isMenuOpen}
                targetType="post"
                targetId={postId}
                authorId={post.authorId}
                onDismiss={handleClose}
            />
        );
    }

    function renderPost() {
        return isAuthorBlocked ? (
            <BlockedContentState authorId={post.authorId} />
        ) : (
            <CommentThread
                key={postId}
                parentType="post"
                parentId={postId}
                header={<PostArticle post={post} />}
                onRefresh={postQuery.refetch}
            />
        );
    }

    return (
        <ScreenLayout
            title={t("community.detail.title")}
            updatedAt={postQuery.updatedAt}
            actions={
                post && (
                    <RoundIconButton
                        icon="dots-horizontal"
                        label={t("common.moreActions")}
                        onPress={() => setIsMenuOpen(true)}
                    />
                )
            }
            footer={
                post &&
                !post.hidden &&
                !isAuthorBlocked && <CommentComposer parentType="post" parentId={postId} />
            }
        >
            <QueryBoundary
                query={postQuery}
                skeleton={<PostSkeleton count={1} />}
                removed={
                    <RemovedState
                        title={t("community.detail.removedTitle")}
                        message={t("community.detail.removedMessage")}
                    />
                }
            >
                {renderPost}
            </QueryBoundary>
            {post && renderMenu()}
        </ScreenLayout>
    );
}
