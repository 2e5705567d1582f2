import { clampOffset, getContainedSize, getSwipeTargetIndex, scaleOffset } from "./viewerGeometry.js";

test.each([
    ["a long swipe left", { index: 0, translationX: -200, velocityX: 0 }, 1],
    ["a short, fast swipe right", { index: 2, translationX: 20, velocityX: 4000 }, 1],
    ["a short, slow swipe", { index: 1, translationX: -40, velocityX: -50 }, 1],
    ["a swipe past the last page", { index: 2, translationX: -300, velocityX: 0 }, 2],
    ["a swipe before the first page", { index: 0, translationX: 300, velocityX: 0 }, 0],
])("%s ends on the expected page", (description, swipe, expectedIndex) => {
    expect(getSwipeTargetIndex({ pageCount: 3, pageWidth: 390, ...swipe })).toBe(expectedIndex);
});

test("a zoomed image stops at its edge", () => {
    expect(clampOffset(-500, 800, 400)).toBe(-200);
});

test("an axis shorter than the viewport stays centred", () => {
    expect(clampOffset(50, 300, 800)).toBe(0);
});

test("zooming keeps the focal point in place", () => {
    expect(scaleOffset(0, 100, 3)).toBe(-200);
});

test("a tall image is limited by the viewport's height", () => {
    expect(getContainedSize(0.25, { width: 400, height: 800 })).toEqual({ width: 200, height: 800 });
});
