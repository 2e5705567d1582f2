import { DAY_MS } from "@spinward/domain";

import { createTournament } from "./createTournament.js";

// Player, tokens, wins, losses. Tokens sum to the starting total, and wins equal losses.
const WINTER_CUP_ROWS = [
    ["kai", 180, 6, 1],
    ["yuna", 150, 4, 1],
    ["leo", 150, 3, 0],
    ["mei", 130, 3, 1],
    ["an", 100, 2, 2],
    ["ivy", 80, 1, 3],
    ["ren", 80, 1, 3],
    ["hao", 60, 1, 4],
    ["ting", 50, 0, 3],
    ["dad", 20, 1, 4],
];
const AUTUMN_CUP_ROWS = [
    ["zhe", 120, 5, 0],
    ["mei", 65, 3, 2],
    ["kai", 55, 3, 2],
    ["an", 35, 2, 3],
    ["ivy", 25, 1, 3],
    ["leo", 0, 0, 4],
];

export async function seedTournaments({ players, now }) {
    function buildEntries(rows) {
        return rows.map(([key, tokens, wins, losses]) => ({
            userId: players[key].userId,
            tokens,
            wins,
            losses,
        }));
    }

    await createTournament({
        tournamentId: "seed-winter-cup",
        organiserId: players.zhe.userId,
        name: "Winter Cup",
        description:
            "Every Saturday this month, 14:00 to 17:00, at the north pavilion of Daan Park. Battle any " +
            "entrant, first to 4 points. The top eight play the bracket on the last day.\n\n" +
            "本月每週六下午兩點到五點，大安森林公園北側涼亭。請自備陀螺，新手也歡迎！",
        prizes: "Champion: the club trophy\nRunner-up: a launcher grip\nEveryone: a Winter Cup sticker",
        entries: buildEntries(WINTER_CUP_ROWS),
        now: now - 6 * DAY_MS,
    });
    await createTournament({
        tournamentId: "seed-autumn-cup",
        organiserId: players.mei.userId,
        status: "finished",
        name: "秋季交流賽 Autumn Cup",
        description: "松山文創園區的午後交流賽，謝謝大家來玩！",
        prizes: "冠軍：手工木製獎牌",
        startTokens: 50,
        entries: buildEntries(AUTUMN_CUP_ROWS),
        now: now - 70 * DAY_MS,
    });
}
