import { CITY_CODES, CITY_NAMES } from "@spinward/domain";

import englishAreas from "./en/index.js";
import chineseAreas from "./zh-TW/index.js";

/** Joins the areas' files. Their `errors` share one namespace, because a reason code does not name its area. */
function buildTranslation(language, areas) {
    return {
        ...areas,
        errors: Object.assign({}, ...Object.values(areas).map((area) => area.errors)),
        cities: Object.fromEntries(CITY_CODES.map((code) => [code, CITY_NAMES[code][language]])),
        titles: areas.app.titles,
        finishes: areas.app.finishes,
    };
}

/** The app's text, by language. */
export const TRANSLATIONS = {
    en: buildTranslation("en", englishAreas),
    "zh-TW": buildTranslation("zh-TW", chineseAreas),
};
