import { createImage } from "../images.js";

export function buildFile(buffer, mimeType = "image/jpeg") {
    return { name: `photo.${mimeType.split("/")[1]}`, mimeType, buffer };
}

export async function createPhotoFiles(count) {
    return Array(count).fill(buildFile(await createImage().jpeg().toBuffer()));
}

/** Presses the button named `buttonName` and answers the browser's photo picker with `files`. */
export async function pickPhotos(page, buttonName, files) {
    const [fileChooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        page.getByRole("button", { name: buttonName }).click(),
    ]);
    await fileChooser.setFiles(files);
}
