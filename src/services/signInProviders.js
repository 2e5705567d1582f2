export function createSignInProviders() {
    return {};
}
