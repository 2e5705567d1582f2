import { buildTopSvg } from "@spinward/domain";
import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const IMAGE_SIZE = 1024;
const ASSETS_URL = new URL("../assets/", import.meta.url);

const material = JSON.parse(await readFile(new URL("themes/material.json", ASSETS_URL), "utf8"));
const { background, primary, primaryContainer } = material.schemes.dark;

const STADIUM_SVG = `
    <radialGradient id="glow" r="0.75">
        <stop offset="0" stop-color="${primaryContainer}"/><stop offset="1" stop-color="${background}"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#glow)"/>
    <g fill="none" stroke="${primary}">
        <circle cx="50%" cy="50%" r="440" stroke-opacity="0.22" stroke-width="5"/>
        <circle cx="50%" cy="50%" r="540" stroke-opacity="0.14" stroke-width="40" stroke-dasharray="10 26"/>
    </g>`;

async function writeImage({ fileName, topSize, isOpaque = false }) {
    const offset = (IMAGE_SIZE - topSize) / 2;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">
        ${isOpaque ? STADIUM_SVG : ""}
        <g transform="translate(${offset} ${offset})">${buildTopSvg({ size: topSize })}</g>
    </svg>`;
    const image = sharp(Buffer.from(svg));
    const outputPath = fileURLToPath(new URL(`images/${fileName}`, ASSETS_URL));
    await (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(outputPath);
}

// The App Store refuses an icon with an alpha channel. Android masks all but the central 61% of its icon.
await writeImage({ fileName: "icon.png", topSize: 780, isOpaque: true });
await writeImage({ fileName: "adaptive-icon.png", topSize: 580 });
await writeImage({ fileName: "splash.png", topSize: 680 });
