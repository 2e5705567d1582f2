import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from "obscenity";

import { createTextSchema } from "../common/text.js";

// These entries of the English list are also names or ordinary words, so they are left to reports.
const AMBIGUOUS_ENGLISH_WORDS = ["cum", "dick", "negro", "piss", "prick", "sex", "tit", "turd"];

// Romanised names and hobby terms that contain an entry of the English list.
const ALLOWED_ENGLISH_TERMS = ["shitou", "shitan", "shiti", "shitake", "fuku", "fuke", "cockpit", "cocktail"];

// A lookaround excludes the ordinary words that contain the term, such as 心智障礙 and 支援交通.
const CHINESE_PATTERNS = [
    /[幹干操肏][你妳恁拎林他她]老?[娘母媽妈]/,
    /[幹干操肏][你妳恁拎]老師|去[你妳][媽妈]的|肏/,
    /(?<![手主相司飛耳隨射]|發射)機掰|[雞鸡][掰歪巴]/,
    /婊子|[賤贱][人貨货種种]|王八蛋|狗娘養|狗娘养|破麻(?![糬布煩])|臭俗辣/,
    /(?<![心益機])智障(?![礙碍])|(?<![電电])[腦脑][殘残]|低能[兒儿]|白[痴癡]|[傻煞][逼屄]/,
    /[你妳]去死(?![角守])|去死吧|死全家|全家死光/,
    /支那[豬猪狗]|[黑尼]鬼子|死[gG]ay|死人妖|死娘炮/,
    /[約约][炮砲]|(?<![支救後應聲])援交|[強强輪轮][姦奸]/,
];

// Spaces and symbols that are typed between characters to evade a filter. Punctuation ends a term.
const CHINESE_FILLERS = /[ *_~·.-]/g;

let englishMatcher;

function createEnglishMatcher() {
    const { blacklistedTerms, whitelistedTerms } = new DataSet()
        .addAll(englishDataset)
        .removePhrasesIf(({ metadata }) => AMBIGUOUS_ENGLISH_WORDS.includes(metadata.originalWord))
        .build();
    return new RegExpMatcher({
        blacklistedTerms,
        whitelistedTerms: [...whitelistedTerms, ...ALLOWED_ENGLISH_TERMS],
        ...englishRecommendedTransformers,
    });
}

/** Returns whether text contains a slur, an insult or a sexual term in English or Chinese. */
export function containsAbusiveWords(text) {
    englishMatcher ??= createEnglishMatcher();
    const halfWidthText = text.normalize("NFKC");
    const joinedText = halfWidthText.replace(CHINESE_FILLERS, "");
    return (
        CHINESE_PATTERNS.some((pattern) => pattern.test(joinedText)) || englishMatcher.hasMatch(halfWidthText)
    );
}

/** Like createTextSchema, for text that other players read: it also refuses abusive words. */
export function createPublicTextSchema(options) {
    return createTextSchema(options).refine((text) => !containsAbusiveWords(text), "text-abusive");
}
