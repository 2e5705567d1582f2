import { FINISH_POINTS } from "@spinward/domain";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { durations, finishVisuals, spacing } from "../../theme/theme.js";
import { formatSignedNumber } from "../../utils/formatting.js";
import AppText from "../common/AppText.jsx";

const RISE_DISTANCE = 40;

/** The "+N" of a finish, which rises and fades once. With reduced motion it does not appear. */
export default function RisingPoints({ type }) {
    const progress = useSharedValue(0);
    useEffect(() => {
        progress.set(withTiming(1, { duration: durations.long, easing: Easing.out(Easing.quad) }));
    }, [progress]);
    const motionStyle = useAnimatedStyle(() => ({
        opacity: 1 - progress.get() ** 3,
        transform: [{ translateY: -RISE_DISTANCE * progress.get() }],
    }));
    return (
        <Animated.View aria-hidden style={[styles.points, motionStyle]}>
            <AppText variant="display" color={finishVisuals[type].color} maxFontSizeMultiplier={1}>
                {formatSignedNumber(FINISH_POINTS[type])}
            </AppText>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    points: { position: "absolute", top: "45%", right: spacing.sm, pointerEvents: "none" },
});
