import { StyleSheet } from "react-native";
import { spacing } from "../../theme/theme.js";
import SkeletonGroup from "./SkeletonGroup.jsx";
import SkeletonRow from "./SkeletonRow.jsx";
import SurfaceCard from "./SurfaceCard.jsx";

/** The loading state of a list whose rows are cards with an avatar and a name. */
export default function SkeletonList({ count }) {
    return (
        <SkeletonGroup count={count}>
            <SurfaceCard style={styles.card}>
                <SkeletonRow />
            </SurfaceCard>
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.md },
});
