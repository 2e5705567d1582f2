import { randomUUID } from "node:crypto";
import { HOUR_MS } from "@spinward/domain";
import { getAuth } from "firebase-admin/auth";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { createPlayerNames, playBracket } from "../../dev/seed/bracketResults.js";
import {
    appendResults,
    createBracketWithResults,
    TEST_BRACKET_PASSWORD,
} from "../../dev/seed/createBracketWithResults.js";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { deletionArea } from "../../functions/src/deletion/index.js";
import { requestDeletion } from "../../functions/src/deletion/requestDeletion.js";
import { runScheduledCleanup } from "../../functions/src/runScheduledCleanup.js";
import { createBoardWriters, writeBlock } from "../support/board.js";
import { createBackend } from "../support/createBackend.js";
import { readCollection, readDocument } from "../support/documents.js";
import { expectRefusal } from "../support/expectRefusal.js";
import { isImageServed, uploadTestImage } from "../support/images.js";
import { createMatchFlows, readActiveMatchId, readMatch, readStarCoins } from "../support/matchFlows.js";
import { createPost } from "../support/posts.js";

const USER_TEXT = "Text of the deleted user";

const backend = createBackend();
const { callAs, services, functions } = backend;
const { postChallenge, postComment } = createBoardWriters(backend);
const { createFinishedMatch, createLiveMatch, submitFinishes } = createMatchFlows(callAs);

function deleteAccount(player) {
    return callAs(player, "deleteAccount", { confirmation: "DELETE" });
}

function completeDeletions() {
    return deletionArea.runCleanup(Date.now() + HOUR_MS, services);
}

/** Returns `{ path, text }` for every document under `parent`, at any depth. `text` holds the path and the data. */
async function scanDocuments(parent = getFirestore()) {
    const collections = await parent.listCollections();
    const references = (
        await Promise.all(collections.map((collection) => collection.listDocuments()))
    ).flat();
    const documents = await Promise.all(
        references.map(async (reference) => {
            const { path } = reference;
            const [snapshot, descendants] = await Promise.all([reference.get(), scanDocuments(reference)]);
            return snapshot.exists
                ? [{ path, text: `${path} ${JSON.stringify(snapshot.data())}` }, ...descendants]
                : descendants;
        }),
    );
    return documents.flat();
}

async function publishTournament(organiser, fields) {
    const tournamentId = randomUUID();
    await callAs(organiser, "saveTournamentDraft", { tournamentId, name: "Winter Cup", ...fields });
    await callAs(organiser, "publishTournament", { tournamentId });
    return { tournamentId, code: (await readDocument(`tournaments/${tournamentId}`)).inviteCode };
}

/** Uses every feature as `user`, with `rival` on the other side. */
async function useEveryFeature(user, rival) {
    const imageUrls = [
        await uploadTestImage(callAs, user),
        await uploadTestImage(callAs, user),
        await uploadTestImage(callAs, user),
    ];
    const receipt = {
        store: "appStore",
        productId: "diamonds_30",
        storeTransactionId: "fake.diamonds_30.0.receipt",
    };
    await callAs(user, "redeemReceipt", receipt);
    await callAs(user, "redeemInviteCode", { code: rival.inviteCode });
    await callAs(rival, "redeemInviteCode", { code: user.inviteCode });
    await callAs(user, "publishPost", {
        requestId: randomUUID(),
        category: "mods",
        city: "TW-TPE",
        title: USER_TEXT,
        body: USER_TEXT,
        imageUrls: [imageUrls[0]],
    });

    const ownChallenge = await postChallenge(user, { venue: USER_TEXT });
    const rivalChallenge = await postChallenge(rival);
    await postComment(user, rivalChallenge, { text: USER_TEXT });
    await postComment(user, ownChallenge, { text: USER_TEXT });
    await callAs(user, "acceptChallenge", { challengeId: rivalChallenge.id });
    await callAs(rival, "acceptChallenge", { challengeId: ownChallenge.id });
    await callAs(user, "submitReport", {
        targetType: "challenge",
        targetId: rivalChallenge.id,
        reason: "scam",
    });
    await callAs(rival, "submitReport", {
        targetType: "challenge",
        targetId: ownChallenge.id,
        reason: "scam",
    });

    const ownTournament = await publishTournament(user, { description: USER_TEXT, posterUrl: imageUrls[1] });
    await callAs(rival, "joinTournament", { code: ownTournament.code });
    await callAs(user, "joinTournament", { code: (await publishTournament(rival)).code });
    await callAs(user, "saveTournamentDraft", { tournamentId: randomUUID(), name: USER_TEXT });

    const results = playBracket(createPlayerNames(4)).slice(0, 1);
    await createBracketWithResults({ ownerId: user.userId, title: USER_TEXT, results });
    const shareSlug = await createBracketWithResults({ ownerId: rival.userId });
    await callAs(user, "unlockBracket", { shareSlug, password: TEST_BRACKET_PASSWORD });
    await appendResults(shareSlug, results, { authorId: user.userId });

    const finishedMatch = await createFinishedMatch({ host: user, guest: rival });
    const liveMatch = await createLiveMatch({ host: rival, guest: user });
    await submitFinishes(liveMatch, [[user, "spin"]]);
    await writeBlock(user, rival);
    return { imageUrls, receipt, ownTournament, finishedMatch, liveMatch };
}

describe("after a user who used every feature deletes the account during a live match", () => {
    let user;
    let rival;
    let scene;
    let documents;

    beforeAll(async () => {
        [user, rival] = await Promise.all([
            createPlayer({ nickname: "Leaving user" }),
            createPlayer({ redDiamonds: 10 }),
        ]);
        scene = await useEveryFeature(user, rival);
        await deleteAccount(user);
        documents = await scanDocuments();
    }, 180_000);

    function findPaths(text) {
        return documents.filter((document) => document.text.includes(text)).map(({ path }) => path);
    }

    test("no document holds the user's personal data or content", () => {
        const personalData = [user.email, user.nickname, user.inviteCode, USER_TEXT, ...scene.imageUrls];

        expect(personalData.flatMap(findPaths)).toEqual([]);
    });

    test("the user ID remains only in the deletion's records and in other players' history", () => {
        const expectedPaths = new RegExp(
            `^(matches/|tournaments/|(users|pendingDeletions)/${user.userId}$|users/${rival.userId}/private/account$)`,
        );

        expect(findPaths(user.userId).filter((path) => !expectedPaths.test(path))).toEqual([]);
    });

    test("the profile holds only deletedAt", async () => {
        expect(await readDocument(`users/${user.userId}`)).toEqual({ deletedAt: expect.anything() });
    });

    test("the media store has none of the user's images", async () => {
        expect(await Promise.all(scene.imageUrls.map(isImageServed))).toEqual([false, false, false]);
    });

    test("the Auth user is gone", async () => {
        await expect(getAuth().getUser(user.userId)).rejects.toHaveProperty("code", "auth/user-not-found");
    });

    test("the live match has ended and the opponent can play again", async () => {
        expect(await readMatch(scene.liveMatch.matchId)).toMatchObject({
            status: "finished",
            winnerId: rival.userId,
        });
        expect(await readActiveMatchId(rival)).toBeNull();
        expect(await readStarCoins(rival)).toEqual([100]);
    });

    test("the opponent's history keeps the finished match", async () => {
        expect(await readMatch(scene.finishedMatch.matchId)).toMatchObject({
            status: "finished",
            winnerId: user.userId,
        });
    });

    test("the organised tournament is finished, without poster and description", async () => {
        expect(await readDocument(`tournaments/${scene.ownTournament.tournamentId}`)).toMatchObject({
            status: "finished",
            posterUrl: null,
            description: "",
        });
    });

    test("the inviter's social score no longer counts the user", async () => {
        expect(await readDocument(`users/${rival.userId}`)).toMatchObject({ socialCount: 0 });
    });

    test("the purchase cannot be credited again", async () => {
        await expectRefusal(callAs(rival, "redeemReceipt", scene.receipt), "receipt-used");
    });

    test("the user's unexpired token is refused by every callable that needs a profile", async () => {
        const callablesWithoutProfile = [
            "createProfile",
            "deleteAccount",
            "getServerTime",
            "signInWithProvider",
        ];
        const callableNames = Object.keys(functions).filter(
            (name) => functions[name].__endpoint.callableTrigger && !callablesWithoutProfile.includes(name),
        );

        expect(callableNames).toContain("createMatch");
        await Promise.all(callableNames.map((name) => expectRefusal(callAs(user, name), "profile-required")));
    });

    test("the user's unexpired token cannot recreate the profile", async () => {
        const fields = { nickname: "Again", homeCity: "TW-TPE", hasAcceptedTerms: true };

        await expectRefusal(callAs(user, "createProfile", fields), "account-deleted");
        await expectRefusal(
            callAs(user, "createProfile", { ...fields, inviteCode: rival.inviteCode }),
            "account-deleted",
        );

        expect((await readCollection("rateLimits")).filter(({ userId }) => userId === user.userId)).toEqual(
            [],
        );
    });
});

test("a wrong confirmation deletes nothing", async () => {
    const player = await createPlayer();

    await expectRefusal(callAs(player, "deleteAccount", { confirmation: "yes" }), "deletion-unconfirmed");

    expect(await readDocument(`users/${player.userId}`)).toMatchObject({ nickname: player.nickname });
});

test("a suspended user can delete the account", async () => {
    const player = await createPlayer();
    await getFirestore()
        .doc(`users/${player.userId}/private/account`)
        .update({ suspendedAt: Timestamp.now() });

    await deleteAccount(player);

    expect(await readDocument(`users/${player.userId}`)).toHaveProperty("deletedAt");
});

test("a repeated request succeeds and keeps the first tombstone", async () => {
    const player = await createPlayer();
    await deleteAccount(player);
    const tombstone = await readDocument(`users/${player.userId}`);

    await deleteAccount(player);

    expect(await readDocument(`users/${player.userId}`)).toEqual(tombstone);
});

test("the scheduled clean-up completes a deletion that stopped after the tombstone", async () => {
    const player = await createPlayer();
    const postId = await createPost(player);
    await requestDeletion(player.userId, Date.now() - HOUR_MS);

    await runScheduledCleanup(Date.now(), services);

    expect(await readDocument(`posts/${postId}`)).toBeUndefined();
    expect(await readDocument(`pendingDeletions/${player.userId}`)).toBeUndefined();
    await expect(getAuth().getUser(player.userId)).rejects.toHaveProperty("code", "auth/user-not-found");
});

test("a failing media server delays only the removal of the images", async () => {
    const player = await createPlayer();
    const imageUrl = await uploadTestImage(callAs, player);
    const deleteFile = () => Promise.reject(new Error("The media server answered with status 503."));
    const failingBackend = createBackend({ mediaStorage: { ...services.mediaStorage, deleteFile } });

    await failingBackend.callAs(player, "deleteAccount", { confirmation: "DELETE" });
    await expect(getAuth().getUser(player.userId)).rejects.toHaveProperty("code", "auth/user-not-found");
    expect(await isImageServed(imageUrl)).toBe(true);

    await completeDeletions();
    expect(await isImageServed(imageUrl)).toBe(false);
});

test("the clean-up removes what a request in flight wrote after the first pass", async () => {
    const player = await createPlayer();
    await deleteAccount(player);
    const postId = await createPost(player);

    await completeDeletions();

    expect(await readDocument(`posts/${postId}`)).toBeUndefined();
});

test("deletion removes 2,000 comments and corrects the count of their post", async () => {
    const [player, author] = await Promise.all([createPlayer(), createPlayer()]);
    const postId = await createPost(author, { commentCount: 2000 });
    const comments = getFirestore().collection(`posts/${postId}/comments`);
    const comment = {
        authorId: player.userId,
        parentType: "post",
        parentId: postId,
        text: "Nice",
        hidden: false,
    };
    const batch = getFirestore().batch();
    Array.from({ length: 2000 }).forEach(() =>
        batch.create(comments.doc(), { ...comment, createdAt: Timestamp.now() }),
    );
    await batch.commit();

    await deleteAccount(player);

    expect((await comments.count().get()).data().count).toBe(0);
    expect(await readDocument(`posts/${postId}`)).toMatchObject({ commentCount: 0 });
}, 180_000);
