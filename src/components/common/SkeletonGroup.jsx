import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
    cancelAnimation,
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from "react-native-reanimated";
import { durations, spacing } from "../../theme/theme.js";
import SkeletonCard from "./SkeletonCard.jsx";

const DIMMED_OPACITY = 0.6;

/** Repeats a placeholder (by default a `SkeletonCard`) `count` times, fading downward, as one "Loading" element. */
export default function SkeletonGroup({ count = 3, style, children = <SkeletonCard /> }) {
    const { t } = useTranslation();
    const opacity = useSharedValue(1);
    useEffect(() => {
        opacity.set(withRepeat(withTiming(DIMMED_OPACITY, { duration: durations.long }), -1, true));
        return () => cancelAnimation(opacity);
    }, [opacity]);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label={t("common.loading")}
            style={[styles.group, style, pulseStyle]}
        >
            {Array.from({ length: count }, (_, index) => (
                <View key={index} style={[styles.group, { opacity: 1 - index / (count + 1) }]}>
                    {children}
                </View>
            ))}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    group: { gap: spacing.gap },
});
