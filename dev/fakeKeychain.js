/** A Keychain for the browser. sessionStorage is per tab, so two tabs can be two players. */
export function createFakeKeychain() {
    return {
        getItem: async (key) => window.sessionStorage.getItem(key),
        setItem: async (key, value) => window.sessionStorage.setItem(key, value),
        removeItem: async (key) => window.sessionStorage.removeItem(key),
    };
}
