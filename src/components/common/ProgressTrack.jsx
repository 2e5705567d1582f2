import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { colors, durations, gradients, radii } from "../../theme/theme.js";
import GradientFill from "./GradientFill.jsx";

/** A bar named `label` that fills from `from` to `progress`, both fractions from 0 to 1. */
export default function ProgressTrack({ progress, from = 0, label, height = 10, style }) {
    const fraction = useSharedValue(from);
    useEffect(() => {
        fraction.set(withTiming(progress, { duration: durations.long }));
    }, [fraction, progress]);
    const fillStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(progress * 100)}
            style={[styles.track, { height }, style]}
        >
            <Animated.View style={[styles.fill, fillStyle]}>
                <GradientFill colors={gradients.progress} direction="horizontal" />
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    track: { borderRadius: radii.pill, backgroundColor: colors.track, overflow: "hidden" },
    fill: { height: "100%", borderRadius: radii.pill, overflow: "hidden" },
});
