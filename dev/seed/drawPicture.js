import { buildBladePath, buildTopSvg } from "@spinward/domain";
import sharp from "sharp";

const WIDTH = 1200;
const HEIGHT = 900;
const SHADE = "#0C0F09";
const STEEL = "#C9D1DB";
const LAYER_COUNT = 9;

function drawFlatTop({ x, y, size, color, bladeCount }) {
    return `<g transform="translate(${x - size / 2} ${y - size / 2})">${buildTopSvg({ size, color, bladeCount })}</g>`;
}

/** A top standing on its tip, seen at an angle. Stacked copies of the blades give it thickness. */
function drawStandingTop({ x, y, size, color, bladeCount, tilt = 0 }) {
    const layers = Array.from({ length: LAYER_COUNT }, (_, index) => {
        const outline = `d="${buildBladePath(bladeCount)}" transform="translate(0 ${(LAYER_COUNT - index) * 0.8}) scale(1 .56)"`;
        return `<path ${outline} fill="${color}"/><path ${outline} fill="${SHADE}" opacity="${0.7 - index * 0.03}"/>`;
    });
    return `<g transform="translate(${x} ${y}) scale(${size / 100})">
        <ellipse cy="47" rx="36" ry="7" fill="#000" opacity=".6" filter="url(#soft)"/>
        <g transform="rotate(${tilt} 0 46)">
            <path d="M-6 30H6L2 45Q0 48 -2 45Z" fill="${color}"/>
            <path d="M-27 12H27L19 29Q0 41 -19 29Z" fill="url(#steel)"/>
            ${layers.join("")}
            <g transform="scale(1 .56)">
                <path d="${buildBladePath(bladeCount)}" fill="${color}"/>
                ${drawFlatTop({ x: 0, y: 0, size: 100, color, bladeCount })}
                <circle r="35" fill="url(#gloss)"/>
            </g>
        </g>
    </g>`;
}

function drawStudio([color], bladeCount) {
    return `<ellipse cx="600" cy="690" rx="400" ry="86" fill="${color}" opacity=".12"/>
        <ellipse cx="600" cy="690" rx="470" ry="110" fill="none" stroke="${color}" stroke-opacity=".25" stroke-width="3"/>
        ${drawStandingTop({ x: 590, y: 385, size: 640, color, bladeCount, tilt: bladeCount % 2 ? -7 : 6 })}`;
}

function drawStadium([leftColor, rightColor], bladeCount) {
    const rings = [560, 470, 330, 170].map(
        (radius) =>
            `<ellipse cx="600" cy="530" rx="${radius}" ry="${radius * 0.56}" fill="${SHADE}" fill-opacity=".28" stroke="#FFF" stroke-opacity=".2" stroke-width="4"/>`,
    );
    const sparks = [-150, -122, -98, -76, -52, -28].map(
        (degrees, index) =>
            `<path d="M${50 + (index % 2) * 30} 0h${70 + (index % 3) * 35}" transform="translate(605 410) rotate(${degrees})" stroke="#FBE9A1" stroke-width="7" stroke-linecap="round"/>`,
    );
    return `${rings.join("")}
        <ellipse cx="600" cy="530" rx="515" ry="288" fill="none" stroke="${leftColor}" stroke-opacity=".55" stroke-width="22" stroke-dasharray="6 16"/>
        <g fill="none" stroke-width="12" stroke-linecap="round" opacity=".45">
            <path d="M700 740Q130 740 250 520" stroke="${leftColor}"/><path d="M720 300Q1060 340 950 540" stroke="${rightColor}"/>
        </g>
        ${drawStandingTop({ x: 775, y: 440, size: 330, color: rightColor, bladeCount: bladeCount + 2, tilt: 10 })}
        ${drawStandingTop({ x: 435, y: 470, size: 370, color: leftColor, bladeCount, tilt: -6 })}
        ${sparks.join("")}`;
}

function drawCase(colors) {
    const compartments = Array.from({ length: 6 }, (_, index) => {
        const position = { x: 300 + (index % 3) * 300, y: 300 + Math.floor(index / 3) * 300 };
        const top = {
            ...position,
            size: 240,
            color: colors[index % colors.length],
            bladeCount: 4 + (index % 5),
        };
        return `<circle cx="${position.x}" cy="${position.y}" r="134" fill="${SHADE}"/>${drawFlatTop(top)}`;
    });
    return `<g transform="rotate(-5 600 450)">
        <rect x="120" y="120" width="960" height="660" rx="56" fill="#282B24" stroke="url(#steel)" stroke-width="14"/>
        ${compartments.join("")}
    </g>`;
}

function drawLauncher([color, topColor], bladeCount) {
    return `<g transform="translate(-70 110) rotate(-12 600 450)">
        <path d="M170 300H1020" stroke="${STEEL}" stroke-width="20"/>
        <path d="M170 314H1020" stroke="${STEEL}" stroke-width="20" stroke-dasharray="8 10"/>
        <rect x="1010" y="225" width="90" height="150" rx="45" fill="none" stroke="${color}" stroke-width="24"/>
        <rect x="260" y="190" width="470" height="250" rx="90" fill="${color}"/>
        <rect x="260" y="190" width="470" height="250" rx="90" fill="url(#gloss)"/>
        <circle cx="590" cy="315" r="92" fill="${SHADE}"/>
        <circle cx="590" cy="315" r="56" fill="none" stroke="url(#steel)" stroke-width="26" stroke-dasharray="30 14"/>
        <path d="M330 275h100M330 315h100M330 355h100" stroke="${SHADE}" stroke-opacity=".5" stroke-width="14" stroke-linecap="round"/>
    </g>${drawStandingTop({ x: 870, y: 540, size: 340, color: topColor, bladeCount, tilt: 6 })}`;
}

function drawTrophy([color, topColor], bladeCount) {
    const cup = "M430 290H770Q770 540 630 580V660H700V700H500V660H570V580Q430 540 430 290Z";
    const confetti = Array.from({ length: 36 }, (_, index) => {
        const position = `${(index * 337) % WIDTH} ${(index * 211) % 700}`;
        return `<rect width="22" height="10" transform="translate(${position}) rotate(${index * 47})" fill="${index % 2 ? color : topColor}" opacity=".6"/>`;
    });
    return `${confetti.join("")}
        ${drawStandingTop({ x: 600, y: 170, size: 290, color: topColor, bladeCount, tilt: -6 })}
        <path d="M440 340C300 320 330 500 490 510M760 340C900 320 870 500 710 510" fill="none" stroke="${color}" stroke-width="26"/>
        <path d="${cup}" fill="${color}"/><path d="${cup}" fill="url(#gloss)"/>
        <rect x="450" y="700" width="300" height="100" rx="16" fill="#33362E"/>
        <rect x="530" y="732" width="140" height="36" rx="8" fill="url(#steel)"/>`;
}

const SCENES = {
    studio: drawStudio,
    stadium: drawStadium,
    case: drawCase,
    launcher: drawLauncher,
    trophy: drawTrophy,
};

/** Draws a sample picture as a JPEG. `scene` is a key of SCENES, and the first of `colors` tints the background. */
export function drawPicture({ scene, colors, bladeCount = 5 }) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
        <radialGradient id="light" cx=".3" cy=".1" r="1">
            <stop stop-color="${colors[0]}" stop-opacity=".5"/><stop offset="1" stop-color="${colors[0]}" stop-opacity=".04"/>
        </radialGradient>
        <linearGradient id="steel">
            <stop stop-color="#4A5058"/><stop offset=".35" stop-color="${STEEL}"/><stop offset="1" stop-color="#3A3F45"/>
        </linearGradient>
        <linearGradient id="gloss" x2="1" y2="1">
            <stop stop-color="#FFF" stop-opacity=".35"/><stop offset=".5" stop-color="#FFF" stop-opacity="0"/><stop offset="1" stop-opacity=".3"/>
        </linearGradient>
        <filter id="soft" y="-100%" height="300%" x="-30%" width="160%"><feGaussianBlur stdDeviation="3"/></filter>
        <rect width="100%" height="100%" fill="${SHADE}"/><rect width="100%" height="100%" fill="url(#light)"/>
        ${SCENES[scene](colors, bladeCount)}
    </svg>`;
    return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}
