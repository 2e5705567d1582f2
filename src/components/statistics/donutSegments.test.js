import { buildDonutSegments } from "./donutSegments.js";

const CIRCLE = { circumference: 300, gapLength: 3 };

test("a player without finishes has no segments", () => {
    expect(buildDonutSegments({ spin: 0, over: 0, burst: 0, extreme: 0 }, CIRCLE)).toEqual([]);
});

test("a single finish type closes the ring", () => {
    const segments = buildDonutSegments({ spin: 0, over: 5, burst: 0, extreme: 0 }, CIRCLE);

    expect(segments).toEqual([{ type: "over", offset: 0, length: 300 }]);
});

test("equal counts share the ring equally, one gap apart", () => {
    const segments = buildDonutSegments({ spin: 4, over: 0, burst: 4, extreme: 0 }, CIRCLE);

    expect(segments).toEqual([
        { type: "spin", offset: 0, length: 147 },
        { type: "burst", offset: 150, length: 147 },
    ]);
});

test("one finish among thousands stays visible", () => {
    const [, rareSegment] = buildDonutSegments({ spin: 9000, over: 0, burst: 0, extreme: 1 }, CIRCLE);

    expect(rareSegment.length).toBeGreaterThan(1);
});
