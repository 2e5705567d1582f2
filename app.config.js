import { parseAppConfig, pickAppVariables } from "./src/services/appConfig.js";

const BACKGROUND_COLOR = "#12140E";
const APP_LINK_PATH_PREFIXES = ["/battle/", "/invite/", "/tournament/", "/bracket/"];
const CAMERA_PERMISSION = "Spinward uses the camera to scan your opponent's QR code.";
const PHOTOS_PERMISSION = "Spinward uses the photos you choose for your posts and tournament posters.";

const variables = pickAppVariables(process.env);

// The bundles hold no settings and export without any. A store build embeds them, so it must not start without.
if (process.env.EAS_BUILD) {
    parseAppConfig(variables);
}

const applicationId = variables.APPLICATION_ID || undefined;
const appLinkHosts = variables.PUBLIC_PAGES_URL
    ? [new URL(parseAppConfig(variables).publicPagesUrl).host]
    : [];

export default {
    name: "Spinward",
    slug: "spinward",
    version: "1.0.0",
    scheme: "spinward",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: BACKGROUND_COLOR,
    icon: "./assets/images/icon.png",
    locales: {
        "zh-Hant": {
            ios: {
                NSCameraUsageDescription: "Spinward 使用相機掃描對手的 QR 碼。",
                NSPhotoLibraryUsageDescription: "Spinward 會將你選擇的照片用於貼文與賽事海報。",
            },
        },
    },
    ios: {
        bundleIdentifier: applicationId,
        usesAppleSignIn: true,
        associatedDomains: appLinkHosts.map((host) => `applinks:${host}`),
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: applicationId,
        adaptiveIcon: {
            foregroundImage: "./assets/images/adaptive-icon.png",
            backgroundColor: BACKGROUND_COLOR,
        },
        // A backup would restore one user's cached lists and unsent scores without that user's session.
        allowBackup: false,
        blockedPermissions: ["android.permission.RECORD_AUDIO", "android.permission.SYSTEM_ALERT_WINDOW"],
        intentFilters: appLinkHosts.map((host) => ({
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
        })),
    },
    plugins: [
        "expo-apple-authentication",
        [
            "expo-camera",
            { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false },
        ],
        [
            "expo-image-picker",
            {
                photosPermission: PHOTOS_PERMISSION,
                cameraPermission: CAMERA_PERMISSION,
                microphonePermission: false,
            },
        ],
        ["expo-localization", { supportedLocales: ["en", "zh-Hant"] }],
        ["expo-secure-store", { faceIDPermission: false }],
        [
            "expo-splash-screen",
            { image: "./assets/images/splash.png", imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
        ],
    ],
    extra: { variables, eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
};
