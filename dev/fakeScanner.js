import { useEffect } from "react";

/**
 * A scanner without a camera, for the browser and for tests. `emitScan(text)` delivers one scan to the open
 * viewfinder; a browser test or the browser's console calls it as `emitFakeScan(text)`, and changes the permission
 * with `setFakeCameraPermission({ status, canAskAgain })`.
 */
export function createFakeScanner({ permission = { status: "granted", canAskAgain: true } } = {}) {
    const listeners = new Set();

    function FakeCameraView({ onBarcodeScanned }) {
        useEffect(() => {
            listeners.add(onBarcodeScanned);
            return () => listeners.delete(onBarcodeScanned);
        }, [onBarcodeScanned]);
        return null;
    }

    function emitScan(text) {
        listeners.forEach((listener) => listener({ type: "qr", data: text }));
    }

    globalThis.emitFakeScan = emitScan;
    globalThis.setFakeCameraPermission = (nextPermission) => Object.assign(permission, nextPermission);
    return {
        getPermission: async () => permission,
        requestPermission: async () => permission,
        CameraView: FakeCameraView,
        emitScan,
    };
}
