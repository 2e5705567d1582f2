import { useTranslation } from "react-i18next";

import EmptyState from "../../components/common/EmptyState.jsx";
import FloatingActionButton from "../../components/common/FloatingActionButton.jsx";
import PostList from "../../components/community/PostList.jsx";
import ScreenLayout from "../../components/layout/ScreenLayout.jsx";
import { useMyPosts } from "../../data/posts.js";

export default function MyPostsScreen({ navigation }) {
    const { t } = useTranslation();
    const posts = useMyPosts();
    const handleCompose = () => navigation.navigate("PostComposer");

    const emptyState = (
        <EmptyState
            icon="text-box-multiple-outline"
            title={t("community.mine.emptyTitle")}
            message={t("community.mine.emptyMessage")}
            actionLabel={t("community.newPost")}
            actionIcon="pencil"
            onAction={handleCompose}
        />
    );

    return (
        <ScreenLayout
            title={t("community.myPosts")}
            updatedAt={posts.updatedAt}
            floatingAction={
                posts.rows.length > 0 && (
                    <FloatingActionButton
                        icon="pencil"
                        label={t("community.newPost")}
                        onPress={handleCompose}
                    />
                )
            }
        >
            <PostList query={posts} empty={emptyState} />
        </ScreenLayout>
    );
}
