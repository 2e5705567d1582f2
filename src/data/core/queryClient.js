import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY_MS, SECOND_MS } from "@spinward/domain";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";

import { getUserStorageKey } from "../../services/userStorage.js";

const CACHE_LIFETIME_MS = 7 * DAY_MS;
const STALE_TIME_MS = 15 * SECOND_MS;
const SERIALIZATION_DELAY_MS = 200;
// What arrives just before the app is killed is not saved. The default interval makes that up to 2 s.
const SAVE_INTERVAL_MS = 250;
// Android reads at most 2 MB from one AsyncStorage entry, and a Chinese character takes 3 bytes.
const MAX_PERSISTED_LENGTH = 600000;

export function createQueryClient() {
    return new QueryClient({
        defaultOptions: { queries: { gcTime: CACHE_LIFETIME_MS, staleTime: STALE_TIME_MS, retry: false } },
    });
}

/** Keeps a list's first page and drops the last error, so the query is restored as loaded but stale. */
function compactQuery(query) {
    const { data } = query.state;
    const firstPageData = data?.pages ? { pages: data.pages.slice(0, 1), pageParams: [null] } : data;
    const state = {
        ...query.state,
        data: firstPageData,
        status: "success",
        error: null,
        isInvalidated: true,
    };
    return { ...query, state };
}

/** AsyncStorage is unencrypted, and a tournament's document holds the code that admits to it. */
function omitInviteCode(key, value) {
    return key === "inviteCode" ? undefined : value;
}

/** Serialises the most recently updated queries that fit into one AsyncStorage entry. */
async function serializeCache({ buster, timestamp, clientState }) {
    // A cache update calls this before its screen has rendered, which must not wait for it.
    await new Promise((resolve) => setTimeout(resolve, SERIALIZATION_DELAY_MS));
    const candidates = clientState.queries
        .map(compactQuery)
        .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
    const queryTexts = [];
    let totalLength = 0;
    for (const query of candidates) {
        const queryText = JSON.stringify(query, omitInviteCode);
        if (totalLength + queryText.length <= MAX_PERSISTED_LENGTH) {
            totalLength += queryText.length;
            queryTexts.push(queryText);
        }
    }
    const clientStateText = `{"mutations":[],"queries":[${queryTexts.join(",")}]}`;
    return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${clientStateText}}`;
}

/**
 * Restores a user's cached queries, then keeps saving those marked `persist`.
 *
 * @returns {{ restored: Promise<void>, stop: Function }}
 */
export function startQueryPersistence(queryClient, userId) {
    let isStopped = false;
    const storage = {
        getItem: (key) => AsyncStorage.getItem(key),
        // Saving is throttled, so a last write could otherwise land after sign-out has cleared the storage.
        setItem: (key, value) => (isStopped ? undefined : AsyncStorage.setItem(key, value)),
        removeItem: (key) => AsyncStorage.removeItem(key),
    };
    const key = getUserStorageKey(userId, "queries");
    const [unsubscribe, restored] = persistQueryClient({
        queryClient,
        persister: createAsyncStoragePersister({
            storage,
            key,
            serialize: serializeCache,
            throttleTime: SAVE_INTERVAL_MS,
        }),
        maxAge: CACHE_LIFETIME_MS,
        dehydrateOptions: {
            shouldDehydrateMutation: () => false,
            shouldDehydrateQuery: (query) => query.meta?.persist === true && query.state.data !== undefined,
        },
    });

    function stop() {
        isStopped = true;
        unsubscribe();
    }

    return { restored, stop };
}
