import { getPageLanguage } from "../renderPage.js";
import { en } from "./en.js";
import { zhTW } from "./zhTW.js";

const TEXT_BY_LANGUAGE = { en, "zh-TW": zhTW };

export function getPageText(context) {
    return TEXT_BY_LANGUAGE[getPageLanguage(context)];
}
