import SkeletonRow from "./SkeletonRow.jsx";
import SurfaceCard from "./SurfaceCard.jsx";

/** A placeholder for one card of ranked players. Render it in a `SkeletonGroup`. */
export default function SkeletonRowsCard() {
    return (
        <SurfaceCard>
            <SkeletonRow />
            <SkeletonRow />
            <SkeletonRow />
        </SurfaceCard>
    );
}
