import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { durations } from "../../theme/theme.js";
import { clampOffset, getSwipeTargetIndex, scaleOffset } from "./viewerGeometry.js";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 12;
const DISMISS_DISTANCE = 120;
const TIMING = { duration: durations.short };

/**
 * The gestures of the image viewer. Pinch and double tap zoom. A drag pans a zoomed image; otherwise it turns
 * the page when horizontal and dismisses when vertical. `imageSize` is the current image's size at scale 1.
 */
export function useViewerGestures({ index, pageCount, viewport, imageSize, onIndexChange, onDismiss }) {
    const pagerX = useSharedValue(-index * viewport.width);
    const scale = useSharedValue(1);
    const offsetX = useSharedValue(0);
    const offsetY = useSharedValue(0);
    const dragMode = useSharedValue("pan");

    useEffect(() => {
        pagerX.set(withTiming(-index * viewport.width, TIMING));
        scale.set(1);
        offsetX.set(0);
        offsetY.set(0);
    }, [index, viewport.width, pagerX, scale, offsetX, offsetY]);

    function setTransform(nextScale, nextX, nextY, isAnimated) {
        "worklet";
        const getValue = (value) => (isAnimated ? withTiming(value, TIMING) : value);
        scale.set(getValue(nextScale));
        offsetX.set(getValue(clampOffset(nextX, imageSize.width * nextScale, viewport.width)));
        offsetY.set(getValue(clampOffset(nextY, imageSize.height * nextScale, viewport.height)));
    }

    function zoomAround(focalX, focalY, nextScale, isAnimated) {
        "worklet";
        const scaleChange = nextScale / scale.get();
        const nextX = scaleOffset(offsetX.get(), focalX - viewport.width / 2, scaleChange);
        const nextY = scaleOffset(offsetY.get(), focalY - viewport.height / 2, scaleChange);
        setTransform(nextScale, nextX, nextY, isAnimated);
    }

    const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
        zoomAround(focalX, focalY, clamp(scale.get() * scaleChange, 1, MAX_SCALE), false);
    });

    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(MAX_TAP_DISTANCE)
        .onStart(({ x, y }) => zoomAround(x, y, scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, true));

    const drag = Gesture.Pan()
        .averageTouches(true)
        .onStart(({ numberOfPointers, velocityX, velocityY }) => {
            const swipeMode = Math.abs(velocityX) >= Math.abs(velocityY) ? "page" : "dismiss";
            dragMode.set(scale.get() > 1 || numberOfPointers > 1 ? "pan" : swipeMode);
        })
        .onChange(({ changeX, changeY, translationX, translationY }) => {
            if (dragMode.get() === "pan") {
                setTransform(scale.get(), offsetX.get() + changeX, offsetY.get() + changeY, false);
            } else if (dragMode.get() === "page") {
                pagerX.set(translationX - index * viewport.width);
            } else {
                offsetY.set(translationY);
            }
        })
        .onEnd(({ translationX, translationY, velocityX }) => {
            if (dragMode.get() === "page") {
                const swipe = { index, pageCount, pageWidth: viewport.width, translationX, velocityX };
                const targetIndex = getSwipeTargetIndex(swipe);
                pagerX.set(withTiming(-targetIndex * viewport.width, TIMING));
                scheduleOnRN(onIndexChange, targetIndex);
            } else if (dragMode.get() === "dismiss") {
                offsetY.set(withTiming(0, TIMING));
                if (Math.abs(translationY) > DISMISS_DISTANCE) {
                    scheduleOnRN(onDismiss);
                }
            }
        });

    return {
        gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
        pagerStyle: useAnimatedStyle(() => ({ transform: [{ translateX: pagerX.get() }] })),
        zoomStyle: useAnimatedStyle(() => ({
            transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
        })),
    };
}
