export function createCameraScanner() {
    return {};
}
