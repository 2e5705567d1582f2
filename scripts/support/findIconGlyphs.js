import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { listSourceFiles } from "./listSourceFiles.js";

const CATALOGUE_PATH = createRequire(import.meta.url).resolve("@mdi/font/scss/_variables.scss");
const CATALOGUE_ENTRY = /"([a-z0-9-]+)": ([0-9A-F]{5})/g;
const NAME_LITERAL = /"([a-z0-9-]+)"/g;

// react-native-paper-dates asks for these by name.
const DATE_PICKER_ICON_NAMES = [
    "calendar",
    "calendar-blank",
    "chevron-left",
    "chevron-right",
    "clock-outline",
    "close",
    "keyboard-outline",
    "menu-down",
    "menu-up",
    "pencil-outline",
];

function listNameLiterals(filePath) {
    return Array.from(readFileSync(filePath, "utf8").matchAll(NAME_LITERAL), ([, name]) => name);
}

/** Returns the character of each Material Design icon whose name is a string literal in `src/`, by name. */
export function findIconGlyphs() {
    const scriptPaths = listSourceFiles("src").filter((filePath) => /\.jsx?$/.test(filePath));
    const usedNames = new Set([...DATE_PICKER_ICON_NAMES, ...scriptPaths.flatMap(listNameLiterals)]);
    const catalogueEntries = Array.from(readFileSync(CATALOGUE_PATH, "utf8").matchAll(CATALOGUE_ENTRY));
    return Object.fromEntries(
        catalogueEntries
            .filter(([, name]) => usedNames.has(name))
            .map(([, name, codePoint]) => [name, String.fromCodePoint(parseInt(codePoint, 16))]),
    );
}
