import SkeletonCard from "../common/SkeletonCard.jsx";
import SkeletonGroup from "../common/SkeletonGroup.jsx";

const IMAGE_HEIGHT = 160;

export default function PostSkeleton({ count }) {
    return (
        <SkeletonGroup count={count}>
            <SkeletonCard imageHeight={IMAGE_HEIGHT} />
        </SkeletonGroup>
    );
}
