import { DAY_MS, HOUR_MS, MINUTE_MS } from "@spinward/domain";

import { sendNotification } from "../../functions/src/notifications/sendNotification.js";
import { createChallenge, createComment } from "./createChallenge.js";

const TAIWAN_UTC_OFFSET_MS = 8 * HOUR_MS;

// `schedule` is [days from today, hour in Taiwan]. A comment is [author, text].
const CHALLENGES = [
    {
        id: "seed-daan-park",
        author: "kai",
        ageMinutes: 25,
        venue: "Daan Park, north pavilion",
        note: "I have a stadium. Beginners welcome!",
        comments: [
            ["noa", "First battle ever. Is one top enough?"],
            ["kai", "One is plenty, and you can borrow mine. Look for the green stadium."],
            ["leo", "I can drop by after six."],
        ],
    },
    {
        id: "seed-city-mall",
        author: "zhe",
        ageMinutes: 70,
        schedule: [1, 19.5],
        venue: "台北地下街 Y 區廣場",
        note: "下班後來幾場，四分制",
        comments: [
            ["an", "是靠近 Y13 出口那邊嗎？"],
            ["zhe", "對，扭蛋店旁邊的空地，我會帶戰鬥盤。"],
        ],
    },
    {
        id: "seed-huashan",
        author: "noa",
        ageMinutes: 130,
        schedule: [3, 10],
        venue: "Huashan lawn",
        note: "Testing a new stamina build",
    },
    {
        id: "seed-yuanshan",
        author: "mei",
        accepter: "kai",
        ageMinutes: 200,
        schedule: [2, 14],
        venue: "Yuanshan Expo Park",
        note: "First to 5. Attack types only.",
        comments: [
            ["kai", "I'm in. Exit 1 of the station?"],
            ["mei", "Yes, by the market entrance."],
        ],
    },
    {
        id: "seed-songshan",
        author: "leo",
        ageMinutes: 320,
        schedule: [4, 15],
        venue: "Songshan sports centre",
        note: "Best of five",
    },
    {
        id: "seed-ximen",
        author: "ivy",
        ageMinutes: 600,
        schedule: [5, 13],
        venue: "西門紅樓前廣場",
        note: "週末練習賽，歡迎帶新改的陀螺來測試",
    },
    {
        id: "seed-banqiao",
        author: "dad",
        ageMinutes: 45,
        schedule: [2, 10],
        city: "TW-NWT",
        venue: "板橋 435 藝文特區草地",
        note: "帶八歲的兒子，想找親子一起玩",
    },
    {
        id: "seed-taichung",
        author: "yuna",
        ageMinutes: 15,
        city: "TW-TXG",
        venue: "Calligraphy Greenway",
        note: "By the fountain until dark",
    },
    {
        id: "seed-pier-2",
        author: "hao",
        ageMinutes: 90,
        schedule: [1, 16],
        city: "TW-KHH",
        venue: "駁二大勇倉庫前",
        note: "南部玩家集合！輸的請喝紅茶",
    },
    {
        id: "seed-tainan",
        author: "ting",
        ageMinutes: 50,
        city: "TW-TNN",
        venue: "河樂廣場",
        note: "新手想找人練發射",
    },
    {
        id: "seed-riverside",
        author: "mei",
        ageMinutes: 2900,
        status: "expired",
        venue: "Dajia Riverside Park",
        note: "Quick one before the rain",
    },
];

function getScheduledTime([dayCount, hour], now) {
    const midnight = now - ((now + TAIWAN_UTC_OFFSET_MS) % DAY_MS);
    return midnight + dayCount * DAY_MS + hour * HOUR_MS;
}

async function seedChallenge(
    { author, accepter, ageMinutes, schedule, comments = [], ...fields },
    { players, now, services },
) {
    const authorId = players[author].userId;
    const acceptedById = accepter ? players[accepter].userId : null;
    const createdAt = now - ageMinutes * MINUTE_MS;
    const challengeId = await createChallenge({
        ...fields,
        authorId,
        createdAt,
        scheduledAt: schedule ? getScheduledTime(schedule, now) : null,
        commentCount: comments.length,
        ...(acceptedById && { status: "accepted", acceptedById }),
    });
    if (acceptedById) {
        await sendNotification(services, {
            id: challengeId,
            userId: authorId,
            type: "challengeAccepted",
            actorId: acceptedById,
            targetType: "challenge",
            targetId: challengeId,
        });
    }
    for (const [index, [commenter, text]] of comments.entries()) {
        await createComment({
            authorId: players[commenter].userId,
            parentId: challengeId,
            text,
            createdAt: createdAt + (index + 1) * 5 * MINUTE_MS,
        });
    }
}

export async function seedChallenges(context) {
    await Promise.all(CHALLENGES.map((challenge) => seedChallenge(challenge, context)));
}
