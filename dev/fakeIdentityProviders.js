export function createFakeIdentityProviders() {
    return {};
}
