export function createPhotoLibrary() {
    return {};
}
