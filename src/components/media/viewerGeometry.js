// These functions run on the UI thread, inside gesture callbacks.

const SWIPE_PROJECTION_SECONDS = 0.2;

/** Limits one axis of a zoomed image's offset, so that its edge never moves inside the viewport. */
export function clampOffset(offset, imageLength, viewportLength) {
    "worklet";
    const maxOffset = Math.max(0, (imageLength - viewportLength) / 2);
    return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Returns the offset that keeps the point at `focalOffset` from the viewport's centre fixed while scaling. */
export function scaleOffset(offset, focalOffset, scaleChange) {
    "worklet";
    return focalOffset + (offset - focalOffset) * scaleChange;
}

/** Returns the page on which a horizontal swipe ends: at most one page away, and inside the list. */
export function getSwipeTargetIndex({ index, pageCount, pageWidth, translationX, velocityX }) {
    "worklet";
    const projectedX = translationX + velocityX * SWIPE_PROJECTION_SECONDS;
    const step = Math.abs(projectedX) > pageWidth / 3 ? -Math.sign(projectedX) : 0;
    return Math.min(pageCount - 1, Math.max(0, index + step));
}

/** Returns the size at which an image with `aspectRatio` is shown whole inside the viewport. */
export function getContainedSize(aspectRatio, viewport) {
    const width = Math.min(viewport.width, viewport.height * aspectRatio);
    return { width, height: width / aspectRatio };
}
