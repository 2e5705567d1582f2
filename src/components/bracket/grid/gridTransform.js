// A transform `{ x, y, scale }` draws the grid's point p at p * scale + (x, y). `frame` is
// `{ viewportWidth, viewportHeight, contentWidth, contentHeight }`. The worklets run on the UI thread.

const MAX_SCALE = 2;
// Below this scale the names are too small to read, and blocks replace the cards.
const OVERVIEW_SCALE = 0.5;
// The mounted area changes in steps, so that panning causes a render every few rows and not every frame.
const MOUNT_STEP = 150;
const MOUNT_MARGIN = 150;

export function clampToRange(value, [min, max]) {
    "worklet";
    return Math.min(max, Math.max(min, value));
}

export function getFitScale({ viewportWidth, viewportHeight, contentWidth, contentHeight }) {
    "worklet";
    return Math.min(1, viewportWidth / contentWidth, viewportHeight / contentHeight);
}

/** Returns the allowed `[min, max]` of x and y. A grid smaller than the viewport is centred and at the top. */
export function getTranslationRanges(frame, scale) {
    "worklet";
    const spareWidth = frame.viewportWidth - frame.contentWidth * scale;
    const spareHeight = frame.viewportHeight - frame.contentHeight * scale;
    return {
        x: spareWidth > 0 ? [spareWidth / 2, spareWidth / 2] : [spareWidth, 0],
        y: [Math.min(0, spareHeight), 0],
    };
}

export function clampTransform({ x, y, scale }, frame) {
    "worklet";
    const ranges = getTranslationRanges(frame, scale);
    return { x: clampToRange(x, ranges.x), y: clampToRange(y, ranges.y), scale };
}

/** Multiplies the scale by `factor`, keeping the grid's point under the viewport's point `focus` where it is. */
export function zoomTransform({ x, y, scale }, factor, focus, frame) {
    "worklet";
    const nextScale = clampToRange(scale * factor, [getFitScale(frame), MAX_SCALE]);
    const ratio = nextScale / scale;
    return clampTransform(
        { x: focus.x - (focus.x - x) * ratio, y: focus.y - (focus.y - y) * ratio, scale: nextScale },
        frame,
    );
}

/** Returns the part of the grid to mount, `{ left, top, right, bottom }`, or null for the overview. */
export function getMountedBounds({ x, y, scale }, frame) {
    "worklet";
    if (scale < OVERVIEW_SCALE) {
        return null;
    }
    return {
        left: Math.floor((-x / scale - MOUNT_MARGIN) / MOUNT_STEP) * MOUNT_STEP,
        top: Math.floor((-y / scale - MOUNT_MARGIN) / MOUNT_STEP) * MOUNT_STEP,
        right: Math.ceil(((frame.viewportWidth - x) / scale + MOUNT_MARGIN) / MOUNT_STEP) * MOUNT_STEP,
        bottom: Math.ceil(((frame.viewportHeight - y) / scale + MOUNT_MARGIN) / MOUNT_STEP) * MOUNT_STEP,
    };
}
