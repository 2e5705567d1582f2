import { readFile, writeFile } from "node:fs/promises";
import subsetFont from "subset-font";
import { findIconGlyphs } from "./support/findIconGlyphs.js";
import { resolvePath } from "./support/paths.js";

const glyphs = findIconGlyphs();
const fullFont = await readFile(
    new URL(import.meta.resolve("@mdi/font/fonts/materialdesignicons-webfont.ttf")),
);
const font = await subsetFont(fullFont, Object.values(glyphs).join(""));

await writeFile(resolvePath("assets/fonts/icons.ttf"), font);
await writeFile(resolvePath("assets/fonts/iconGlyphs.json"), `${JSON.stringify(glyphs, null, 4)}\n`);
