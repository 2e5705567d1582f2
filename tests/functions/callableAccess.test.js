import { createPlayer } from "../../dev/seed/createPlayer.js";
import { createBackend } from "../support/createBackend.js";
import { updateDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";

const { callAs } = createBackend();

test("a signed-out caller is refused", async () => {
    await expectRefusal(callAs(null, "createMatch"), "signed-out");
});

test("a caller without a profile is refused", async () => {
    await expectRefusal(callAs({ userId: "unregistered" }, "createMatch"), "profile-required");
});

test("a suspended caller is refused", async () => {
    const player = await createPlayer();
    await updateDocument(`users/${player.userId}/private/account`, { suspendedAt: new Date() });

    await expectRefusal(callAs(player, "createMatch"), "account-suspended");
});

test("an invalid field is refused with the schema's reason", async () => {
    const player = await createPlayer();

    await expectRefusal(callAs(player, "joinMatch", { code: "ABC" }), "code-length:7");
});

test("a result carries the server's time", async () => {
    const startTime = Date.now();

    const { serverTime } = await callAs({ userId: "unregistered" }, "getServerTime");

    expect(serverTime).toBeGreaterThanOrEqual(startTime);
});
