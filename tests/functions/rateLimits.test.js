import { randomUUID } from "node:crypto";

import { MINUTE_MS } from "@spinward/domain";

import { createPlayer } from "../../dev/seed/createPlayer.js";
import { consumeRateLimit } from "../../functions/src/core/rateLimits.js";
import { createBackend } from "../support/createBackend.js";
import { updateDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";

const LIMIT = { name: "example", maxCount: 2, windowMs: 10 * MINUTE_MS };
const START_TIME = Date.UTC(2030, 0, 1);

const { callAs } = createBackend();

async function createUserAtLimit(limit) {
    const userId = randomUUID();
    await consumeRateLimit(userId, limit, START_TIME);
    await consumeRateLimit(userId, limit, START_TIME + 4 * MINUTE_MS);
    return userId;
}

test("an action past the limit is refused with the minutes to wait", async () => {
    const userId = await createUserAtLimit(LIMIT);

    const action = consumeRateLimit(userId, LIMIT, START_TIME + 5 * MINUTE_MS);

    await expect(action).rejects.toMatchObject({ details: { reason: "rate-limited", minutes: 5 } });
});

test("the count starts again after the window", async () => {
    const userId = await createUserAtLimit(LIMIT);

    const { remainingCount } = await consumeRateLimit(userId, LIMIT, START_TIME + 10 * MINUTE_MS);

    expect(remainingCount).toBe(1);
});

test("a restarting window runs from the latest counted action", async () => {
    const limit = { ...LIMIT, restartsWindow: true };
    const userId = await createUserAtLimit(limit);

    const action = consumeRateLimit(userId, limit, START_TIME + 5 * MINUTE_MS);

    await expect(action).rejects.toMatchObject({ details: { minutes: 9 } });
});

test.each([
    ["joinMatch", 40, "codeLookup", { code: "AAAAAAA" }, "code-unknown"],
    ["joinTournament", 40, "codeLookup", { code: "AAAAAAA" }, "code-unknown"],
    ["redeemInviteCode", 40, "codeLookup", { code: "AAAAAAA" }, "code-unknown"],
    ["acceptChallenge", 20, "accept", { challengeId: "missing" }, "challenge-removed"],
])("%s allows %i attempts, failed ones included", async (functionName, maxCount, limitName, data, reason) => {
    const player = await createPlayer();
    await expectRefusal(callAs(player, functionName, data), reason);
    await updateDocument(`rateLimits/${player.userId}_${limitName}`, { count: maxCount - 1 });

    await expectRefusal(callAs(player, functionName, data), reason);
    await expectRefusal(callAs(player, functionName, data), "rate-limited");
});
