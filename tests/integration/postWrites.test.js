import { REGION } from "@spinward/domain";
import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";

import { FIREBASE_OPTIONS } from "../../dev/devConfig.js";
import { LOOPBACK_HOST, ports } from "../../dev/environment.js";
import { createPlayer } from "../../dev/seed/createPlayer.js";
import { deleteOwnedDocument } from "../../src/data/core/ownedWrites.js";
import { publishPost } from "../../src/data/postWrites.js";
import { callOverHttp } from "../support/callOverHttp.js";
import { expectDiamondBalance } from "../support/diamonds.js";
import { readDocument } from "../support/documents.js";
import { uploadTestImage } from "../support/images.js";

const CONTENT = { category: "mods", city: "TW-TPE", title: "Low tip test", body: "", imageUrls: [] };

// These tests run the app's own write path against the functions and the rules.
const app = initializeApp(FIREBASE_OPTIONS);
const firebase = { auth: getAuth(app), firestore: getFirestore(app), functions: getFunctions(app, REGION) };
connectAuthEmulator(firebase.auth, `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firebase.firestore, LOOPBACK_HOST, ports.firestore);
connectFunctionsEmulator(firebase.functions, LOOPBACK_HOST, ports.functions);

afterAll(() => deleteApp(app));

describe("publishing a draft again after a lost response", () => {
    let author;
    let firstPostId;

    beforeEach(async () => {
        author = await createPlayer({ redDiamonds: 3 });
        await signInWithEmailAndPassword(firebase.auth, author.email, author.password);
        firstPostId = await publishPost(firebase, "draft", CONTENT);
    });

    test("saves the draft's changes to the same post, for one charge", async () => {
        const changes = { title: "High tip test", imageUrls: [await uploadTestImage(callOverHttp, author)] };

        const postId = await publishPost(firebase, "draft", { ...CONTENT, ...changes });

        expect(postId).toBe(firstPostId);
        expect(await readDocument(`posts/${postId}`)).toMatchObject(changes);
        await expectDiamondBalance(author, 2);
    });

    test("does not mark an unchanged post as edited", async () => {
        await publishPost(firebase, "draft", CONTENT);

        expect(await readDocument(`posts/${firstPostId}`)).toHaveProperty("editedAt", null);
    });

    test("buys one new post if the author has deleted the first", async () => {
        await deleteOwnedDocument(firebase, `posts/${firstPostId}`);

        await publishPost(firebase, "draft", CONTENT);
        const postId = await publishPost(firebase, "draft", CONTENT);

        expect(await readDocument(`posts/${postId}`)).toMatchObject(CONTENT);
        await expectDiamondBalance(author, 1);
    });
});
