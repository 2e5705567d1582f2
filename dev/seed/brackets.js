import { DAY_MS } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { chooseHigherSeed, playBracket } from "./bracketResults.js";
import { createBracketWithResults } from "./createBracketWithResults.js";

const WINTER_CUP_ID = "seed-winter-cup";
const CLUB_PLAYERS = ["阿哲", "Kai", "Yuna", "Mei", "Leo", "小安", "Ivy"];
const CUP_PLAYERS = [
    ...CLUB_PLAYERS,
    ..."Ren 陀螺阿豪 婷婷 小宇爸 Noa 小宇 阿翔 Milo 芸芸 大雄 Sora 冠廷 小魚 Hana 承恩".split(" "),
    ..."阿凱 Theo 品妍 小胖 Rin 柏宇 Emma 旋風小子 子晴 Max 阿德 宥辰 Luna 小布 家豪".split(" "),
];

/** The higher seed wins, except in about every fourth match. */
function chooseWinner(match) {
    const favourite = chooseHigherSeed(match);
    const underdog = favourite === "a" ? "b" : "a";
    return (match.aSeed * 3 + match.bSeed) % 4 === 1 ? underdog : favourite;
}

export async function seedBrackets({ players, now }) {
    const winterCup = await getFirestore().doc(`tournaments/${WINTER_CUP_ID}`).get();
    const cupResults = playBracket(CUP_PLAYERS, chooseWinner).slice(0, 30);
    await Promise.all([
        createBracketWithResults({
            ownerId: winterCup.get("organiserId"),
            tournamentId: WINTER_CUP_ID,
            title: "Winter Cup main draw",
            playerNames: CUP_PLAYERS,
            results: cupResults.map((result, index) =>
                index % 3 === 1 ? { ...result, authorId: players.kai.userId } : result,
            ),
            endTime: now,
        }),
        createBracketWithResults({
            ownerId: players.mei.userId,
            title: "Saturday Club Cup",
            playerNames: CLUB_PLAYERS,
            results: playBracket(CLUB_PLAYERS).slice(0, 2),
            endTime: now,
        }),
        createBracketWithResults({
            ownerId: players.mei.userId,
            title: "大安公園週三夜戰",
            playerNames: CUP_PLAYERS.slice(0, 12),
            results: playBracket(CUP_PLAYERS.slice(0, 12), chooseWinner),
            endTime: now - 4 * DAY_MS,
        }),
    ]);
}
