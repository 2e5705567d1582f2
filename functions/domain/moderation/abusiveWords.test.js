import fc from "fast-check";

import { containsAbusiveWords, createPublicTextSchema } from "./abusiveWords.js";

describe("containsAbusiveWords", () => {
    test.each([
        "fuck you",
        "FUCKING noob",
        "motherfucker",
        "fuuuuckkk",
        "f*ck",
        "ｆｕｃｋ",
        "this is sh1t!",
        "b!tch",
        "bullshit",
        "sh\u200Bit",
        "shitty top",
        "asshole",
        "you retard",
        "faggot",
        "bitches",
        "你很fuck耶",
        "幹你娘",
        "幹 你 娘",
        "操*你*媽",
        "你這個白痴",
        "智障喔",
        "脑残",
        "你去死",
        "王八蛋",
        "有人要約砲嗎",
    ])("detects %s", (text) => {
        expect(containsAbusiveWords(text)).toBe(true);
    });

    test.each([
        "Attack type with an assist blade, 4-55 ratchet",
        "Nice pass, classic assault build",
        "That burst was a killer, I got destroyed",
        "No. 455, Sec. 4, NT$455",
        "Galaxy A55",
        "Analysis of the scrape marks",
        "Flame retardant stadium",
        "Shiitake stall by the cockpit display",
        "Wankai",
        "Fu Kai",
        "Shitou",
        "Shih Ting",
        "Dick",
        "Van Dyke",
        "Fagan",
        "Yamashita",
        "Hancock",
        "Abo",
        "Fukuoka",
        "Scunthorpe",
        "Nigel",
        "這支那麼強，你要幹嘛",
        "靠北邊的涼亭集合",
        "發射機掰不開",
        "手機掰了",
        "我是社團幹部，你媽媽也可以來",
        "心智障礙者友善場地",
        "電腦殘留的檔案",
        "需要支援交通嗎",
        "降低能量損耗",
        "你去死角撿陀螺",
        "三小時後見",
        "操場集合",
        "他媽媽會帶戰鬥盤",
        "爆裂勝利，被打爆了",
        "打破麻煩的僵局",
    ])("accepts %s", (text) => {
        expect(containsAbusiveWords(text)).toBe(false);
    });

    test("accepts any price, score or part number", () => {
        const numericText = fc.stringMatching(/^[0-9$ :.x-]{1,20}$/);

        fc.assert(
            fc.property(numericText, (text) => {
                expect(containsAbusiveWords(text)).toBe(false);
            }),
            { seed: 1 },
        );
    });
});

describe("createPublicTextSchema", () => {
    const schema = createPublicTextSchema({ maxLength: 20 });

    test("refuses a word that is split by an invisible character", () => {
        expect(schema.safeParse("fu\u200Bck").error.issues[0].message).toBe("text-abusive");
    });

    test("refuses text past the limit for its length alone", () => {
        const { issues } = schema.safeParse("fuck ".repeat(10)).error;

        expect(issues.map((issue) => issue.message)).toEqual(["text-too-long:20"]);
    });
});
