import { MINUTE_MS } from "@spinward/domain";

import { fileReport } from "../../functions/src/moderation/submitReport.js";
import { createChallenge, createComment } from "./createChallenge.js";

export async function seedModeration({ players: { ren, hao, ivy, ting }, now }) {
    const challengeId = await createChallenge({
        authorId: ren.userId,
        city: "TW-TAO",
        venue: "Cheap rare tops, pay first",
        note: "Transfer a deposit today and I will post them next month.",
        createdAt: now - 40 * MINUTE_MS,
    });
    const challenge = { targetType: "challenge", targetId: challengeId, now: now - 30 * MINUTE_MS };
    await fileReport({ ...challenge, userId: ivy.userId, reason: "scam" });
    await fileReport({ ...challenge, userId: ting.userId, reason: "spam" });

    const parent = { parentType: "challenge", parentId: "seed-tainan" };
    const commentId = await createComment({
        ...parent,
        authorId: hao.userId,
        text: "這種程度也敢約戰？別來浪費大家時間",
        createdAt: now - 20 * MINUTE_MS,
    });
    await fileReport({
        ...parent,
        targetType: "comment",
        targetId: commentId,
        userId: ting.userId,
        reason: "abuse",
        now: now - 10 * MINUTE_MS,
    });
}
