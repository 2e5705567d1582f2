import { once } from "node:events";
import { rm } from "node:fs/promises";

import express from "express";

import { getMediaDirectory } from "./fakeMediaStore.js";

/** Serves the files of fakeMediaStore.js. It starts empty, as the emulators do. */
export async function startMediaServer({ host, port }) {
    const directory = getMediaDirectory(port);
    const server = express()
        .use(express.static(directory, { immutable: true, maxAge: "1d" }))
        .listen(port, host);
    // The port is taken first, so a second start fails before it can empty a running server's directory.
    await once(server, "listening");
    await rm(directory, { recursive: true, force: true });
    return {
        async close() {
            server.close();
            server.closeAllConnections();
            await once(server, "close");
        },
    };
}
