import { radii } from "../../theme/theme.js";
import SkeletonBlock from "./SkeletonBlock.jsx";
import SkeletonRow from "./SkeletonRow.jsx";
import SurfaceCard from "./SurfaceCard.jsx";

/** A placeholder for a card with an author, a heading and a line of text; `imageHeight` adds a picture. */
export default function SkeletonCard({ imageHeight }) {
    return (
        <SurfaceCard>
            <SkeletonRow />
            <SkeletonBlock width="70%" height={18} />
            {imageHeight && <SkeletonBlock height={imageHeight} radius={radii.tile} />}
            <SkeletonBlock width="86%" />
        </SurfaceCard>
    );
}
