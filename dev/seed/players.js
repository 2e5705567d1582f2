import { createPlayer, TEST_PASSWORD } from "./createPlayer.js";

// Key, nickname, city, star coins, wins, losses, longest streak.
const PLAYER_ROWS = [
    ["mei", "Mei", "TW-TPE", 640, 30, 17, 7],
    ["kai", "Kai", "TW-TPE", 870, 52, 33, 9],
    ["zhe", "阿哲", "TW-TPE", 2540, 118, 46, 14],
    ["an", "小安", "TW-NWT", 1615, 77, 40, 11],
    ["yuna", "Yuna", "TW-TXG", 1402, 64, 38, 8],
    ["leo", "Leo", "TW-TPE", 388, 24, 26, 4],
    ["ren", "Ren", "TW-TAO", 960, 45, 31, 6],
    ["ivy", "Ivy", "TW-TPE", 960, 41, 22, 6],
    ["hao", "陀螺阿豪", "TW-KHH", 735, 58, 55, 5],
    ["ting", "婷婷", "TW-TNN", 255, 13, 9, 3],
    ["dad", "小宇爸", "TW-NWT", 45, 9, 21, 2],
    ["noa", "Noa", "TW-TPE", 100, 0, 0, 0],
    ["staff", "Spinward 小編", "TW-TPE", 120, 3, 2, 2],
];

const ACCOUNT_FIELDS = {
    mei: { redDiamonds: 12 },
    kai: { redDiamonds: 3 },
    staff: { redDiamonds: 30, roles: ["official", "moderator"] },
};

function getEmail(key) {
    return `${key}@spinward.example`;
}

export const TEST_LOGINS = [
    { email: getEmail("mei"), password: TEST_PASSWORD, description: "Veteran in Taipei, 12 red diamonds" },
    { email: getEmail("kai"), password: TEST_PASSWORD, description: "Her rival, for a second tab or phone" },
    { email: getEmail("noa"), password: TEST_PASSWORD, description: "Newcomer without battles" },
    { email: getEmail("staff"), password: TEST_PASSWORD, description: "Moderator and official account" },
];

function estimateFinishCounts(wins, losses) {
    const finishCount = 2 * wins + losses;
    return {
        spin: Math.round(finishCount * 0.43),
        over: Math.round(finishCount * 0.2),
        burst: Math.round(finishCount * 0.27),
        extreme: Math.round(finishCount * 0.1),
    };
}

/** Creates the sample players and returns them by key. A player's user ID is `seed-<key>`. */
export async function seedPlayers() {
    const entries = PLAYER_ROWS.map(
        async ([key, nickname, homeCity, starCoins, wins, losses, longestStreak]) => {
            const player = await createPlayer({
                userId: `seed-${key}`,
                email: getEmail(key),
                nickname,
                homeCity,
                starCoins,
                wins,
                losses,
                longestStreak,
                finishCounts: estimateFinishCounts(wins, losses),
                ...ACCOUNT_FIELDS[key],
            });
            return [key, player];
        },
    );
    return Object.fromEntries(await Promise.all(entries));
}
