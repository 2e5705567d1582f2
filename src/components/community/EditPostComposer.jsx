import { useTranslation } from "react-i18next";

import { useSession } from "../../context/session.js";
import { omitUnconfirmedData } from "../../data/core/liveQueries.js";
import { usePost } from "../../data/posts.js";
import RemovedState from "../common/RemovedState.jsx";
import SkeletonForm from "../common/SkeletonForm.jsx";
import QueryBoundary from "../layout/QueryBoundary.jsx";
import ScreenLayout from "../layout/ScreenLayout.jsx";
import EditPostForm from "./EditPostForm.jsx";

/** Loads a post, then shows its form. A link to another player's post ends in the removed state. */
export default function EditPostComposer({ postId }) {
    const { t } = useTranslation();
    const { userId } = useSession();
    const postQuery = omitUnconfirmedData(usePost(postId));
    if (postQuery.data?.authorId === userId) {
        return <EditPostForm post={postQuery.data} />;
    }
    return (
        <ScreenLayout scroll header="close" title={t("community.detail.edit")}>
            <QueryBoundary query={postQuery} skeleton={<SkeletonForm />}>
                {() => <RemovedState />}
            </QueryBoundary>
        </ScreenLayout>
    );
}
