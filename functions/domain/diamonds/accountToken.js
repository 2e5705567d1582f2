/**
 * Formats the SHA-256 hex digest of a user ID as the UUID that binds a store purchase to that user:
 * `appAccountToken` on the App Store, `obfuscatedAccountId` on Google Play.
 */
export function formatAccountToken(hexDigest) {
    return hexDigest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*$/, "$1-$2-$3-$4-$5");
}
