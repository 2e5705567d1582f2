import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

import { createHttpMediaStorage } from "./createHttpMediaStorage.js";

const SETTINGS = {
    publicUrl: "https://media.example.com/",
    writeUrl: "https://w.example.com",
    writeToken: "t1",
};

let server;

afterEach(() => server?.close());

async function createStorageWithServer(responseStatus) {
    const requests = [];
    server = createServer(async (request, response) => {
        const { method, url, headers } = request;
        requests.push({ method, url, authorization: headers.authorization, body: await text(request) });
        response.writeHead(responseStatus).end();
    }).listen(0, "127.0.0.1");
    await once(server, "listening");
    const writeUrl = `http://127.0.0.1:${server.address().port}/write/`;
    return { storage: createHttpMediaStorage(() => ({ ...SETTINGS, writeUrl })), requests };
}

test("putFile sends the bytes with the write token", async () => {
    const { storage, requests } = await createStorageWithServer(201);

    await storage.putFile("u1/a.jpg", Buffer.from("bytes"));

    expect(requests).toEqual([
        { method: "PUT", url: "/write/u1/a.jpg", authorization: "Bearer t1", body: "bytes" },
    ]);
});

test("deleteFile accepts a file that does not exist", async () => {
    const { storage, requests } = await createStorageWithServer(404);

    await storage.deleteFile("u1/a.jpg");

    expect(requests).toMatchObject([{ method: "DELETE", url: "/write/u1/a.jpg" }]);
});

test.each([401, 404, 507])("putFile rejects on status %i", async (status) => {
    const { storage } = await createStorageWithServer(status);

    await expect(storage.putFile("u1/a.jpg", Buffer.from("bytes"))).rejects.toThrow(`status ${status}`);
});

test("a trailing slash in publicUrl is not doubled", () => {
    const storage = createHttpMediaStorage(() => SETTINGS);

    expect(storage.getPublicUrl("u1/a.jpg")).toBe("https://media.example.com/u1/a.jpg");
});

test.each(Object.keys(SETTINGS))("it is unavailable without %s", (settingName) => {
    const storage = createHttpMediaStorage(() => ({ ...SETTINGS, [settingName]: "" }));

    expect(storage.isAvailable()).toBe(false);
});
