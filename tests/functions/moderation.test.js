import { DIRECT_WRITE_LIMITS } from "@spinward/domain";
import { getFirestore } from "firebase-admin/firestore";

import { createChallenge } from "../../dev/seed/createChallenge.js";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { moderationArea } from "../../functions/src/moderation/index.js";
import { fileReport } from "../../functions/src/moderation/submitReport.js";
import { createBoardWriters, readNotificationTypes, writeBlock } from "../support/board.js";
import { createBackend } from "../support/createBackend.js";
import { readCollection, readDocument, updateDocument } from "../support/documents.js";
import { clearProject } from "../support/emulatorData.js";
import { expectRefusal } from "../support/expectRefusal.js";

const backend = createBackend();
const { callAs, writeWithTriggers } = backend;
const { postChallenge, postComment } = createBoardWriters(backend);

let author;
let reporter;
let moderator;
let challenge;

beforeEach(async () => {
    await clearProject();
    [author, reporter, moderator] = await Promise.all([
        createPlayer({ nickname: "Ren" }),
        createPlayer(),
        createPlayer({ roles: ["moderator"] }),
    ]);
    challenge = await postChallenge(author, { venue: "Pay first" });
});

function submitReport(player, fields) {
    return callAs(player, "submitReport", {
        targetType: "challenge",
        targetId: challenge.id,
        reason: "scam",
        ...fields,
    });
}

async function listQueue(view) {
    return (await callAs(moderator, "listModerationQueue", { view })).rows;
}

async function resolveFirstReport(action, view = "open") {
    const [report] = await listQueue(view);
    await callAs(moderator, "resolveReport", { reportId: report.id, action });
}

function readAccount({ userId }) {
    return readDocument(`users/${userId}/private/account`);
}

describe("submitReport", () => {
    test("reports on one target share an entry, and a reporter counts once", async () => {
        await submitReport(reporter);
        await submitReport(reporter);
        await submitReport(moderator, { reason: "spam" });

        expect(await listQueue("open")).toMatchObject([
            { authorId: author.userId, text: "Pay first", reasons: ["scam", "spam"], reporterCount: 2 },
        ]);
    });

    test("one's own content is refused", async () => {
        await expectRefusal(submitReport(author), "report-own-content");
    });

    test("a missing target is refused", async () => {
        await expectRefusal(submitReport(reporter, { targetId: "missing" }), "report-target-removed");
    });

    test("the 31st report in an hour is refused", async () => {
        for (let count = 0; count < 30; count += 1) {
            await submitReport(reporter);
        }

        await expectRefusal(submitReport(reporter), "rate-limited");
    });
});

describe("the moderator's queue", () => {
    beforeEach(() => submitReport(reporter));

    test.each([
        ["listModerationQueue", { view: "open" }],
        ["resolveReport", { reportId: "any", action: "hide" }],
        ["liftSuspension", { userId: "any" }],
    ])("%s refuses a player without the role", async (functionName, data) => {
        await expectRefusal(callAs(reporter, functionName, data), "moderator-required");
    });

    test("hide hides the content and notifies its author", async () => {
        await resolveFirstReport("hide");

        expect(await readDocument(challenge.path)).toMatchObject({ hidden: true });
        expect(await readNotificationTypes(author)).toEqual(["contentHidden"]);
    });

    test("restore shows hidden content again", async () => {
        await resolveFirstReport("hide");

        await resolveFirstReport("restore", "hidden");

        expect(await readDocument(challenge.path)).toMatchObject({ hidden: false });
        expect(await listQueue("hidden")).toEqual([]);
    });

    test("a dismissed report is reopened only by another reporter", async () => {
        await resolveFirstReport("dismiss");

        await submitReport(reporter);
        expect(await listQueue("open")).toEqual([]);
        await submitReport(moderator);
        expect(await listQueue("open")).toHaveLength(1);
    });

    test("suspend hides the content and stops the author's actions", async () => {
        await resolveFirstReport("suspend");

        expect(await readDocument(challenge.path)).toMatchObject({ hidden: true });
        expect(await listQueue("suspended")).toMatchObject([{ id: author.userId }]);
        await expectRefusal(callAs(author, "acceptChallenge", { challengeId: "any" }), "account-suspended");
    });

    test("a suspension can be lifted", async () => {
        await resolveFirstReport("suspend");

        await callAs(moderator, "liftSuspension", { userId: author.userId });

        expect(await readAccount(author)).toMatchObject({ suspendedAt: null });
        expect(await readNotificationTypes(author)).toContain("accountReinstated");
    });

    test("a moderator cannot be suspended", async () => {
        await updateDocument(`users/${author.userId}/private/account`, { roles: ["moderator"] });

        await expectRefusal(resolveFirstReport("suspend"), "suspend-moderator");
    });

    test("a report on deleted content can still be resolved", async () => {
        await getFirestore().doc(challenge.path).delete();

        await resolveFirstReport("hide");

        expect(await listQueue("open")).toEqual([]);
    });

    test("pages list each report once although their times are equal", async () => {
        const now = Date.now();
        for (let count = 0; count < 21; count += 1) {
            const targetId = await createChallenge({ authorId: author.userId });
            await fileReport({
                targetType: "challenge",
                targetId,
                userId: reporter.userId,
                reason: "spam",
                now,
            });
        }

        const firstPage = await callAs(moderator, "listModerationQueue", { view: "open" });
        const lastPage = await callAs(moderator, "listModerationQueue", {
            view: "open",
            cursor: firstPage.nextCursor,
        });

        expect(new Set([...firstPage.rows, ...lastPage.rows].map(({ id }) => id)).size).toBe(22);
        expect(lastPage.nextCursor).toBeNull();
    });
});

test("hiding a reported player replaces the nickname", async () => {
    await submitReport(reporter, { targetType: "user", targetId: author.userId });

    await resolveFirstReport("hide");

    expect((await readDocument(`users/${author.userId}`)).nickname).toMatch(/^#\w{6}$/);
});

describe("the filter on direct writes", () => {
    test("hides an abusive comment, which neither counts nor notifies", async () => {
        const comment = await postComment(reporter, challenge, { text: "你這個白痴" });

        expect(await readDocument(comment.path)).toMatchObject({ hidden: true });
        expect(await readDocument(challenge.path)).toMatchObject({ commentCount: 0 });
        expect(await readNotificationTypes(author)).toEqual([]);
        expect(await readNotificationTypes(reporter)).toEqual(["commentHidden"]);
    });

    test("does not overrule a moderator when its event repeats", async () => {
        const { path, redeliverEvent } = await postChallenge(author, { note: "fuck off" });
        await resolveFirstReport("restore", "hidden");

        await redeliverEvent();

        expect(await readDocument(path)).toMatchObject({ hidden: false });
    });

    test("hides a post after an abusive edit", async () => {
        const { path } = await getFirestore()
            .collection("posts")
            .add({ authorId: author.userId, title: "Parts", body: "", imageUrls: [], hidden: false });

        await writeWithTriggers(path, (reference) => reference.update({ body: "bullshit" }));

        expect(await readDocument(path)).toMatchObject({ hidden: true });
    });

    test("reverts an abusive nickname", async () => {
        const path = `users/${author.userId}`;

        await writeWithTriggers(path, (reference) => reference.update({ nickname: "王八蛋" }));

        expect(await readDocument(path)).toMatchObject({ nickname: "Ren" });
    });
});

test("direct writes are blocked at the limit, and a repeated event counts once", async () => {
    for (let count = 1; count < DIRECT_WRITE_LIMITS.challenge.maxCount; count += 1) {
        const { redeliverEvent } = await postChallenge(reporter);
        await redeliverEvent();
    }
    expect(await readAccount(reporter)).toMatchObject({ writeBlockedUntil: null });

    await postChallenge(reporter);

    expect((await readAccount(reporter)).writeBlockedUntil.toMillis()).toBeGreaterThan(Date.now());
});

test("erasure removes a user's blocks, the reports about them and their ID as a reporter", async () => {
    await writeBlock(reporter, author);
    await submitReport(reporter);
    await submitReport(author, { targetType: "user", targetId: reporter.userId });

    await moderationArea.eraseUserData(reporter.userId);

    expect(await readCollection(`users/${reporter.userId}/blockedUsers`)).toEqual([]);
    expect(await readCollection("reports")).toMatchObject([{ targetType: "challenge", reporterIds: [] }]);
});
