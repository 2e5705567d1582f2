const MIN_BLADE_COUNT = 4;
const BLADE_COUNT_VARIANTS = 5;
const LOGO_COLOR = "#B1D18A";
const AVATAR_COLORS = [LOGO_COLOR, "#A0D0CB", "#6DB8F2", "#F5CD30", "#FF8A5B", "#CB8AFF"];
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const TIP_RADIUS = 49;
const FIRST_TIP_DEGREES = -76;

/** Measurements of the top seen from above, in a 100 x 100 view box centred on the origin. */
export const TOP_GEOMETRY = {
    viewBox: "-50 -50 100 100",
    logoBladeCount: 5,
    coreColor: "#12140E",
    tipRadius: TIP_RADIUS,
    ringRadius: 35,
    coreRadius: 28,
    hubRadius: 8,
    arcRadius: 19,
    arcWidth: 2.5,
    arcDashes: "22 7.85",
    arcOpacity: 0.7,
    bladeStops: [
        { offset: 0.65, opacity: 0.92 },
        { offset: 1, opacity: 0.66 },
    ],
};

function formatPolarPoint(radius, degrees) {
    const radians = (degrees * Math.PI) / 180;
    return `${(radius * Math.cos(radians)).toFixed(2)} ${(radius * Math.sin(radians)).toFixed(2)}`;
}

/** Returns one SVG path that holds all `bladeCount` blades; their roots lie under the ring. */
export function buildBladePath(bladeCount) {
    const stepDegrees = 360 / bladeCount;
    const sweepDegrees = Math.min(stepDegrees * 0.88, 64);
    const rootRadius = TOP_GEOMETRY.ringRadius - 2;
    return Array.from({ length: bladeCount }, (_, bladeIndex) => {
        const tipDegrees = FIRST_TIP_DEGREES + bladeIndex * stepDegrees;
        const root = formatPolarPoint(rootRadius, tipDegrees - sweepDegrees);
        const control = formatPolarPoint(TIP_RADIUS, tipDegrees - sweepDegrees * 0.56);
        const tip = formatPolarPoint(TIP_RADIUS, tipDegrees);
        const notch = formatPolarPoint(rootRadius, tipDegrees - 8);
        return `M${root}Q${control} ${tip}L${notch}L0 0Z`;
    }).join("");
}

/** 32-bit FNV-1a, which spreads IDs that differ in one character. */
function hashText(text) {
    return Array.from(text).reduce(
        (hash, character) => Math.imul(hash ^ character.codePointAt(0), FNV_PRIME) >>> 0,
        FNV_OFFSET_BASIS,
    );
}

/** Derives a stable `{ color, bladeCount }` (4 to 8 blades) from a user or document ID. */
export function deriveTopAppearance(id) {
    const hash = hashText(id);
    return {
        color: AVATAR_COLORS[hash % AVATAR_COLORS.length],
        bladeCount: MIN_BLADE_COUNT + (hash % BLADE_COUNT_VARIANTS),
    };
}

/** Returns the top as an SVG document of `size` pixels. The defaults draw the logo. `color` is not escaped. */
export function buildTopSvg({ size, color = LOGO_COLOR, bladeCount = TOP_GEOMETRY.logoBladeCount }) {
    const top = TOP_GEOMETRY;
    const gradientId = `blades-${color.slice(1)}`;
    const stops = top.bladeStops.map(
        ({ offset, opacity }) => `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    );
    return [
        `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${top.viewBox}" aria-hidden="true">`,
        `<radialGradient id="${gradientId}" cx="0" cy="0" r="${top.tipRadius}" gradientUnits="userSpaceOnUse">`,
        ...stops,
        `</radialGradient>`,
        `<path d="${buildBladePath(bladeCount)}" fill="url(#${gradientId})"/>`,
        `<circle r="${top.ringRadius}" fill="${color}"/>`,
        `<circle r="${top.coreRadius}" fill="${top.coreColor}"/>`,
        `<circle r="${top.arcRadius}" fill="none" stroke="${color}" stroke-opacity="${top.arcOpacity}" stroke-width="${top.arcWidth}" stroke-dasharray="${top.arcDashes}"/>`,
        `<circle r="${top.hubRadius}" fill="${color}"/>`,
        `</svg>`,
    ].join("");
}
