import { useCallback, useImperativeHandle, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import GridCards from "./GridCards.jsx";
import { findNearestCell, GRID_MARGIN, layOutGrid } from "./gridLayout.js";
import GridOverview from "./GridOverview.jsx";
import { clampToRange, clampTransform, getFitScale } from "./gridTransform.js";
import RoundNames from "./RoundNames.jsx";
import { useGridGestures } from "./useGridGestures.js";

const HEADER_HEIGHT = 28;
// A card has a fixed size, so a large system font zooms the whole grid instead.
const READING_SCALE_RANGE = [1, 1.6];

function findFocusedCell(cells, focusedSlot) {
    return (
        cells.find(({ match }) => match.slot === focusedSlot) ??
        cells.find(({ match }) => match.status === "ready") ??
        cells[0]
    );
}

/** Puts a cell's column at the left edge and its card in the vertical middle. */
function getCellTransform({ left, lineY }, scale, frame) {
    return clampTransform(
        { x: (GRID_MARGIN - left) * scale, y: frame.viewportHeight / 2 - lineY * scale, scale },
        frame,
    );
}

/** The movable content of `BracketGrid`, in a viewport of known `size`. */
export default function GridViewport({ ref, size, rounds, focusedSlot, highlightedSeed, onSelectMatch }) {
    const { t } = useTranslation();
    const readingScale = clampToRange(useWindowDimensions().fontScale, READING_SCALE_RANGE);
    const { width, height, cells } = useMemo(() => layOutGrid(rounds), [rounds]);
    const frame = useMemo(
        () => ({
            viewportWidth: size.width,
            viewportHeight: size.height - HEADER_HEIGHT,
            contentWidth: width,
            contentHeight: height,
        }),
        [size.width, size.height, width, height],
    );
    const focusedTransform = getCellTransform(findFocusedCell(cells, focusedSlot), readingScale, frame);
    const { gesture, x, y, scale, mountedBounds, animateTo, isDragRelease } = useGridGestures(
        frame,
        focusedTransform,
    );
    const touchedCellRef = useRef(null);

    useImperativeHandle(ref, () => ({
        toggleFit() {
            const fitScale = getFitScale(frame);
            const fittedTransform = clampTransform({ x: 0, y: 0, scale: fitScale }, frame);
            animateTo(scale.get() > fitScale ? fittedTransform : focusedTransform);
        },
    }));

    function handleOverviewTouch({ nativeEvent: { locationX, locationY } }) {
        const point = { x: (locationX - x.get()) / scale.get(), y: (locationY - y.get()) / scale.get() };
        touchedCellRef.current = findNearestCell(cells, point);
    }

    function handleOverviewPress() {
        const cell = touchedCellRef.current;
        animateTo(cell ? getCellTransform(cell, readingScale, frame) : focusedTransform);
    }

    const handleCardPress = useCallback(
        (slot) => {
            if (!isDragRelease()) {
                onSelectMatch(slot);
            }
        },
        [isDragRelease, onSelectMatch],
    );

    const headerStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: x.get() }, { scale: scale.get() }],
    }));
    const contentStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
    }));

    return (
        <>
            <Animated.View style={[styles.header, { width }, headerStyle]}>
                {mountedBounds && <RoundNames rounds={rounds} />}
            </Animated.View>
            <GestureDetector gesture={gesture}>
                <View collapsable={false} style={styles.viewport}>
                    <Animated.View style={[styles.content, { width, height }, contentStyle]}>
                        {mountedBounds ? (
                            <GridCards
                                cells={cells}
                                bounds={mountedBounds}
                                highlightedSeed={highlightedSeed}
                                onSelectMatch={handleCardPress}
                            />
                        ) : (
                            <GridOverview cells={cells} />
                        )}
                    </Animated.View>
                    {!mountedBounds && (
                        <Pressable
                            role="button"
                            aria-label={t("bracket.grid.zoomIn")}
                            onPressIn={handleOverviewTouch}
                            onPress={handleOverviewPress}
                            style={StyleSheet.absoluteFill}
                        />
                    )}
                </View>
            </GestureDetector>
        </>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        alignItems: "center",
        height: HEADER_HEIGHT,
        paddingLeft: GRID_MARGIN,
        transformOrigin: "left center",
    },
    viewport: { flex: 1, overflow: "hidden" },
    content: { position: "absolute", transformOrigin: "left top" },
});
