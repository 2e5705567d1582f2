import { StyleSheet, View } from "react-native";
import { radii, spacing } from "../../theme/theme.js";
import SkeletonBlock from "../common/SkeletonBlock.jsx";
import SkeletonGroup from "../common/SkeletonGroup.jsx";
import SkeletonRowsCard from "../common/SkeletonRowsCard.jsx";

const POSTER_HEIGHT = 170;
const TILE_HEIGHT = 72;
const TILE_COUNT = 3;

/** A placeholder for a tournament's poster, the entrant's tiles and the standings. */
export default function TournamentSkeleton() {
    return (
        <SkeletonGroup count={1}>
            <SkeletonBlock height={POSTER_HEIGHT} radius={radii.card} />
            <View style={styles.tiles}>
                {Array.from({ length: TILE_COUNT }, (_, index) => (
                    <SkeletonBlock key={index} height={TILE_HEIGHT} radius={radii.tile} style={styles.tile} />
                ))}
            </View>
            <SkeletonRowsCard />
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: "row", gap: spacing.gap },
    tile: { flexShrink: 1 },
});
