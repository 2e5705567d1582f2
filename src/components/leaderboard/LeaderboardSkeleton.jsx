import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../theme/theme.js";
import SkeletonBlock from "../common/SkeletonBlock.jsx";
import SkeletonGroup from "../common/SkeletonGroup.jsx";
import SkeletonRowsCard from "../common/SkeletonRowsCard.jsx";

const BLOCK_HEIGHTS = [72, 100, 56];
const AVATAR_SIZE = 56;

/** A placeholder in the shape of a podium and a card of rows. */
export default function LeaderboardSkeleton() {
    return (
        <SkeletonGroup count={1}>
            <View style={styles.podium}>
                {BLOCK_HEIGHTS.map((height) => (
                    <View key={height} style={styles.step}>
                        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} />
                        <SkeletonBlock width="50%" />
                        <SkeletonBlock height={height} radius={radii.tile} />
                    </View>
                ))}
            </View>
            <SkeletonRowsCard />
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    podium: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm, paddingTop: spacing.xxl },
    step: { flex: 1, alignItems: "center", gap: spacing.md },
});
