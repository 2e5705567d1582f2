import glyphs from "../../assets/fonts/iconGlyphs.json";
import { findIconGlyphs } from "./findIconGlyphs.js";

test("the font from `npm run icons` holds every icon that the app names", () => {
    expect(glyphs).toMatchObject(findIconGlyphs());
});
