import PagedList from "../layout/PagedList.jsx";
import PostCard from "./PostCard.jsx";
import PostSkeleton from "./PostSkeleton.jsx";

const MAX_PREVIEW_IMAGE_COUNT = 3;

// The list recycles a row only for a post with the same image layout.
function getRowType(post) {
    return Math.min(post.imageUrls.length, MAX_PREVIEW_IMAGE_COUNT);
}

/** A `PagedList` of post cards, below a floating action. */
export default function PostList(listProps) {
    return (
        <PagedList
            hasFloatingAction
            renderItem={({ item }) => <PostCard post={item} />}
            getItemType={getRowType}
            skeleton={<PostSkeleton count={2} />}
            {...listProps}
        />
    );
}
