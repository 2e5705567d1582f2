export async function startMediaServer() {
    return { close: async () => {} };
}
