import { TRANSLATIONS } from "./translations.js";

const PLURAL_SUFFIX = /_(zero|one|other)$/;

function listEntries(translation, keyPrefix = "") {
    return Object.entries(translation).flatMap(([key, value]) =>
        typeof value === "string" ? [[keyPrefix + key, value]] : listEntries(value, `${keyPrefix}${key}.`),
    );
}

function listKeys(language) {
    const keys = listEntries(TRANSLATIONS[language]).map(([key]) => key.replace(PLURAL_SUFFIX, ""));
    return [...new Set(keys)].sort();
}

test("both languages have the same keys", () => {
    expect(listKeys("zh-TW")).toEqual(listKeys("en"));
});

test("no two areas translate the same reason code", () => {
    const reasons = Object.values(TRANSLATIONS.en).flatMap((area) => Object.keys(area.errors ?? {}));

    expect(reasons.filter((reason, index) => reasons.indexOf(reason) !== index)).toEqual([]);
});

test("the Chinese text avoids the gambling word for a stake", () => {
    const entries = listEntries(TRANSLATIONS["zh-TW"]).filter(([, text]) => text.includes("賭注"));

    expect(entries).toEqual([]);
});
