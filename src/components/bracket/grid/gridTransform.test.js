import { describeBracket } from "@spinward/domain";
import fc from "fast-check";

import { createPlayerNames } from "../../../../dev/seed/bracketResults.js";
import { getSectionRounds, isCardInBounds, isConnectorInBounds, layOutGrid } from "./gridLayout.js";
import { clampTransform, getFitScale, getMountedBounds, zoomTransform } from "./gridTransform.js";

const { rounds } = describeBracket(createPlayerNames(256), []);
const VIEWPORT = { viewportWidth: 430, viewportHeight: 700 };

function buildGrid(section) {
    const { width, height, cells } = layOutGrid(getSectionRounds(rounds, section));
    return { cells, frame: { ...VIEWPORT, contentWidth: width, contentHeight: height } };
}

test.each(["winners", "losers"])(
    "the %s grid of 256 players mounts every visible card, and at most 80",
    (section) => {
        const { cells, frame } = buildGrid(section);
        const transforms = fc.record({
            x: fc.integer({ min: -frame.contentWidth, max: 0 }),
            y: fc.integer({ min: -frame.contentHeight, max: 0 }),
            scale: fc.integer({ min: 50, max: 200 }).map((percent) => percent / 100),
        });

        const property = fc.property(transforms, (unclampedTransform) => {
            const { x, y, scale } = clampTransform(unclampedTransform, frame);
            const visibleBounds = {
                left: -x / scale,
                top: -y / scale,
                right: (frame.viewportWidth - x) / scale,
                bottom: (frame.viewportHeight - y) / scale,
            };

            const mountedCells = cells.filter((cell) =>
                isCardInBounds(cell, getMountedBounds({ x, y, scale }, frame)),
            );

            expect(mountedCells.length).toBeLessThanOrEqual(80);
            expect(
                cells.filter((cell) => isCardInBounds(cell, visibleBounds) && !mountedCells.includes(cell)),
            ).toEqual([]);
        });
        fc.assert(property, { seed: 1, numRuns: 300 });
    },
);

test("a connector is mounted where it passes between two distant cards", () => {
    const semiFinal = buildGrid("winners").cells.find(({ match }) => match.slot === "W7-1");
    const top = semiFinal.lineY + 1000;
    const bounds = { left: semiFinal.left, top, right: semiFinal.left + 400, bottom: top + 600 };

    expect(isCardInBounds(semiFinal, bounds)).toBe(false);
    expect(isConnectorInBounds(semiFinal, bounds)).toBe(true);
});

test("a pinch keeps the point under the fingers in position", () => {
    const { frame } = buildGrid("winners");

    const transform = zoomTransform({ x: -100, y: -1000, scale: 1 }, 1.5, { x: 200, y: 300 }, frame);

    expect(transform).toEqual({ x: 200 - 300 * 1.5, y: 300 - 1300 * 1.5, scale: 1.5 });
});

test("pinching in stops when the whole grid fits, which shows the overview", () => {
    const { frame } = buildGrid("winners");

    const transform = zoomTransform({ x: 0, y: -5000, scale: 1 }, 0.001, { x: 0, y: 0 }, frame);

    expect(transform.scale).toBe(getFitScale(frame));
    expect(getMountedBounds(transform, frame)).toBeNull();
});
