import AsyncStorage from "@react-native-async-storage/async-storage";

import { waitUntil } from "../../../tests/support/waitUntil.js";
import { getUserStorageKey } from "../../services/userStorage.js";
import { createQueryClient, startQueryPersistence } from "./queryClient.js";

jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const stopFunctions = [];

afterEach(async () => {
    stopFunctions.splice(0).forEach((stop) => stop());
    await AsyncStorage.clear();
});

async function startClient(userId) {
    const queryClient = createQueryClient();
    const persistence = startQueryPersistence(queryClient, userId);
    stopFunctions.push(persistence.stop, () => queryClient.clear());
    await persistence.restored;
    return queryClient;
}

function cacheQuery(queryClient, name, data, { persist }) {
    return queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta: { persist } });
}

function waitUntilStored(userId, text) {
    return waitUntil(async () =>
        (await AsyncStorage.getItem(getUserStorageKey(userId, "queries")))?.includes(text),
    );
}

test("only queries marked persist are restored", async () => {
    const queryClient = await startClient("user");
    await cacheQuery(queryClient, "ledger", "private", { persist: false });
    await cacheQuery(queryClient, "board", "public", { persist: true });
    await waitUntilStored("user", "public");

    const restoredClient = await startClient("user");

    expect(restoredClient.getQueriesData({})).toEqual([[["board"], "public"]]);
});

test("a list is restored with its first page", async () => {
    const queryClient = await startClient("user");
    await cacheQuery(
        queryClient,
        "board",
        { pages: ["first", "second"], pageParams: [null, 1] },
        { persist: true },
    );
    await waitUntilStored("user", "first");

    const restoredClient = await startClient("user");

    expect(restoredClient.getQueryData(["board"]).pages).toEqual(["first"]);
});

test("a query too large for one storage entry does not displace the others", async () => {
    const queryClient = await startClient("user");
    await cacheQuery(queryClient, "huge", "x".repeat(700000), { persist: true });
    await cacheQuery(queryClient, "board", "public", { persist: true });
    await waitUntilStored("user", "public");

    const restoredClient = await startClient("user");

    expect(restoredClient.getQueriesData({})).toEqual([[["board"], "public"]]);
});

test("a tournament is restored without its invite code", async () => {
    const queryClient = await startClient("user");
    await cacheQuery(queryClient, "tournament", { name: "Cup", inviteCode: "K7MX4PD" }, { persist: true });
    await waitUntilStored("user", "Cup");

    const restoredClient = await startClient("user");

    expect(restoredClient.getQueryData(["tournament"])).toEqual({ name: "Cup" });
});

test("the stored cache has the persister's own format", async () => {
    const queryClient = await startClient("user");
    await cacheQuery(queryClient, "board", 'a "quoted" 陀螺', { persist: true });
    await cacheQuery(queryClient, "feed", "last", { persist: true });
    await waitUntilStored("user", "last");

    const storedCache = JSON.parse(await AsyncStorage.getItem(getUserStorageKey("user", "queries")));

    expect(storedCache).toEqual({
        buster: "",
        timestamp: expect.any(Number),
        clientState: { mutations: [], queries: expect.any(Array) },
    });
    expect(storedCache.clientState.queries.map(({ state }) => state.data).sort()).toEqual([
        'a "quoted" 陀螺',
        "last",
    ]);
});
