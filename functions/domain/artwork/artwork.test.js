import fc from "fast-check";

import { buildBladePath, deriveTopAppearance } from "./index.js";

test("any ID gives 4 to 8 blades and a hexadecimal colour", () => {
    const property = fc.property(fc.string({ unit: "binary", maxLength: 128 }), (id) => {
        const { color, bladeCount } = deriveTopAppearance(id);

        expect([4, 5, 6, 7, 8]).toContain(bladeCount);
        expect(color).toMatch(/^#[0-9A-F]{6}$/);
    });
    fc.assert(property, { seed: 20270110 });
});

test("IDs spread over all 30 combinations of colour and blade count", () => {
    const appearances = Array.from({ length: 500 }, (_, index) => deriveTopAppearance(`user-${index}`));

    expect(new Set(appearances.map((appearance) => JSON.stringify(appearance))).size).toBe(30);
});

test("the blade path holds one closed shape per blade", () => {
    expect(buildBladePath(7).match(/Z/g)).toHaveLength(7);
});
