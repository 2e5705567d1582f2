import { HOUR_MS, UNUSED_IMAGE_RETENTION_MS } from "@spinward/domain";
import { act, renderHook } from "@testing-library/react-native";

import { ServicesContext } from "../context/services.js";
import { usePhotoUploads } from "./photoUploads.js";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Opens a form with one saved image, and adds one photo. Uploads get the URLs "1.jpg", "2.jpg" and so on. */
async function renderFormWithNewPhoto() {
    let uploadCount = 0;
    const services = { mediaStore: { upload: async () => ({ url: `${(uploadCount += 1)}.jpg` }) } };
    const { result } = renderHook(
        () => usePhotoUploads({ maxCount: 9, initialPhotos: [{ url: "saved.jpg" }] }),
        { wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext> },
    );
    await act(async () => result.current.addPhotos(["file:///photo"]));
    return result;
}

/** Moves the clock without running timers, as in the background, then runs the overdue ones. */
async function resumeAfter(durationMs) {
    jest.setSystemTime(Date.now() + durationMs);
    await act(async () => jest.runOnlyPendingTimers());
}

test("an open form keeps a recent upload", async () => {
    const uploads = await renderFormWithNewPhoto();

    await resumeAfter(HOUR_MS);

    expect(uploads.current.imageUrls).toEqual(["saved.jpg", "1.jpg"]);
});

test("an open form uploads a new photo again when the server's retention ends", async () => {
    const uploads = await renderFormWithNewPhoto();

    await resumeAfter(UNUSED_IMAGE_RETENTION_MS);

    expect(uploads.current.imageUrls).toEqual(["saved.jpg", "2.jpg"]);
});
