import EditPostComposer from "../../components/community/EditPostComposer.jsx";
import NewPostComposer from "../../components/community/NewPostComposer.jsx";

export default function PostComposerScreen({ route }) {
    const { postId, category, city } = route.params ?? {};
    return postId ? (
        <EditPostComposer key={postId} postId={postId} />
    ) : (
        <NewPostComposer feedFilters={{ category, city }} />
    );
}
