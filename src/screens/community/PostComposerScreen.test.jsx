import { UNUSED_IMAGE_RETENTION_MS } from "@spinward/domain";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Linking } from "react-native";

import { createPlayer } from "../../../dev/seed/createPlayer.js";
import { callOverHttp } from "../../../tests/support/callOverHttp.js";
import { expectDiamondBalance, readLedger } from "../../../tests/support/diamonds.js";
import { uploadTestImage } from "../../../tests/support/images.js";
import { renderApp } from "../../../tests/support/phone/renderApp.jsx";
import { savePostDraft } from "../../data/postDraft.js";

jest.mock("expo-image-picker", () => ({
    launchImageLibraryAsync: jest.fn(),
    requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const DRAFT_FIELDS = { category: "mods", city: "TW-TPE", title: "Low tip test", body: "" };

// The image conversion is native code, so the store is replaced here and covered by the end-to-end tests.
const mediaStore = { upload: jest.fn(), remove: jest.fn() };
let player;

beforeEach(async () => {
    player = await createPlayer({ redDiamonds: 1 });
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
    launchImageLibraryAsync.mockReset();
    mediaStore.upload.mockReset().mockImplementation(async (localUri) => ({ url: `${localUri}.jpg` }));
    mediaStore.remove.mockReset().mockResolvedValue();
});

function findButton(name) {
    return screen.findByRole("button", { name });
}

async function openComposer(draftPhotos) {
    if (draftPhotos) {
        await savePostDraft(player.userId, { draftId: "d1", fields: DRAFT_FIELDS, photos: draftPhotos });
    }
    await renderApp({ player, path: "/compose", services: { mediaStore } });
}

async function addPhotos(count) {
    const assets = Array.from({ length: count }, (_, index) => ({ uri: `file:///${index}` }));
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
    fireEvent.press(await findButton("Add photos"));
}

async function waitUntilPublishable() {
    await waitFor(() => expect(screen.getByRole("button", { name: /^Publish/ })).toBeEnabled());
}

test("selectionLimit is the number of free slots, and the picker does not open with none", async () => {
    await openComposer();
    await addPhotos(2);
    await screen.findByText("2 / 9");
    await addPhotos(7);
    await screen.findByText("9 / 9");

    await addPhotos(1);

    await screen.findByText(/You can add up to 9 photos/);
    expect(launchImageLibraryAsync.mock.calls.map(([options]) => options.selectionLimit)).toEqual([9, 7]);
});

test("a gallery that ignores the limit adds only nine photos", async () => {
    await openComposer();

    await addPhotos(12);

    await screen.findByText("9 / 9");
    expect(mediaStore.upload).toHaveBeenCalledTimes(9);
});

test("denied photo access explains how to allow it in Settings", async () => {
    requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
    await openComposer();

    await addPhotos(1);
    fireEvent.press(await findButton("Open Settings"));

    expect(screen.getByText(/allow access to Photos/)).toBeOnTheScreen();
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test("a failed upload blocks publishing until its retry succeeds", async () => {
    mediaStore.upload.mockRejectedValueOnce({ code: "functions/internal" });
    await openComposer();
    await addPhotos(1);
    const retryButton = await findButton("Retry photo 1");
    expect(await findButton(/^Publish/)).toBeDisabled();

    fireEvent.press(retryButton);

    await waitUntilPublishable();
});

test("a photo removed during its upload is deleted when the upload ends", async () => {
    let finishUpload;
    mediaStore.upload.mockReturnValueOnce(new Promise((resolve) => (finishUpload = resolve)));
    await openComposer();
    await addPhotos(1);

    fireEvent.press(await findButton("Remove photo 1"));
    finishUpload({ url: "late.jpg" });

    await waitFor(() => expect(mediaStore.remove).toHaveBeenCalledWith("late.jpg"));
});

test("an old draft uploads its expired photos again, and names one whose file is gone", async () => {
    const expiredAt = Date.now() - 2 * UNUSED_IMAGE_RETENTION_MS;
    mediaStore.upload.mockRejectedValueOnce({ details: { reason: "image-unreadable" } });

    await openComposer([
        { localUri: "file:///purged", url: "a.jpg", uploadedAt: expiredAt },
        { localUri: "file:///expired", url: "b.jpg", uploadedAt: expiredAt },
        { localUri: "file:///recent", url: "c.jpg", uploadedAt: Date.now() },
    ]);

    await screen.findByText(/A photo from your draft is no longer available/);
    expect(mediaStore.upload.mock.calls.map(([localUri]) => localUri)).toEqual([
        "file:///purged",
        "file:///expired",
    ]);
});

test("a photo that the server has deleted is uploaded again before the post is published", async () => {
    const deletedUrl = await uploadTestImage(callOverHttp, player);
    await callOverHttp(player, "removeImage", { url: deletedUrl });
    mediaStore.upload.mockResolvedValueOnce({ url: await uploadTestImage(callOverHttp, player) });
    await openComposer([{ localUri: "file:///0", url: deletedUrl, uploadedAt: Date.now() }]);

    fireEvent.press(await findButton(/^Publish/));
    await screen.findByText(/has to be uploaded again/);
    await waitUntilPublishable();
    fireEvent.press(await findButton(/^Publish/));

    await screen.findByText("Post published");
    await expectDiamondBalance(player, 0);
});

test("a retry after a lost response charges the last diamond once", async () => {
    await openComposer([]);
    const publishButton = await findButton(/^Publish/);
    const sendRequest = fetch;
    const fetchSpy = jest.spyOn(globalThis, "fetch").mockImplementation(async (url, options) => {
        const response = await sendRequest(url, options);
        return String(url).endsWith("/publishPost")
            ? Promise.reject(new Error("Connection reset"))
            : response;
    });
    fireEvent.press(publishButton);
    await screen.findByText(/Couldn't reach Spinward/);
    fetchSpy.mockRestore();

    await openComposer();
    fireEvent.press(await findButton(/^Publish/));

    await screen.findByText("Post published");
    expect((await readLedger(player)).map((entry) => entry.delta)).toEqual([1, -1]);
});

test("a published post leaves no draft", async () => {
    await openComposer([]);
    fireEvent.press(await findButton(/^Publish/));
    await screen.findByText("Post published");

    await openComposer();

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("");
});

test("Start over empties the form and deletes the draft's uploads", async () => {
    await openComposer([{ localUri: "file:///0", url: "a.jpg", uploadedAt: Date.now() }]);

    fireEvent.press(await findButton("Start over"));
    fireEvent.press(await findButton("Discard"));

    await screen.findByText("0 / 9");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
    expect(mediaStore.remove).toHaveBeenCalledWith("a.jpg");
});

test.each([
    [[], 0],
    [["official"], 1],
])("with the roles %j the official category is offered %i times", async (roles, expectedCount) => {
    await renderApp({ player: await createPlayer({ roles }), path: "/compose" });

    await screen.findByLabelText("Title");

    expect(screen.queryAllByRole("radio", { name: "Official events" })).toHaveLength(expectedCount);
});
