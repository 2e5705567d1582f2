// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { TRANSLATIONS } from "./translations.js";

const LANGUAGE_KEY = "spinward:language";

export const LANGUAGES = Object.keys(TRANSLATIONS);

function getDeviceLanguage() {
    return getLocales()[0].languageCode === "zh" ? "zh-TW" : "en";
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
    resources: Object.fromEntries(
        LANGUAGES.map((language) => [language, { translation: TRANSLATIONS[language] }]),
    ),
    lng: getDeviceLanguage(),
    fallbackLng: "en",
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
});

/** Applies the language chosen in Settings, or else the device's. */
export async function restoreLanguage() {
    await i18n.changeLanguage((await AsyncStorage.getItem(LANGUAGE_KEY)) ?? getDeviceLanguage());
}

export async function changeLanguage(language) {
    await Promise.all([i18n.changeLanguage(language), AsyncStorage.setItem(LANGUAGE_KEY, language)]);
}
