import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../theme/theme.js";
import SkeletonBlock from "./SkeletonBlock.jsx";

/** A placeholder for an avatar and a name. */
export default function SkeletonRow({ style }) {
    return (
        <View style={[styles.row, style]}>
            <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} />
            <SkeletonBlock width="40%" />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
