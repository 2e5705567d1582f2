import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from "obscenity";
import { z } from "zod/v3";

import { createTextSchema, normalizeText } from "../common/text.js";

// These entries of the English list are also names or ordinary words, so they are left to reports.
const AMBIGUOUS_ENGLISH_WORDS = [
    "abo",
    "boob",
    "chink",
    "cum",
    "dick",
    "dyke",
    "hooker",
    "negro",
    "piss",
    "prick",
    "scat",
    "sex",
    "tit",
    "turd",
];

const LATIN_WORDS = /[\p{Script=Latin}\d@$*]+(?:![\p{Script=Latin}]+)?/gu;

// Three characters with two letters, so that "455", "A55" and the surname Fu are not read as disguised spellings.
const CHECKED_WORD = /^(?=.{3})\P{L}*\p{L}\P{L}*\p{L}/u;

// Matches a stem's last letter and what follows it. Any other ending makes a different word, such as Shitou, Wankai or retardant.
const ENGLISH_WORD_ENDING = /^(.)\1*(?:e|y|ed|er|ing?|ot|ist|hole|head|face|sucker|wit|tard|you|off)?s?\d*$/i;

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
    const dataSet = new DataSet()
        .addAll(englishDataset)
        .removePhrasesIf(({ metadata }) => AMBIGUOUS_ENGLISH_WORDS.includes(metadata.originalWord));
    return new RegExpMatcher({ ...dataSet.build(), ...englishRecommendedTransformers });
}

function isAbusiveEnglishWord(word) {
    englishMatcher ??= createEnglishMatcher();
    return (
        CHECKED_WORD.test(word) &&
        englishMatcher
            .getAllMatches(word)
            .some(({ endIndex }) => ENGLISH_WORD_ENDING.test(word.slice(endIndex)))
    );
}

/** Returns whether text contains a slur, an insult or a sexual term in English or Chinese. */
export function containsAbusiveWords(text) {
    const halfWidthText = normalizeText(text).normalize("NFKC");
    const joinedText = halfWidthText.replace(CHINESE_FILLERS, "");
    const latinWords = new Set(halfWidthText.match(LATIN_WORDS));
    return (
        CHINESE_PATTERNS.some((pattern) => pattern.test(joinedText)) ||
        [...latinWords].some(isAbusiveEnglishWord)
    );
}

/** Like createTextSchema, for text that other players read: it also refuses abusive words. */
export function createPublicTextSchema(options) {
    // The pipe stops at a length error, so oversized text is refused without being searched.
    return createTextSchema(options).pipe(
        z.string().refine((text) => !containsAbusiveWords(text), "text-abusive"),
    );
}
