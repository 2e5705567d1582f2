import { onlineManager } from "@tanstack/react-query";

import { runRequest } from "./requestErrors.js";

afterEach(() => {
    onlineManager.setOnline(true);
});

test("a request is not started without a network", async () => {
    const startRequest = jest.fn();
    onlineManager.setOnline(false);

    await expect(runRequest(startRequest)).rejects.toMatchObject({ reason: "offline" });

    expect(startRequest).not.toHaveBeenCalled();
});

test("a request without a response times out", async () => {
    const request = runRequest(() => new Promise(() => {}), { timeoutMs: 1 });

    await expect(request).rejects.toMatchObject({ reason: "timeout" });
});

test("a refusal keeps its reason and params", async () => {
    const refusal = {
        code: "functions/failed-precondition",
        details: { reason: "rate-limited", minutes: 3 },
    };

    const request = runRequest(() => Promise.reject(refusal));

    await expect(request).rejects.toMatchObject({ reason: "rate-limited", params: { minutes: 3 } });
});

test("a network failure of a callable is reported as a failed connection", async () => {
    const request = runRequest(() => Promise.reject({ code: "functions/internal" }));

    await expect(request).rejects.toMatchObject({ reason: "connection-failed" });
});
