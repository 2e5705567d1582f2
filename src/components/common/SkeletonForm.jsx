import { radii, sizes } from "../../theme/theme.js";
import SkeletonBlock from "./SkeletonBlock.jsx";
import SkeletonGroup from "./SkeletonGroup.jsx";

/** The loading state of a form with single-line and multiline fields. */
export default function SkeletonForm() {
    return (
        <SkeletonGroup count={2}>
            <SkeletonBlock height={sizes.field} radius={radii.field} />
            <SkeletonBlock height={sizes.field * 2} radius={radii.field} />
        </SkeletonGroup>
    );
}
