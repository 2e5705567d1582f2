import { useEffect } from "react";
import Animated, {
    cancelAnimation,
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from "react-native-reanimated";

const LOOP_DURATION_MS = 1400;
const SPIN_UP_DURATION_MS = 1800;
const SPIN_UP_TURN_COUNT = 3;

/** Rotates its children: three decelerating turns, or without end with `loop`. Reduced motion disables both. */
export default function SpinMotion({ loop = false, style, children }) {
    const turnCount = useSharedValue(0);
    useEffect(() => {
        turnCount.set(
            loop
                ? withRepeat(withTiming(1, { duration: LOOP_DURATION_MS, easing: Easing.linear }), -1)
                : withTiming(SPIN_UP_TURN_COUNT, {
                      duration: SPIN_UP_DURATION_MS,
                      easing: Easing.out(Easing.cubic),
                  }),
        );
        return () => cancelAnimation(turnCount);
    }, [loop, turnCount]);
    const rotationStyle = useAnimatedStyle(() => ({
        transform: [{ rotate: `${turnCount.get() * 360}deg` }],
    }));

    return <Animated.View style={[style, rotationStyle]}>{children}</Animated.View>;
}
