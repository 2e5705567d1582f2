const EXPECTED_MESSAGE_PATTERNS = [
    // The browser and the Firebase SDK log each refused or failed request, also when the app handles it.
    /^Failed to load resource/,
    /@firebase\/firestore.*(Could not reach Cloud Firestore|Connection RPC)/s,
    // Paper and React Navigation ask for the native animation driver, which only the browser lacks.
    /^Animated: `useNativeDriver` is not supported/,
    // Chromium refuses a haptic on a page that nobody has tapped yet, which a phone does not.
    /^Blocked call to navigator.vibrate/,
    // The emulators' responses update the screens at any time, so no act() scope can contain them.
    /inside a test was not wrapped in act/,
];

/** Tells whether a console warning or error fails the test in which it appears. */
export function isUnexpectedConsoleMessage(text) {
    return !EXPECTED_MESSAGE_PATTERNS.some((pattern) => pattern.test(text));
}
