import { Camera, CameraView } from "expo-camera";

/**
 * The QR scanner service.
 *
 * `getPermission()` and `requestPermission()` resolve to `{ status, canAskAgain }`, where `status` is
 * "granted", "denied" or "undetermined". `CameraView` takes the props of expo-camera's view.
 */
export function createCameraScanner() {
    return {
        getPermission: Camera.getCameraPermissionsAsync,
        requestPermission: Camera.requestCameraPermissionsAsync,
        CameraView,
    };
}
