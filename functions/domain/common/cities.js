import { z } from "zod/v3";

/** Taiwan's cities and counties by ISO 3166-2 code, with their names in each language. */
export const CITY_NAMES = {
    "TW-TPE": { en: "Taipei", "zh-TW": "臺北市" },
    "TW-NWT": { en: "New Taipei", "zh-TW": "新北市" },
    "TW-TAO": { en: "Taoyuan", "zh-TW": "桃園市" },
    "TW-TXG": { en: "Taichung", "zh-TW": "臺中市" },
    "TW-TNN": { en: "Tainan", "zh-TW": "臺南市" },
    "TW-KHH": { en: "Kaohsiung", "zh-TW": "高雄市" },
    "TW-KEE": { en: "Keelung", "zh-TW": "基隆市" },
    "TW-HSZ": { en: "Hsinchu City", "zh-TW": "新竹市" },
    "TW-CYI": { en: "Chiayi City", "zh-TW": "嘉義市" },
    "TW-HSQ": { en: "Hsinchu County", "zh-TW": "新竹縣" },
    "TW-MIA": { en: "Miaoli", "zh-TW": "苗栗縣" },
    "TW-CHA": { en: "Changhua", "zh-TW": "彰化縣" },
    "TW-NAN": { en: "Nantou", "zh-TW": "南投縣" },
    "TW-YUN": { en: "Yunlin", "zh-TW": "雲林縣" },
    "TW-CYQ": { en: "Chiayi County", "zh-TW": "嘉義縣" },
    "TW-PIF": { en: "Pingtung", "zh-TW": "屏東縣" },
    "TW-ILA": { en: "Yilan", "zh-TW": "宜蘭縣" },
    "TW-HUA": { en: "Hualien", "zh-TW": "花蓮縣" },
    "TW-TTT": { en: "Taitung", "zh-TW": "臺東縣" },
    "TW-PEN": { en: "Penghu", "zh-TW": "澎湖縣" },
    "TW-KIN": { en: "Kinmen", "zh-TW": "金門縣" },
    "TW-LIE": { en: "Lienchiang (Matsu)", "zh-TW": "連江縣" },
};

export const CITY_CODES = Object.keys(CITY_NAMES);

export const citySchema = z.enum(CITY_CODES, { message: "city-required" });

function normalizeCityName(text) {
    return text.normalize("NFKC").toLowerCase().replace(/台/g, "臺").replace(/\s/g, "");
}

/** Includes the official English name, such as "Taichung City", which the app shows without its suffix. */
function listSearchableNames(code) {
    const { en: englishName, "zh-TW": chineseName } = CITY_NAMES[code];
    return [chineseName, `${englishName} ${chineseName.endsWith("市") ? "City" : "County"}`];
}

/** Returns the codes of the cities whose name in either language contains the search text. */
export function searchCities(searchText) {
    const searchTerm = normalizeCityName(searchText);
    return CITY_CODES.filter((code) =>
        listSearchableNames(code).some((name) => normalizeCityName(name).includes(searchTerm)),
    );
}
