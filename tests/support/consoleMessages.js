// The browser and the Firebase SDK log each refused or failed request, also when the app handles it.
const NETWORK_MESSAGE_PATTERN =
    /^Failed to load resource|@firebase\/firestore.*(Could not reach Cloud Firestore|Connection RPC|GrpcConnection)/s;

// Paper and React Navigation ask for the native animation driver, which only the browser lacks.
const BROWSER_ONLY_MESSAGE_PATTERN = /^Animated: `useNativeDriver` is not supported/;

/** Tells whether a console warning or error fails the test in which it appears. */
export function isUnexpectedConsoleMessage(text) {
    return !NETWORK_MESSAGE_PATTERN.test(text) && !BROWSER_ONLY_MESSAGE_PATTERN.test(text);
}
