import { createInstance } from "i18next";
import { TRANSLATIONS } from "../../src/locales/translations.js";

/** Returns the app's `t` for `language`. It throws on an unknown key. */
export function createTranslator(language) {
    const i18n = createInstance({
        lng: language,
        resources: { [language]: { translation: TRANSLATIONS[language] } },
        initAsync: false,
        interpolation: { escapeValue: false },
        parseMissingKeyHandler(key) {
            throw new Error(`The ${language} translation has no key "${key}".`);
        },
    });
    i18n.init();
    return i18n.t;
}
