import { useCallback, useEffect, useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
    cancelAnimation,
    useAnimatedReaction,
    useSharedValue,
    withDecay,
    withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { durations } from "../../../theme/theme.js";
import { clampTransform, getMountedBounds, getTranslationRanges, zoomTransform } from "./gridTransform.js";

const DRAG_RELEASE_MS = 100;

function recordCurrentTime(sharedTime) {
    "worklet";
    sharedTime.set(Date.now());
}

/**
 * Pans and pinches a grid on the UI thread. React hears only when `mountedBounds` changes.
 *
 * @param {object} frame See gridTransform.js. It must be memoised.
 * @returns {object} The `gesture`, the shared values `x`, `y` and `scale`, `mountedBounds`, `animateTo(transform)`,
 *   and `isDragRelease()`, which tells a press that only ends a drag: a card moves with the pointer, so it can report one.
 */
export function useGridGestures(frame, initialTransform) {
    const x = useSharedValue(initialTransform.x);
    const y = useSharedValue(initialTransform.y);
    const scale = useSharedValue(initialTransform.scale);
    const dragEndTime = useSharedValue(0);
    const [mountedBounds, setMountedBounds] = useState(() => getMountedBounds(initialTransform, frame));

    useAnimatedReaction(
        () => getMountedBounds({ x: x.get(), y: y.get(), scale: scale.get() }, frame),
        (bounds, previousBounds) => {
            if (JSON.stringify(bounds) !== JSON.stringify(previousBounds)) {
                scheduleOnRN(setMountedBounds, bounds);
            }
        },
        [frame],
    );

    // A notice above the grid, or the reset game, changes the frame.
    useEffect(() => {
        const transform = clampTransform({ x: x.get(), y: y.get(), scale: scale.get() }, frame);
        x.set(transform.x);
        y.set(transform.y);
    }, [frame, x, y, scale]);

    const gesture = useMemo(() => {
        const setTransform = (transform) => {
            "worklet";
            x.set(transform.x);
            y.set(transform.y);
            scale.set(transform.scale);
        };
        const pan = Gesture.Pan()
            .averageTouches(true)
            .enableTrackpadTwoFingerGesture(true)
            .onBegin(() => {
                cancelAnimation(x);
                cancelAnimation(y);
                cancelAnimation(scale);
            })
            .onChange(({ changeX, changeY }) => {
                setTransform(
                    clampTransform({ x: x.get() + changeX, y: y.get() + changeY, scale: scale.get() }, frame),
                );
            })
            .onEnd(({ velocityX, velocityY }) => {
                recordCurrentTime(dragEndTime);
                const ranges = getTranslationRanges(frame, scale.get());
                x.set(withDecay({ velocity: velocityX, clamp: ranges.x }));
                y.set(withDecay({ velocity: velocityY, clamp: ranges.y }));
            });
        const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
            const transform = { x: x.get(), y: y.get(), scale: scale.get() };
            setTransform(zoomTransform(transform, scaleChange, { x: focalX, y: focalY }, frame));
        });
        return Gesture.Simultaneous(pan, pinch);
    }, [frame, x, y, scale, dragEndTime]);

    const isDragRelease = useCallback(() => Date.now() - dragEndTime.get() < DRAG_RELEASE_MS, [dragEndTime]);

    function animateTo(transform) {
        const timing = { duration: durations.short };
        x.set(withTiming(transform.x, timing));
        y.set(withTiming(transform.y, timing));
        scale.set(withTiming(transform.scale, timing));
    }

    return { gesture, x, y, scale, mountedBounds, animateTo, isDragRelease };
}
