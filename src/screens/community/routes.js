import MyPostsScreen from "./MyPostsScreen.jsx";
import PostComposerScreen from "./PostComposerScreen.jsx";
import PostDetailScreen from "./PostDetailScreen.jsx";

export const COMMUNITY_ROUTES = [
    {
        name: "PostComposer",
        component: PostComposerScreen,
        path: "compose/:postId?",
        options: { animation: "slide_from_bottom" },
    },
    { name: "PostDetail", component: PostDetailScreen, path: "post/:postId" },
    { name: "MyPosts", component: MyPostsScreen, path: "my-posts" },
];
