import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../theme/theme.js";

/** A placeholder for a line of text or, with equal `width` and `height`, for an avatar. */
export default function SkeletonBlock({ width = "100%", height = 14, radius = radii.pill, style }) {
    return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

const styles = StyleSheet.create({
    block: { backgroundColor: colors.hairline },
});
